package app

import (
	"context"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/internal/audit"
	"hornero/internal/auth"
	"hornero/internal/catalog"
	"hornero/internal/command"
	"hornero/internal/dashboard"
	"hornero/internal/documents"
	"hornero/internal/expenses"
	"hornero/internal/extraction"
	"hornero/internal/files"
	"hornero/internal/hr"
	"hornero/internal/hr/paystubs"
	"hornero/internal/intake"
	"hornero/internal/invoices"
	"hornero/internal/ledger/account"
	"hornero/internal/ledger/cash"
	"hornero/internal/ledger/stock"
	"hornero/internal/notifications"
	"hornero/internal/organizations"
	"hornero/internal/parties"
	"hornero/internal/payables"
	"hornero/internal/platform/blob"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/live"
	"hornero/internal/platform/mail"
	"hornero/internal/platform/postgres"
	"hornero/internal/production"
	"hornero/internal/receipts"
	"hornero/internal/reports"
	"hornero/internal/sales"
	"hornero/internal/spreadsheets"
	"hornero/internal/taxes"
	"hornero/internal/treasury"
)

// Modules holds the service of each module.
type Modules struct {
	Audit         *audit.Service
	Auth          *auth.Service
	Catalog       *catalog.Service
	Dashboard     *dashboard.Service
	Documents     *documents.Service
	Expenses      *expenses.Service
	Files         *files.Service
	HR            *hr.Service
	Intake        *intake.Service
	Invoices      *invoices.Service
	Notifications *notifications.Service
	Organizations *organizations.Service
	Outbox        *mail.Outbox
	Parties       *parties.Service
	Payables      *payables.Service
	PayStubs      *paystubs.Service
	Treasury      *treasury.Service
	Production    *production.Service
	Receipts      *receipts.Service
	Sales         *sales.Service
	Spreadsheets  *spreadsheets.Service
	Taxes         *taxes.Service
	Reports       *reports.Service
}

func newModules(runner *command.Runner, hub *live.Hub, store blob.Store, config Config, options Options) *Modules {
	m := &Modules{}
	m.Files = files.NewService(runner, store, config.SecretKey)
	m.Audit = audit.NewService(runner)
	m.Outbox = mail.NewOutbox(options.MailSender, config.SecretKey)
	m.Auth = auth.NewService(runner, m.Outbox, config.SecretKey, options.PasswordCost)
	m.Notifications = notifications.NewService(runner, hub, m.Auth)
	m.Parties = parties.NewService(runner, sales.ApplyCredit)
	m.Organizations = organizations.NewService(runner, m.Auth, m.Outbox, treasury.CreateDefaultCategories)
	m.Invoices = invoices.NewService(runner)
	m.Documents = documents.NewService(runner, m.Files, extraction.NewExtractor(options.Recognizer))
	m.Treasury = treasury.NewService(runner)
	m.Expenses = expenses.NewService(runner)
	m.Payables = payables.NewService(runner)
	m.Catalog = catalog.NewService(runner)
	m.Production = production.NewService(runner)
	m.Receipts = receipts.NewService(runner)
	m.Sales = sales.NewService(runner)
	m.Dashboard = dashboard.NewService(runner)
	m.Spreadsheets = spreadsheets.NewService(runner, m.Files)
	m.Intake = intake.NewService(runner, m.Files, config.SecretKey, options.Intake)
	m.HR = hr.NewService(runner, m.Organizations)
	m.PayStubs = paystubs.NewService(runner, m.Files, m.Intake)
	m.Taxes = taxes.NewService(runner)
	m.Reports = reports.NewService(runner, m.Files, reports.Lists{
		Parties: m.Parties, Treasury: m.Treasury, Expenses: m.Expenses, Sales: m.Sales,
	})

	m.Files.RegisterOwner(commonapi.EntityDocument, m.Documents.AuthorizeRead)
	m.Files.RegisterOwner(commonapi.EntityExpense, m.Expenses.AuthorizeRead)
	m.Files.RegisterOwner(commonapi.EntityOrder, m.Sales.AuthorizeRead)
	m.Files.RegisterOwner(commonapi.EntityEmployeeDocument, m.HR.AuthorizeDocumentRead)
	m.Files.RegisterOwner(commonapi.EntityPayStub, m.PayStubs.AuthorizeRead)
	m.Files.RegisterOwner(commonapi.EntityPayStubUpload, m.PayStubs.AuthorizeUploadRead)
	m.Intake.RegisterDeliveryFailureHandler(paystubs.RecordDeliveryFailure)
	return m
}

func (m *Modules) defineJobs(runner *command.Runner) []jobs.Definition {
	return append(m.Intake.DefineJobs(),
		runner.DefineCleanupJob(),
		m.Auth.DefineCleanupJob(),
		m.Documents.DefineExtractionJob(),
		m.Notifications.DefineCleanupJob(),
		m.Outbox.DefineSendJob(),
		m.HR.DefineDeadlineJob(),
		m.PayStubs.DefineDeliveryJob(),
		m.PayStubs.DefineSplitJob(),
	)
}

// LedgerCheck finds the records of one ledger whose stored balance differs from the sum of their entries.
type LedgerCheck struct {
	RecordName       string
	ListInconsistent func(ctx context.Context, querier postgres.Querier) ([]uuid.UUID, error)
}

// LedgerChecks are what `hornero verify-balances` runs.
var LedgerChecks = []LedgerCheck{
	{RecordName: "party", ListInconsistent: account.ListInconsistentAccounts},
	{RecordName: "register", ListInconsistent: cash.ListInconsistentRegisters},
	{RecordName: "invoice", ListInconsistent: payables.ListInconsistentInvoices},
	{RecordName: "product", ListInconsistent: stock.ListInconsistentProducts},
	{RecordName: "order", ListInconsistent: sales.ListInconsistentOrders},
	{RecordName: "payment", ListInconsistent: sales.ListInconsistentPayments},
	{RecordName: "order totals of company", ListInconsistent: sales.ListInconsistentMonthlyTotals},
	{RecordName: "sales totals of company", ListInconsistent: dashboard.ListInconsistentSalesTotals},
}
