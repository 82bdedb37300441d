package invoices

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/invoicesapi"
	"hornero/internal/command"
	"hornero/internal/invoices/db"
	"hornero/internal/ledger/account"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/taxes"
)

// UpdateInvoice handles PATCH /invoices/{id}.
func (s *Service) UpdateInvoice(
	ctx context.Context, request api.UpdateInvoiceRequestObject,
) (api.UpdateInvoiceResponseObject, error) {
	invoice, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Invoice, error) {
		return updateBookFields(ctx, tx, request.ID, *request.Body)
	})
	return api.UpdateInvoice200JSONResponse(invoice), err
}

func updateBookFields(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.InvoiceUpdate) (api.Invoice, error) {
	before, err := lockOpenInvoice(ctx, tx, id, body.Version)
	if err != nil {
		return before, err
	}
	if body.ExchangeRate != nil && before.Currency == commonapi.CurrencyARS {
		return before, apperror.InvalidField("exchange_rate", "invalid", "an invoice in ARS has no exchange_rate")
	}
	period, err := resolveVATPeriod(ctx, tx, before.CompanyID, before.Date, cmp.Or(body.VATPeriod, &before.VATPeriod))
	if err != nil {
		return before, err
	}

	err = db.New(tx).UpdateBookFields(ctx, db.UpdateBookFieldsParams{
		ID: id, VATPeriod: period.FirstDay, ExchangeRate: cmp.Or(body.ExchangeRate, before.ExchangeRate),
	})
	if err != nil {
		return before, fmt.Errorf("update invoice %s: %w", id, err)
	}
	return recordChange(ctx, tx, id, commonapi.VerbUpdate, before)
}

// resolveVATPeriod validates requested or, when it is nil, returns the first open period from the month of date.
func resolveVATPeriod(
	ctx context.Context, tx *command.Tx, companyID uuid.UUID, date calendar.Date, requested *string,
) (taxes.Period, error) {
	issuePeriod := taxes.GetPeriod(date)
	closed, err := taxes.LockClosedPeriods(ctx, tx, companyID, issuePeriod)
	if err != nil || requested == nil {
		return closed.FindFirstOpen(issuePeriod), err
	}

	period, err := taxes.ParsePeriod(*requested)
	if err != nil {
		return period, err
	}
	latest := taxes.GetPeriod(tx.GetToday()).GetNext()
	if period.FirstDay.Before(issuePeriod.FirstDay) || period.FirstDay.After(latest.FirstDay) {
		return period, apperror.InvalidField("vat_period", "vat_period_out_of_range",
			"vat_period %s is not between %s and %s", period, issuePeriod, latest)
	}
	return period, closed.RequireOpen(period)
}

// lockOpenInvoice locks the VAT periods and the supplier's account of an invoice, and requires its version, the
// status approved and an open period.
func lockOpenInvoice(ctx context.Context, tx *command.Tx, id uuid.UUID, version *int) (api.Invoice, error) {
	invoice, err := GetInvoice(ctx, tx, id)
	if err != nil {
		return invoice, err
	}
	closed, err := taxes.LockClosedPeriods(ctx, tx, invoice.CompanyID, taxes.GetPeriod(invoice.Date))
	if err != nil {
		return invoice, err
	}
	if _, err := account.LockAccount(ctx, tx, invoice.SupplierID); err != nil {
		return invoice, err
	}

	if invoice, err = GetInvoice(ctx, tx, id); err != nil {
		return invoice, err
	}
	if err := command.CheckVersion(version, invoice.Version); err != nil {
		return invoice, err
	}
	if invoice.Status != api.InvoiceStatusApproved {
		return invoice, apperror.WrongStatus(commonapi.EntityInvoice, string(invoice.Status))
	}
	period, err := taxes.ParsePeriod(invoice.VATPeriod)
	if err != nil {
		return invoice, err
	}
	return invoice, closed.RequireOpen(period)
}
