package invoices

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/invoicesapi"
	"hornero/api/partiesapi"
	"hornero/internal/command"
	"hornero/internal/fiscal"
	"hornero/internal/invoices/db"
	"hornero/internal/ledger/account"
	"hornero/internal/money"
	"hornero/internal/parties"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// Source says where an invoice is posted and, unless it is entered manually, from which document.
type Source struct {
	CompanyID  uuid.UUID
	DocumentID *uuid.UUID
	FileKey    *uuid.UUID
}

// CreateInvoice handles POST /invoices.
func (s *Service) CreateInvoice(
	ctx context.Context, request api.CreateInvoiceRequestObject,
) (api.CreateInvoiceResponseObject, error) {
	if request.Body.CompanyID == nil {
		return nil, apperror.InvalidField("company_id", "required", "manual entry requires company_id")
	}
	invoice, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Invoice, error) {
		return PostInvoice(ctx, tx, Source{CompanyID: *request.Body.CompanyID}, *request.Body)
	})
	return api.CreateInvoice201JSONResponse(invoice), err
}

// VoidInvoice handles POST /invoices/{id}/void.
func (s *Service) VoidInvoice(
	ctx context.Context, request api.VoidInvoiceRequestObject,
) (api.VoidInvoiceResponseObject, error) {
	invoice, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Invoice, error) {
		return voidInvoice(ctx, tx, request.ID, *request.Body)
	})
	return api.VoidInvoice200JSONResponse(invoice), err
}

// PostInvoice stores entry as an approved invoice and posts it to its supplier, who is created if unknown.
func PostInvoice(ctx context.Context, tx *command.Tx, source Source, entry api.InvoiceEntry) (api.Invoice, error) {
	if err := tx.Scope.RequireCompany(source.CompanyID); err != nil {
		return api.Invoice{}, err
	}
	voucher, err := validateEntry(entry)
	if err != nil {
		return api.Invoice{}, err
	}
	if _, err := tx.ResolvePostingDate("date", &entry.Date); err != nil {
		return api.Invoice{}, err
	}
	vatPeriod, err := resolveVATPeriod(ctx, tx, source.CompanyID, entry.Date, entry.VATPeriod)
	if err != nil {
		return api.Invoice{}, err
	}

	supplierName := optional.GetOr(entry.SupplierName, "")
	supplier, err := parties.EnsureSupplier(ctx, tx, source.CompanyID, entry.SupplierTaxID, supplierName)
	if err != nil {
		return api.Invoice{}, err
	}
	row := buildRow(tx, source, entry, voucher, supplier)
	row.VATPeriod = vatPeriod.FirstDay
	rowCount, err := db.New(tx).InsertInvoice(ctx, row)
	if err != nil {
		return api.Invoice{}, fmt.Errorf("insert invoice %s: %w", row.IdentityKey, err)
	}
	if rowCount == 0 {
		return api.Invoice{}, buildDuplicateError(ctx, tx, row.IdentityKey)
	}

	invoice, err := recordChange(ctx, tx, row.ID, commonapi.VerbCreate, nil)
	if err != nil {
		return api.Invoice{}, err
	}
	return invoice, account.PostEntries(ctx, tx, getAccountHolder(invoice), buildAccountEntry(invoice))
}

func voidInvoice(ctx context.Context, tx *command.Tx, id uuid.UUID, body commonapi.ReasonRequest) (api.Invoice, error) {
	before, err := lockOpenInvoice(ctx, tx, id, body.Version)
	if err != nil {
		return api.Invoice{}, err
	}
	if err := requireNoPaidOrder(ctx, tx, id); err != nil {
		return api.Invoice{}, err
	}

	if err := db.New(tx).VoidInvoice(ctx, db.VoidInvoiceParams{ID: id, Reason: body.Reason}); err != nil {
		return api.Invoice{}, fmt.Errorf("void invoice %s: %w", id, err)
	}
	if err := account.ReverseEntries(ctx, tx, getAccountHolder(before), id, body.Reason); err != nil {
		return api.Invoice{}, err
	}
	return recordChange(ctx, tx, id, commonapi.VerbVoid, before)
}

func buildRow(
	tx *command.Tx, source Source, entry api.InvoiceEntry, voucher fiscal.Voucher, supplier partiesapi.Party,
) db.InsertInvoiceParams {
	number := fiscal.FormatVoucherNumber(voucher.Letter, entry.PointOfSale, entry.Number)
	kind := api.InvoiceKind(voucher.Kind)
	row := db.InsertInvoiceParams{
		ID:             postgres.NewID(),
		OrgID:          tx.Scope.OrgID,
		CompanyID:      source.CompanyID,
		DocumentID:     source.DocumentID,
		FileKey:        source.FileKey,
		SupplierID:     supplier.ID,
		IdentityKey:    BuildIdentityKey(entry.SupplierTaxID, kind, entry.Type, entry.PointOfSale, entry.Number),
		RecipientTaxID: entry.RecipientTaxID,
		Kind:           voucher.Kind,
		Type:           voucher.Letter,
		VoucherCode:    voucher.Code,
		PointOfSale:    entry.PointOfSale,
		Number:         entry.Number,
		Date:           entry.Date,
		DueDate:        optional.GetOr(entry.DueDate, entry.Date.AddDays(supplier.PaymentTermDays)),
		Currency:       string(optional.GetOr(entry.Currency, commonapi.CurrencyARS)),
		Net:            entry.Net.Decimal,
		Untaxed:        money.GetOrZero(entry.Untaxed),
		Exempt:         money.GetOrZero(entry.Exempt),
		VATLines:       deriveVATBases(entry.Net.Decimal, optional.GetOr(entry.VATLines, []api.VATLine{})),
		Withholdings:   optional.GetOr(entry.Withholdings, []api.InvoiceWithholding{}),
		Rounding:       money.GetOrZero(entry.Rounding),
		Total:          entry.Total.Decimal,
		CAE:            entry.CAE,
		CAEDue:         entry.CAEDue,
		SearchText:     supplier.Name + " " + entry.SupplierTaxID + " " + number,
	}
	if row.Currency != string(commonapi.CurrencyARS) {
		row.ExchangeRate = entry.ExchangeRate
	}
	return row
}

func buildAccountEntry(invoice api.Invoice) account.Entry {
	entry := account.Entry{
		Date:       invoice.Date,
		DueDate:    &invoice.DueDate,
		Currency:   invoice.Currency,
		Amount:     invoice.Total.Decimal,
		SourceType: partiesapi.AccountSource(invoice.Kind),
		SourceID:   invoice.ID,
		Reference:  FormatNumber(invoice),
	}
	if invoice.Kind == api.InvoiceKindCreditNote {
		entry.Amount, entry.DueDate = entry.Amount.Neg(), nil
	}
	return entry
}

func getAccountHolder(invoice api.Invoice) account.Holder {
	return account.Holder{Entity: commonapi.EntitySupplier, CompanyID: invoice.CompanyID, PartyID: invoice.SupplierID}
}

// buildDuplicateError links to the existing invoice only when the caller may read it.
func buildDuplicateError(ctx context.Context, tx *command.Tx, identityKey string) error {
	existing, err := db.New(tx).FindInvoiceByIdentity(ctx, db.FindInvoiceByIdentityParams{
		OrgID: tx.Scope.OrgID, IdentityKey: identityKey,
	})
	if err != nil {
		return fmt.Errorf("find invoice %s: %w", identityKey, err)
	}

	duplicateError := apperror.Conflict("duplicate_invoice", "invoice %s is already approved", identityKey)
	if tx.Scope.CanViewRecord(commonapi.EntityInvoice, existing.CompanyID, nil) {
		return duplicateError.WithExistingID(existing.ID)
	}
	return duplicateError
}
