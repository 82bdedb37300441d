package dashboard

import (
	"maps"
	"slices"

	"github.com/shopspring/decimal"

	api "hornero/api/dashboardapi"
	"hornero/internal/money"
	"hornero/internal/platform/calendar"
)

const (
	trendWeekCount = 12
	daysPerWeek    = 7
)

// datedAmount is the underlying type of the rows of every query that sums by date.
type datedAmount = struct {
	Date   calendar.Date
	Amount decimal.Decimal
}

// sumBetween adds the rows from dateFrom to dateTo, both inclusive.
func sumBetween[Row ~datedAmount](rows []Row, dateFrom, dateTo calendar.Date) money.Amount {
	total := decimal.Zero
	for _, row := range rows {
		if entry := datedAmount(row); !entry.Date.Before(dateFrom) && !entry.Date.After(dateTo) {
			total = total.Add(entry.Amount)
		}
	}
	return money.NewAmount(total)
}

func sumAll[Row ~datedAmount](rows []Row) money.Amount {
	return sumBetween(rows, calendar.MinDate, calendar.MaxDate)
}

// sumByMonth returns the months that have rows, oldest first.
func sumByMonth[Row ~datedAmount](rows []Row) []api.MonthAmount {
	totals := map[string]decimal.Decimal{}
	for _, row := range rows {
		entry := datedAmount(row)
		month := entry.Date.Format("2006-01")
		totals[month] = totals[month].Add(entry.Amount)
	}

	months := []api.MonthAmount{}
	for _, month := range slices.Sorted(maps.Keys(totals)) {
		months = append(months, api.MonthAmount{Month: month, Amount: money.NewAmount(totals[month])})
	}
	return months
}

// getTrendPeriod returns the first and last day of a WeeklyTrend.
func getTrendPeriod(today calendar.Date, dateTo *calendar.Date) (firstDay, lastDay calendar.Date) {
	lastDay = today
	if dateTo != nil && dateTo.Before(today) {
		lastDay = *dateTo
	}
	return lastDay.AddDays(1 - trendWeekCount*daysPerWeek), lastDay
}

func sumByWeek[Row ~datedAmount](rows []Row, firstDay calendar.Date) api.WeeklyTrend {
	trend := make(api.WeeklyTrend, trendWeekCount)
	for index := range trend {
		weekStart := firstDay.AddDays(index * daysPerWeek)
		trend[index] = sumBetween(rows, weekStart, weekStart.AddDays(daysPerWeek-1))
	}
	return trend
}
