// Package calendar holds the business date: a calendar day with no time zone.
package calendar

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

// Date is a calendar day. It is comparable with == and serializes as YYYY-MM-DD.
type Date struct {
	midnightUTC time.Time
}

// MinDate and MaxDate bound a range that has no filter.
var (
	MinDate = NewDate(1, time.January, 1)
	MaxDate = NewDate(9999, time.December, 31)
)

// NewDate returns the given day, normalizing an overflow as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return Date{time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// GetDate returns the day on which instant falls in location.
func GetDate(instant time.Time, location *time.Location) Date {
	return NewDate(instant.In(location).Date())
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("parse date %q: %w", text, err)
	}
	return NewDate(parsed.Date()), nil
}

// GetStart returns the first instant of the day in location.
func (d Date) GetStart(location *time.Location) time.Time {
	year, month, day := d.midnightUTC.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, location)
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return Date{d.midnightUTC.AddDate(0, 0, dayCount)}
}

// GetMonthStart returns the first day of the month that is monthOffset months after that of d.
func (d Date) GetMonthStart(monthOffset int) Date {
	year, month, _ := d.midnightUTC.Date()
	return NewDate(year, month+time.Month(monthOffset), 1)
}

// CountDaysSince returns the number of days from other to d.
func (d Date) CountDaysSince(other Date) int {
	return int((d.midnightUTC.Unix() - other.midnightUTC.Unix()) / (24 * 60 * 60))
}

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.midnightUTC.After(other.midnightUTC) }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.midnightUTC.Before(other.midnightUTC) }

// Format formats the date with a layout of package time.
func (d Date) Format(layout string) string { return d.midnightUTC.Format(layout) }

func (d Date) String() string { return d.Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error { return d.Bind(string(text)) }

// Bind implements the query parameter binder of oapi-codegen.
func (d *Date) Bind(text string) (err error) {
	*d, err = ParseDate(text)
	return err
}

// ScanDate implements pgtype.DateScanner.
func (d *Date) ScanDate(value pgtype.Date) error {
	*d = NewDate(value.Time.Date())
	return nil
}

// DateValue implements pgtype.DateValuer.
func (d Date) DateValue() (pgtype.Date, error) {
	return pgtype.Date{Time: d.midnightUTC, Valid: true}, nil
}
