package app

import (
	"context"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/internal/audit"
	"hornero/internal/auth"
	"hornero/internal/command"
	"hornero/internal/documents"
	"hornero/internal/extraction"
	"hornero/internal/files"
	"hornero/internal/invoices"
	"hornero/internal/ledger/account"
	"hornero/internal/notifications"
	"hornero/internal/organizations"
	"hornero/internal/parties"
	"hornero/internal/platform/blob"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/live"
	"hornero/internal/platform/mail"
	"hornero/internal/platform/postgres"
)

// Modules holds the service of each module.
type Modules struct {
	Audit         *audit.Service
	Auth          *auth.Service
	Documents     *documents.Service
	Files         *files.Service
	Invoices      *invoices.Service
	Notifications *notifications.Service
	Organizations *organizations.Service
	Outbox        *mail.Outbox
	Parties       *parties.Service
}

func newModules(runner *command.Runner, hub *live.Hub, store blob.Store, config Config, options Options) *Modules {
	m := &Modules{}
	m.Files = files.NewService(runner, store, config.SecretKey)
	m.Audit = audit.NewService(runner)
	m.Outbox = mail.NewOutbox(options.MailSender, config.SecretKey)
	m.Auth = auth.NewService(runner, m.Outbox, config.SecretKey, options.PasswordCost)
	m.Notifications = notifications.NewService(runner, hub, m.Auth)
	m.Parties = parties.NewService(runner)
	m.Organizations = organizations.NewService(runner, m.Auth, m.Outbox)
	m.Invoices = invoices.NewService(runner)
	m.Documents = documents.NewService(runner, m.Files, extraction.NewExtractor(options.Recognizer))

	m.Files.RegisterOwner(commonapi.EntityDocument, m.Documents.AuthorizeRead)
	return m
}

func (m *Modules) defineJobs(runner *command.Runner) []jobs.Definition {
	return []jobs.Definition{
		runner.DefineCleanupJob(),
		m.Auth.DefineCleanupJob(),
		m.Documents.DefineExtractionJob(),
		m.Notifications.DefineCleanupJob(),
		m.Outbox.DefineSendJob(),
	}
}

// LedgerCheck finds the records of one ledger whose stored balance differs from the sum of their entries.
type LedgerCheck struct {
	RecordName       string
	ListInconsistent func(ctx context.Context, querier postgres.Querier) ([]uuid.UUID, error)
}

// LedgerChecks are what `hornero verify-balances` runs.
var LedgerChecks = []LedgerCheck{
	{RecordName: "party", ListInconsistent: account.ListInconsistentAccounts},
}
