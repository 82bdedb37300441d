package reports

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/api/invoicesapi"
	api "hornero/api/reportsapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/money"
	"hornero/internal/organizations"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
	"hornero/internal/reports/db"
	"hornero/internal/reports/received"
	"hornero/internal/taxes"
)

// CreateReconciliation handles POST /reconciliations.
func (s *Service) CreateReconciliation(
	ctx context.Context, request api.CreateReconciliationRequestObject,
) (api.CreateReconciliationResponseObject, error) {
	fileName, vouchers, err := s.readVouchers(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	reconciliation, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Reconciliation, error) {
		return storeReconciliation(ctx, tx, request.Body.CompanyID, fileName, vouchers)
	})
	return api.CreateReconciliation201JSONResponse(reconciliation), err
}

// ListReconciliations handles GET /reconciliations.
func (s *Service) ListReconciliations(
	ctx context.Context, request api.ListReconciliationsRequestObject,
) (api.ListReconciliationsResponseObject, error) {
	params := request.Params
	pageRequest, err := pagination.ParseByID(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListReconciliations(ctx, db.ListReconciliationsParams{
		CompanyIDs: access.GetScope(ctx).FilterCompanies(params.CompanyID),
		AfterID:    pageRequest.After,
		RowLimit:   pageRequest.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list reconciliations: %w", err)
	}
	items, nextCursor := pagination.Build(pageRequest, rows, mapReconciliation, func(row db.Reconciliation) uuid.UUID {
		return row.ID
	})
	return api.ListReconciliations200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetReconciliation handles GET /reconciliations/{id}.
func (s *Service) GetReconciliation(
	ctx context.Context, request api.GetReconciliationRequestObject,
) (api.GetReconciliationResponseObject, error) {
	reconciliation, err := s.loadReconciliation(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).CountReconciliationItems(ctx, request.ID)
	if err != nil {
		return nil, fmt.Errorf("count items of reconciliation %s: %w", request.ID, err)
	}
	counts := map[string]int{}
	for _, row := range rows {
		counts[row.Status] = row.ItemCount
	}
	reconciliation.Counts = &counts
	return api.GetReconciliation200JSONResponse(reconciliation), nil
}

// ListReconciliationItems handles GET /reconciliations/{id}/items.
func (s *Service) ListReconciliationItems(
	ctx context.Context, request api.ListReconciliationItemsRequestObject,
) (api.ListReconciliationItemsResponseObject, error) {
	pageRequest, err := pagination.Parse(request.Params.Cursor, request.Params.Limit, uuid.Nil)
	if err != nil {
		return nil, err
	}
	reconciliation, err := s.loadReconciliation(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListReconciliationItems(ctx, db.ListReconciliationItemsParams{
		ID: request.ID, Status: optional.Convert[string](request.Params.Status),
		AfterID: pageRequest.After, RowLimit: pageRequest.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list items of reconciliation %s: %w", request.ID, err)
	}

	items, nextCursor := pagination.Build(pageRequest, rows, mapItem, func(row db.ListReconciliationItemsRow) uuid.UUID {
		return row.ID
	})
	err = s.addRecordedVouchers(ctx, reconciliation.CompanyID, items)
	return api.ListReconciliationItems200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) readVouchers(
	ctx context.Context, body api.ReconciliationCreation,
) (fileName string, vouchers []received.Voucher, err error) {
	if err := access.GetScope(ctx).RequireCompany(body.CompanyID); err != nil {
		return "", nil, err
	}
	company, err := organizations.GetCompany(ctx, s.runner.Pool, body.CompanyID)
	if err != nil {
		return "", nil, err
	}
	fileName, data, err := s.files.ReadSpreadsheet(ctx, body.FileKey)
	if err != nil {
		return "", nil, err
	}
	vouchers, err = received.ReadVouchers(data, company.TaxID)
	return fileName, vouchers, err
}

// storeReconciliation takes vouchers in order of date.
func storeReconciliation(
	ctx context.Context, tx *command.Tx, companyID uuid.UUID, fileName string, vouchers []received.Voucher,
) (api.Reconciliation, error) {
	rows := make([]reconciliationRow, len(vouchers))
	for index, voucher := range vouchers {
		rows[index] = buildReconciliationRow(voucher)
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return api.Reconciliation{}, fmt.Errorf("encode %d vouchers: %w", len(rows), err)
	}
	stored, err := db.New(tx).InsertReconciliation(ctx, db.InsertReconciliationParams{
		ID:           postgres.NewID(),
		OrgID:        tx.Scope.OrgID,
		CompanyID:    companyID,
		FileName:     fileName,
		DateFrom:     taxes.GetPeriod(vouchers[0].Date).FirstDay,
		DateTo:       taxes.GetPeriod(vouchers[len(vouchers)-1].Date).GetLastDay(),
		VoucherCount: len(vouchers),
		CreatedAt:    tx.Now,
		Rows:         encodedRows,
	})
	if err != nil {
		return api.Reconciliation{}, fmt.Errorf("store reconciliation: %w", err)
	}

	reconciliation := mapReconciliation(stored)
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityReconciliation, Verb: commonapi.VerbCreate, EntityID: stored.ID, CompanyID: companyID,
		Label: fileName, After: reconciliation,
	})
	return reconciliation, nil
}

func (s *Service) loadReconciliation(ctx context.Context, id uuid.UUID) (api.Reconciliation, error) {
	row, err := db.New(s.runner.Pool).GetReconciliation(ctx, db.GetReconciliationParams{
		ID: id, CompanyIDs: access.GetScope(ctx).CompanyIDs,
	})
	return mapReconciliation(row), postgres.WrapLookupError(err, commonapi.EntityReconciliation, id)
}

// addRecordedVouchers sets Recorded on each of items that has an invoice.
func (s *Service) addRecordedVouchers(ctx context.Context, companyID uuid.UUID, items []api.ReconciliationItem) error {
	ids := make([]uuid.UUID, len(items))
	for index, item := range items {
		ids[index] = optional.GetOr(item.InvoiceID, uuid.Nil)
	}
	rows, err := db.New(s.runner.Pool).ListBookedInvoicesByID(ctx, db.ListBookedInvoicesByIDParams{
		CompanyID: companyID, IDs: ids,
	})
	if err != nil {
		return fmt.Errorf("load reconciled invoices: %w", err)
	}
	vouchersByID := make(map[uuid.UUID]*api.ReconciliationVoucher, len(rows))
	for _, invoice := range rows {
		vouchersByID[invoice.ID] = mapRecordedVoucher(invoice)
	}
	for index, id := range ids {
		items[index].Recorded = vouchersByID[id]
	}
	return nil
}

func mapRecordedVoucher(invoice db.BookedInvoice) *api.ReconciliationVoucher {
	return &api.ReconciliationVoucher{
		SupplierName:  invoice.SupplierName,
		SupplierTaxID: invoice.SupplierTaxID,
		VoucherCode:   invoice.VoucherCode,
		Kind:          new(invoicesapi.InvoiceKind(invoice.Kind)),
		Reference:     formatReference(invoice),
		Date:          invoice.Date,
		Currency:      invoice.Currency,
		VAT:           new(computeBookAmounts(invoice, one).VAT),
		Total:         money.NewAmount(invoice.Total),
	}
}

func mapItem(row db.ListReconciliationItemsRow) api.ReconciliationItem {
	differences := make([]api.ReconciliationDifference, len(row.Differences))
	for index, difference := range row.Differences {
		differences[index] = api.ReconciliationDifference(difference)
	}
	return api.ReconciliationItem{
		ID: row.ID, Status: api.ReconciliationStatus(row.Status), Differences: differences,
		Reported: row.Voucher, InvoiceID: row.InvoiceID, Prefill: row.Prefill,
	}
}

func mapReconciliation(row db.Reconciliation) api.Reconciliation {
	return api.Reconciliation{
		ID: row.ID, CompanyID: row.CompanyID, FileName: row.FileName, DateFrom: row.DateFrom, DateTo: row.DateTo,
		VoucherCount: row.VoucherCount, CreatedAt: row.CreatedAt,
	}
}
