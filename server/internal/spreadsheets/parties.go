package spreadsheets

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	"hornero/api/partiesapi"
	"hornero/internal/command"
	"hornero/internal/fiscal"
	"hornero/internal/money"
	"hornero/internal/parties"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
	"hornero/internal/platform/spreadsheet"
)

// The limits of PartyCreation in the OpenAPI file.
const (
	maxAddressLength   = 300
	maxPhoneLength     = 50
	maxEmailLength     = 254
	maxPaymentTermDays = 365
)

var (
	partyNameColumn = spreadsheet.NewColumn(spreadsheet.TypeText, "Nombre", "Name",
		"Razón social", "Nombre o razón social", "Denominación", "Legal name", "Cliente", "Customer", "Proveedor", "Supplier")
	taxIDColumn = spreadsheet.NewColumn(spreadsheet.TypeText, "CUIT", "Tax ID",
		"CUIT/CUIL", "CUIL", "Nro. CUIT", "Tax ID (CUIT)")
	addressColumn = spreadsheet.NewColumn(spreadsheet.TypeText, "Dirección", "Address", "Domicilio")
	phoneColumn   = spreadsheet.NewColumn(spreadsheet.TypeText, "Teléfono", "Phone", "Tel.", "Celular")
	emailColumn   = spreadsheet.NewColumn(spreadsheet.TypeText, "Correo", "Email", "Correo electrónico", "Mail")
	termColumn    = spreadsheet.NewColumn(spreadsheet.TypeInteger, "Plazo de pago (días)", "Payment term (days)",
		"Plazo de pago", "Plazo", "Payment term")
	arsBalanceColumn = spreadsheet.NewColumn(spreadsheet.TypeMoney, "Saldo ARS", "Balance ARS",
		"Saldo", "Saldo inicial", "Saldo en pesos", "Balance", "Opening balance")
	usdBalanceColumn = spreadsheet.NewColumn(spreadsheet.TypeMoney, "Saldo USD", "Balance USD",
		"Saldo en dólares", "Saldo US$", "Saldo inicial USD", "Opening balance USD")
	balanceDateColumn = spreadsheet.NewColumn(spreadsheet.TypeDate, "Fecha del saldo", "Balance date", "Fecha saldo")

	// A customer's terms go between leadingPartyColumns and trailingPartyColumns.
	leadingPartyColumns = []*spreadsheet.Column{
		partyNameColumn, taxIDColumn, addressColumn, phoneColumn, emailColumn, termColumn,
	}
	trailingPartyColumns = []*spreadsheet.Column{arsBalanceColumn, usdBalanceColumn, balanceDateColumn, idColumn}
	partyColumns         = slices.Concat(leadingPartyColumns, trailingPartyColumns)
)

var customerKind = listKind{
	layout: spreadsheet.Layout{
		Title:    spreadsheet.Label{Spanish: "Clientes", English: "Customers"},
		Columns:  append(slices.Clip(partyColumns), currencyColumn, priceListColumn, discountColumn, creditLimitColumn),
		Required: []*spreadsheet.Column{partyNameColumn},
	},
	viewPermission:   commonapi.PermissionCustomersView,
	managePermission: commonapi.PermissionCustomersManage,
	planImport:       planCustomerImport,
	buildSheet:       buildCustomerSheet,
}

var supplierKind = listKind{
	layout: spreadsheet.Layout{
		Title:    spreadsheet.Label{Spanish: "Proveedores", English: "Suppliers"},
		Columns:  append(slices.Clip(partyColumns), currencyColumn),
		Required: []*spreadsheet.Column{partyNameColumn, taxIDColumn},
	},
	viewPermission:   commonapi.PermissionSuppliersView,
	managePermission: commonapi.PermissionSuppliersManage,
	planImport:       partyList{kind: commonapi.EntitySupplier}.planImport,
	buildSheet:       partyList{kind: commonapi.EntitySupplier}.buildSheet,
}

type partyList struct {
	kind commonapi.Entity
	// terms is nil for suppliers.
	terms *customerTerms
}

func planCustomerImport(
	ctx context.Context, tx *command.Tx, companyID uuid.UUID, table *spreadsheet.Table,
) (importPlan, error) {
	terms, err := loadCustomerTerms(ctx, tx, companyID)
	if err != nil {
		return importPlan{}, err
	}
	return partyList{kind: commonapi.EntityCustomer, terms: &terms}.planImport(ctx, tx, companyID, table)
}

func buildCustomerSheet(ctx context.Context, querier postgres.Querier, companyID uuid.UUID) (spreadsheet.Sheet, error) {
	terms, err := loadCustomerTerms(ctx, querier, companyID)
	if err != nil {
		return spreadsheet.Sheet{}, err
	}
	return partyList{kind: commonapi.EntityCustomer, terms: &terms}.buildSheet(ctx, querier, companyID)
}

func (l partyList) planImport(
	ctx context.Context, tx *command.Tx, companyID uuid.UUID, table *spreadsheet.Table,
) (plan importPlan, err error) {
	stored, err := parties.ListCompanyParties(ctx, tx, l.kind, companyID)
	if err != nil {
		return plan, err
	}
	partyMatcher := newMatcher(taxIDColumn, partyNameColumn, stored, func(party partiesapi.Party) identity {
		return identity{id: party.ID, code: optional.GetOr(party.TaxID, ""), name: party.Name}
	})

	var revisions []parties.Revision
	for _, row := range table.Rows {
		revision := l.readRevision(tx, companyID, partyMatcher, row)
		if row.HasProblem() {
			continue
		}
		if err := parties.CheckTaxIDChange(ctx, tx, l.kind, revision); apperror.GetCode(err) != "" {
			row.ReportProblem(taxIDColumn, apperror.GetCode(err))
		} else if err != nil {
			return plan, err
		}

		isChanged := revision.Before == nil || revision.After != *revision.Before
		plan.addRecord(row, revision.After.Name, revision.Before == nil, isChanged)
		if isChanged {
			revisions = append(revisions, revision)
		}
	}

	plan.apply = func() error { return parties.SaveParties(ctx, tx, l.kind, companyID, revisions) }
	return plan, nil
}

// readRevision applies row to the party that it names. An empty cell keeps the stored value.
func (l partyList) readRevision(
	tx *command.Tx, companyID uuid.UUID, partyMatcher *matcher[partiesapi.Party], row *spreadsheet.Row,
) (revision parties.Revision) {
	row.RequireValue(partyNameColumn)
	if l.kind == commonapi.EntitySupplier {
		row.RequireValue(taxIDColumn)
	}
	name, taxID := row.ReadText(partyNameColumn, maxNameLength), row.ReadTaxID(taxIDColumn)
	if record := partyMatcher.matchRow(row, taxID, name); record != nil {
		revision.Before = record.stored
		if record.firstRow != row {
			row.ReportProblem(partyNameColumn, "duplicate_row")
		}
	}

	party := optional.GetOr(revision.Before, partiesapi.Party{ID: postgres.NewID(), CompanyID: companyID})
	party.Name = name
	if taxID != "" && taxID != optional.GetOr(party.TaxID, "") {
		party.TaxID = &taxID
	}
	party.Address = cmp.Or(row.ReadText(addressColumn, maxAddressLength), party.Address)
	party.Phone = cmp.Or(row.ReadCode(phoneColumn, maxPhoneLength), party.Phone)
	party.Email = cmp.Or(row.ReadText(emailColumn, maxEmailLength), party.Email)
	if dayCount := rejectNegative(row, termColumn, row.ReadNumber(termColumn)); dayCount != nil {
		if party.PaymentTermDays = int(dayCount.IntPart()); party.PaymentTermDays > maxPaymentTermDays {
			row.ReportProblem(termColumn, "too_large")
		}
	}
	if l.terms != nil {
		l.terms.applyRow(row, &party)
	}

	if revision.Before == nil {
		party.Balances = &commonapi.Balances{
			ARS: l.readOpeningBalance(tx, row, arsBalanceColumn, commonapi.CurrencyARS),
			USD: l.readOpeningBalance(tx, row, usdBalanceColumn, commonapi.CurrencyUSD),
		}
		date, err := tx.ResolvePostingDate("date", row.ReadDate(balanceDateColumn))
		if err != nil {
			row.ReportProblem(balanceDateColumn, apperror.GetCode(err))
		}
		revision.OpeningDate = date
	}
	revision.After = party
	return revision
}

func (l partyList) readOpeningBalance(
	tx *command.Tx, row *spreadsheet.Row, column *spreadsheet.Column, currency commonapi.Currency,
) money.Amount {
	amount := optional.GetOr(readAmount(row, column, currency), decimal.Zero)
	if !amount.IsZero() && !parties.CanSetOpeningBalance(tx.Scope, l.kind) {
		row.ReportProblem(column, "forbidden")
	}
	return money.NewAmount(amount)
}

func (l partyList) buildSheet(
	ctx context.Context, querier postgres.Querier, companyID uuid.UUID,
) (spreadsheet.Sheet, error) {
	writeRows := func(writeRow spreadsheet.RowWriter) error {
		stored, err := parties.ListCompanyParties(ctx, querier, l.kind, companyID)
		if err != nil {
			return err
		}
		for _, party := range slices.DeleteFunc(stored, func(party partiesapi.Party) bool { return party.Archived }) {
			if err := writeRow(l.buildCells(party)...); err != nil {
				return err
			}
		}
		return nil
	}

	columns := partyColumns
	if l.terms != nil {
		columns = slices.Concat(leadingPartyColumns, l.terms.listExportedColumns(), trailingPartyColumns)
	}
	return spreadsheet.Sheet{Columns: columns, WriteRows: writeRows}, nil
}

func (l partyList) buildCells(party partiesapi.Party) []any {
	taxID := fiscal.FormatTaxID(optional.GetOr(party.TaxID, ""))
	cells := []any{party.Name, taxID, party.Address, party.Phone, party.Email, party.PaymentTermDays}
	if l.terms != nil {
		cells = append(cells, l.terms.buildCells(party)...)
	}
	return append(cells, party.Balances.ARS, party.Balances.USD, nil, party.ID.String())
}
