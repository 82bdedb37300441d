package dashboard

import (
	"time"

	"hornero/internal/platform/calendar"
)

// span is a length of time for which sales_totals has rows.
type span struct {
	name       string
	monthCount time.Month
}

var (
	yearSpan    = span{name: "year", monthCount: 12}
	quarterSpan = span{name: "quarter", monthCount: 3}
	monthSpan   = span{name: "month", monthCount: 1}
)

// getStart returns the first day of the span that is offset spans after the one that contains date.
func (s span) getStart(date calendar.Date, offset time.Month) calendar.Date {
	year, month, _ := date.GetStart(time.UTC).Date()
	return calendar.NewDate(year, month-(month-1)%s.monthCount+offset*s.monthCount, 1)
}

// spanRanges holds ranges of sales_by_span as parallel arrays. End dates are exclusive.
type spanRanges struct {
	spans                []string
	startDates, endDates []calendar.Date
}

// addPeriod covers [start, end) with whole spans, tried in order, and what remains with days.
func (r *spanRanges) addPeriod(start, end calendar.Date, spans []span) {
	if !start.Before(end) {
		return
	}
	for index, candidate := range spans {
		alignedStart, alignedEnd := candidate.getStart(start.AddDays(-1), 1), candidate.getStart(end, 0)
		if alignedStart.Before(alignedEnd) {
			r.addPeriod(start, alignedStart, spans[index+1:])
			r.addRange(candidate.name, alignedStart, alignedEnd)
			r.addPeriod(alignedEnd, end, spans[index+1:])
			return
		}
	}
	r.addRange("day", start, end)
}

func (r *spanRanges) addRange(spanName string, start, end calendar.Date) {
	r.spans = append(r.spans, spanName)
	r.startDates = append(r.startDates, start)
	r.endDates = append(r.endDates, end)
}
