package taxes

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/taxesapi"
	"hornero/internal/command"
	"hornero/internal/fiscal"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/postgres"
	"hornero/internal/taxes/db"
)

// Period is a calendar month. It is comparable with ==.
type Period struct {
	FirstDay calendar.Date
}

// GetPeriod returns the month of date.
func GetPeriod(date calendar.Date) Period {
	year, month, _ := date.GetStart(time.UTC).Date()
	return Period{FirstDay: calendar.NewDate(year, month, 1)}
}

// ParsePeriod parses YYYY-MM.
func ParsePeriod(text string) (Period, error) {
	firstDay, err := calendar.ParseDate(text + "-01")
	return Period{FirstDay: firstDay}, err
}

// GetNext returns the following month.
func (p Period) GetNext() Period { return GetPeriod(p.FirstDay.AddDays(31)) }

// GetLastDay returns the month's last day.
func (p Period) GetLastDay() calendar.Date { return p.GetNext().FirstDay.AddDays(-1) }

func (p Period) String() string { return p.FirstDay.Format("2006-01") }

// ClosedPeriods holds the first day of each closed VAT period of a company.
type ClosedPeriods []calendar.Date

// LockClosedPeriods returns companyID's closed periods from first on, and keeps any other from closing until the
// commit. Call it before taking an account lock.
func LockClosedPeriods(ctx context.Context, tx *command.Tx, companyID uuid.UUID, first Period) (ClosedPeriods, error) {
	queries := db.New(tx)
	if err := queries.LockPeriodsShared(ctx, companyID); err != nil {
		return nil, fmt.Errorf("lock VAT periods of company %s: %w", companyID, err)
	}
	closed, err := queries.ListClosedPeriods(ctx, db.ListClosedPeriodsParams{CompanyID: companyID, FirstPeriod: first.FirstDay})
	if err != nil {
		return nil, fmt.Errorf("list closed VAT periods of company %s: %w", companyID, err)
	}
	return closed, nil
}

// FindFirstOpen returns period or, if it is closed, the next open one.
func (c ClosedPeriods) FindFirstOpen(period Period) Period {
	for slices.Contains(c, period.FirstDay) {
		period = period.GetNext()
	}
	return period
}

// RequireOpen returns a 409 error when period is closed.
func (c ClosedPeriods) RequireOpen(period Period) error {
	if slices.Contains(c, period.FirstDay) {
		return apperror.Conflict("vat_period_closed", "VAT period %s is closed", period).
			WithDetail("period", period.FirstDay.Format("01/2006"))
	}
	return nil
}

// RequireExchangeRates returns a 422 error that names an invoice of period which cannot be converted to pesos.
func RequireExchangeRates(ctx context.Context, querier postgres.Querier, companyID uuid.UUID, period Period) error {
	invoice, err := db.New(querier).FindInvoiceWithoutExchangeRate(ctx, db.FindInvoiceWithoutExchangeRateParams{
		CompanyID: companyID, Period: period.FirstDay,
	})
	switch {
	case postgres.IsNoRows(err):
		return nil
	case err != nil:
		return fmt.Errorf("find invoices of %s without exchange_rate: %w", period, err)
	}
	reference := fiscal.FormatVoucherNumber(invoice.Type, invoice.PointOfSale, invoice.Number)
	return apperror.Invalid("exchange_rate_missing", "invoice %s is in USD and has no exchange_rate", reference).
		WithExistingID(invoice.ID).WithDetail("reference", reference)
}

// CloseVATPeriod handles POST /vat-periods/close.
func (s *Service) CloseVATPeriod(
	ctx context.Context, request api.CloseVATPeriodRequestObject,
) (api.CloseVATPeriodResponseObject, error) {
	closed, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.VATPeriod, error) {
		return *request.Body, closePeriod(ctx, tx, *request.Body)
	})
	return api.CloseVATPeriod200JSONResponse(closed), err
}

// ReopenVATPeriod handles POST /vat-periods/reopen.
func (s *Service) ReopenVATPeriod(
	ctx context.Context, request api.ReopenVATPeriodRequestObject,
) (api.ReopenVATPeriodResponseObject, error) {
	body := *request.Body
	reopened, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.VATPeriod, error) {
		return api.VATPeriod{CompanyID: body.CompanyID, Period: body.Period}, reopenPeriod(ctx, tx, body)
	})
	return api.ReopenVATPeriod200JSONResponse(reopened), err
}

func closePeriod(ctx context.Context, tx *command.Tx, body api.VATPeriod) error {
	period, err := lockPeriod(ctx, tx, body.CompanyID, body.Period)
	if err != nil {
		return err
	}
	if _, err := tx.ResolvePostingDate("period", &period.FirstDay); err != nil {
		return err
	}
	if err := RequireExchangeRates(ctx, tx, body.CompanyID, period); err != nil {
		return err
	}

	id := postgres.NewID()
	rowCount, err := db.New(tx).
		ClosePeriod(ctx, db.ClosePeriodParams{ID: id, CompanyID: body.CompanyID, Period: period.FirstDay})
	if err != nil {
		return fmt.Errorf("close VAT period %s: %w", period, err)
	}
	if rowCount == 0 {
		return apperror.WrongStatus(commonapi.EntityVATPeriod, "closed")
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityVATPeriod, Verb: commonapi.VerbClose, EntityID: id, CompanyID: body.CompanyID,
		Label: body.Period, After: body,
	})
	return nil
}

func reopenPeriod(ctx context.Context, tx *command.Tx, body api.VATPeriodReopening) error {
	period, err := lockPeriod(ctx, tx, body.CompanyID, body.Period)
	if err != nil {
		return err
	}
	id, err := db.New(tx).ReopenPeriod(ctx, db.ReopenPeriodParams{CompanyID: body.CompanyID, Period: period.FirstDay})
	switch {
	case postgres.IsNoRows(err):
		return apperror.WrongStatus(commonapi.EntityVATPeriod, "open")
	case err != nil:
		return fmt.Errorf("reopen VAT period %s: %w", period, err)
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityVATPeriod, Verb: commonapi.VerbReopen, EntityID: id, CompanyID: body.CompanyID,
		Label: body.Period, After: body,
	})
	return nil
}

// lockPeriod waits for the company's invoice postings in progress, and holds back new ones until the commit.
func lockPeriod(ctx context.Context, tx *command.Tx, companyID uuid.UUID, periodText string) (Period, error) {
	if err := tx.Scope.RequireCompany(companyID); err != nil {
		return Period{}, err
	}
	if err := db.New(tx).LockPeriodsExclusive(ctx, companyID); err != nil {
		return Period{}, fmt.Errorf("lock VAT periods of company %s: %w", companyID, err)
	}
	return ParsePeriod(periodText)
}
