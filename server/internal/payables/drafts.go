package payables

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/api/notificationsapi"
	api "hornero/api/payablesapi"
	"hornero/internal/command"
	"hornero/internal/money"
	"hornero/internal/notifications"
	"hornero/internal/parties"
	"hornero/internal/payables/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/postgres"
)

// CreatePaymentOrder handles POST /payment-orders.
func (s *Service) CreatePaymentOrder(
	ctx context.Context, request api.CreatePaymentOrderRequestObject,
) (api.CreatePaymentOrderResponseObject, error) {
	order, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.PaymentOrder, error) {
		return createDraft(ctx, tx, *request.Body)
	})
	return api.CreatePaymentOrder201JSONResponse(order), err
}

// UpdatePaymentOrder handles PATCH /payment-orders/{id}.
func (s *Service) UpdatePaymentOrder(
	ctx context.Context, request api.UpdatePaymentOrderRequestObject,
) (api.UpdatePaymentOrderResponseObject, error) {
	order, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.PaymentOrder, error) {
		return updateDraft(ctx, tx, request.ID, *request.Body)
	})
	return api.UpdatePaymentOrder200JSONResponse(order), err
}

// DeletePaymentOrder handles DELETE /payment-orders/{id}.
func (s *Service) DeletePaymentOrder(
	ctx context.Context, request api.DeletePaymentOrderRequestObject,
) (api.DeletePaymentOrderResponseObject, error) {
	err := command.Execute(ctx, s.runner, func(tx *command.Tx) error { return deleteDraft(ctx, tx, request.ID) })
	return api.DeletePaymentOrder204Response{}, err
}

func computeNewOrder(ctx context.Context, tx *command.Tx, body api.PaymentOrderCreation) (api.PaymentOrder, error) {
	supplier, err := parties.GetParty(ctx, tx, commonapi.EntitySupplier, body.SupplierID)
	if err != nil {
		return api.PaymentOrder{}, err
	}
	header := api.PaymentOrder{
		ID: postgres.NewID(), CompanyID: supplier.CompanyID, Date: tx.GetToday(),
		SupplierID: supplier.ID, SupplierName: supplier.Name, SupplierTaxID: *supplier.TaxID, CreatedBy: tx.Scope.UserID,
	}
	return computeOrder(ctx, tx, header, api.PaymentOrderFields{
		RegisterID: &body.RegisterID, InvoiceIDs: body.InvoiceIDs, PartialAmounts: body.PartialAmounts,
		OnAccount: body.OnAccount, CreditApplied: body.CreditApplied, Currency: body.Currency,
		ExchangeRate: body.ExchangeRate, Withholdings: body.Withholdings, Note: body.Note,
		TaxExchangeRate: body.TaxExchangeRate, IncomeTaxOverrides: body.IncomeTaxOverrides,
	})
}

func createDraft(ctx context.Context, tx *command.Tx, body api.PaymentOrderCreation) (api.PaymentOrder, error) {
	order, err := computeNewOrder(ctx, tx, body)
	if err != nil {
		return order, err
	}

	if order.Number, err = tx.AllocateNumber(ctx, order.CompanyID, commonapi.EntityPaymentOrder); err != nil {
		return order, err
	}
	if err := storeDraft(ctx, tx, order); err != nil {
		return order, err
	}
	if err := notifyApprovers(ctx, tx, order); err != nil {
		return order, err
	}
	return recordChange(ctx, tx, order.ID, commonapi.VerbCreate, nil)
}

func notifyApprovers(ctx context.Context, tx *command.Tx, order api.PaymentOrder) error {
	return notifications.Send(ctx, tx, notifications.Notification{
		Kind: notificationsapi.NotificationKindPaymentOrderToApprove, Label: order.SupplierName,
		Entity: commonapi.EntityPaymentOrder, EntityID: order.ID,
		CompanyID: order.CompanyID, Permission: commonapi.PermissionPaymentOrdersApprove,
	})
}

func updateDraft(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.PaymentOrderUpdate) (api.PaymentOrder, error) {
	before, err := lockOrder(ctx, tx, id, body.Version, api.PaymentOrderStatusDraft)
	if err != nil {
		return before, err
	}
	order, err := computeOrder(ctx, tx, before, mergeFields(before, body))
	if err != nil {
		return order, err
	}
	if err := requireRestatedAmounts(before, order, body); err != nil {
		return order, err
	}

	if err := db.New(tx).DeleteDraftDetails(ctx, id); err != nil {
		return order, fmt.Errorf("delete lines and withholdings of payment order %s: %w", id, err)
	}
	if err := storeDraft(ctx, tx, order); err != nil {
		return order, err
	}
	return recordChange(ctx, tx, id, commonapi.VerbUpdate, before)
}

func deleteDraft(ctx context.Context, tx *command.Tx, id uuid.UUID) error {
	order, err := lockOrder(ctx, tx, id, nil, api.PaymentOrderStatusDraft)
	if err != nil {
		return err
	}
	if order.CreatedBy != tx.Scope.UserID {
		return apperror.Forbidden("payment_order %s is another user's draft", id)
	}
	if err := db.New(tx).DeleteDraft(ctx, id); err != nil {
		return fmt.Errorf("delete payment order %s: %w", id, err)
	}
	if err := notifications.Resolve(ctx, tx, id); err != nil {
		return err
	}

	change := describeChange(order, commonapi.VerbDelete)
	change.Before = order
	tx.RecordChange(change)
	return nil
}

// mergeFields returns the fields of body, with the stored value of each one that it omits.
func mergeFields(stored api.PaymentOrder, body api.PaymentOrderUpdate) api.PaymentOrderFields {
	fields := api.PaymentOrderFields{
		RegisterID:         cmp.Or(body.RegisterID, &stored.RegisterID),
		InvoiceIDs:         body.InvoiceIDs,
		PartialAmounts:     body.PartialAmounts,
		Currency:           cmp.Or(body.Currency, &stored.Currency),
		OnAccount:          cmp.Or(body.OnAccount, &stored.OnAccount),
		CreditApplied:      cmp.Or(body.CreditApplied, &stored.CreditApplied),
		ExchangeRate:       cmp.Or(body.ExchangeRate, stored.ExchangeRate),
		Withholdings:       cmp.Or(body.Withholdings, new(listEnteredWithholdings(stored))),
		TaxExchangeRate:    cmp.Or(body.TaxExchangeRate, stored.TaxExchangeRate),
		IncomeTaxOverrides: cmp.Or(body.IncomeTaxOverrides, stored.IncomeTaxOverrides),
		Note:               cmp.Or(body.Note, &stored.Note),
	}

	if body.InvoiceIDs == nil {
		storedAmounts := make([]api.PartialInvoiceAmount, len(stored.Lines))
		for index, line := range stored.Lines {
			storedAmounts[index] = api.PartialInvoiceAmount{InvoiceID: line.Invoice.ID, Amount: line.Amount}
		}
		fields.InvoiceIDs, fields.PartialAmounts = &stored.InvoiceIDs, cmp.Or(body.PartialAmounts, &storedAmounts)
	}
	return fields
}

// requireRestatedAmounts returns a 422 error when body changes the currency of a stored amount and omits that amount,
// which would otherwise keep its digits in the other currency.
func requireRestatedAmounts(before, after api.PaymentOrder, body api.PaymentOrderUpdate) error {
	changesCurrency := after.Currency != before.Currency
	changesRegisterCurrency := after.RegisterCurrency != before.RegisterCurrency
	hasIncomeTaxAmount := before.IncomeTaxOverrides != nil && money.GetOrZero(before.IncomeTaxOverrides.Amount).IsPositive()

	var field string
	switch {
	case changesCurrency && body.OnAccount == nil && before.OnAccount.IsPositive():
		field = "on_account"
	case changesCurrency && body.CreditApplied == nil && before.CreditApplied.IsPositive():
		field = "credit_applied"
	case changesRegisterCurrency && body.Withholdings == nil && len(listEnteredWithholdings(before)) > 0:
		field = "withholdings"
	case changesRegisterCurrency && body.IncomeTaxOverrides == nil && hasIncomeTaxAmount:
		field = "income_tax_overrides"
	default:
		return nil
	}
	return apperror.InvalidField(field, "required", "%s is required when the request changes its currency", field)
}

// listEnteredWithholdings returns the withholdings of order other than the calculated one, as request entries.
func listEnteredWithholdings(order api.PaymentOrder) []api.PaymentOrderWithholdingEntry {
	var entries []api.PaymentOrderWithholdingEntry
	for _, withholding := range order.Withholdings {
		if !withholding.IsCalculated {
			entries = append(entries, api.PaymentOrderWithholdingEntry{
				Kind: withholding.Kind, Base: withholding.Base, Rate: withholding.Rate, Amount: &withholding.Amount,
			})
		}
	}
	return entries
}

func storeDraft(ctx context.Context, tx *command.Tx, order api.PaymentOrder) (err error) {
	params := db.UpsertDraftParams{
		ID:            order.ID,
		CompanyID:     order.CompanyID,
		Number:        order.Number,
		Date:          order.Date,
		SupplierID:    order.SupplierID,
		RegisterID:    order.RegisterID,
		Currency:      string(order.Currency),
		OnAccount:     order.OnAccount.Decimal,
		CreditApplied: order.CreditApplied.Decimal,
		Total:         order.Total.Decimal,
		ExchangeRate:  order.ExchangeRate,
		GrossAmount:   order.GrossAmount.Decimal,
		NetPaid:       order.NetPaid.Decimal,
		Note:          order.Note,
		CreatedBy:     order.CreatedBy,

		TaxExchangeRate:      order.TaxExchangeRate,
		IncomeTaxOverrides:   order.IncomeTaxOverrides,
		IncomeTaxCalculation: order.IncomeTaxCalculation,
	}
	searchTerms := []string{strconv.Itoa(order.Number), order.SupplierName, order.SupplierTaxID}
	for _, line := range order.Lines {
		params.InvoiceIDs = append(params.InvoiceIDs, line.Invoice.ID)
		params.Amounts = append(params.Amounts, line.Amount.Decimal)
		searchTerms = append(searchTerms, line.Invoice.Reference)
	}
	params.SearchText = strings.Join(searchTerms, " ")
	if params.Withholdings, err = json.Marshal(order.Withholdings); err != nil {
		return fmt.Errorf("encode withholdings of payment order %s: %w", order.ID, err)
	}

	if err := db.New(tx).UpsertDraft(ctx, params); err != nil {
		return fmt.Errorf("store payment order %s: %w", order.ID, err)
	}
	return nil
}
