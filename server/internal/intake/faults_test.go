package intake_test

import (
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
	"hornero/internal/channels/sim/emailsim"
	"hornero/internal/channels/sim/telegramsim"
	"hornero/internal/channels/sim/whatsappsim"
	"hornero/internal/channels/sim/wire"
)

func TestMailbox_SurvivesADisconnectDuringFetch(t *testing.T) {
	t.Parallel()
	f := createFixture(t, "email")
	f.channel.Simulator.(*emailsim.Mailbox).FetchDropCount.Store(2)

	f.deliverInvoice(t, "factura.pdf")

	require.Equal(t, "to_review", f.waitForInbox(t, 1).GetString("items.0.status"))
	require.Equal(t, "service_unreachable", f.Admin.Get(t, f.channel.Path).GetString("last_error.code"))
	require.NotContains(t, listNotificationKinds(t, f.Admin), "channel_failing")
}

func TestMailbox_ImportsNothingTwiceAfterARenumbering(t *testing.T) {
	t.Parallel()
	f := createFixture(t, "email")
	f.deliverInvoice(t, "antes.pdf")
	f.waitForInbox(t, 1)

	f.channel.Simulator.(*emailsim.Mailbox).UIDValidity.Add(1)
	f.deliverInvoice(t, "despues.pdf")

	require.Equal(t, []string{"despues.pdf", "antes.pdf"}, f.waitForInbox(t, 2).GetStrings("items.#.file_name"))
}

func TestMailbox_LeavesMessagesUnread(t *testing.T) {
	t.Parallel()
	f := createFixture(t, "email")
	f.deliverInvoice(t, "factura.pdf")
	f.waitForInbox(t, 1)

	unseenCount, err := f.channel.Simulator.(*emailsim.Mailbox).CountUnseen()

	require.NoError(t, err)
	require.Equal(t, 1, unseenCount)
}

func TestMailbox_ContinuesPastAMalformedMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t, "email")
	malformedMail := []byte("From: \xff\x00<\r\nSubject: \xe9\x00\r\n\r\n\x00")
	require.NoError(t, f.channel.Simulator.(*emailsim.Mailbox).AppendMail(malformedMail))

	f.deliverInvoice(t, "factura.pdf")

	require.ElementsMatch(t, []string{"to_review", "failed"}, f.waitForInbox(t, 2).GetStrings("items.#.status"))
}

func TestMailbox_WithARevokedPasswordNotifiesOnlyTheAdministratorsOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t, "email")
	accountant := f.CreateMember(t, "accountant")

	f.channel.Simulator.(*emailsim.Mailbox).RefusesLogin.Store(true)

	apitest.WaitUntil(t, func() bool { return f.countRows(t, "channels WHERE id = $1 AND consecutive_failure_count > 2") == 1 })
	require.Equal(t, "credentials_rejected", f.waitForStatus(t, "failing").GetString("last_error.code"))
	require.Equal(t, []string{"channel_failing"}, listNotificationKinds(t, f.Admin))
	require.Empty(t, listNotificationKinds(t, accountant))
}

func TestMailbox_RecoversByItself(t *testing.T) {
	t.Parallel()
	f := createFixture(t, "email")
	mailbox := f.channel.Simulator.(*emailsim.Mailbox)
	mailbox.RefusesLogin.Store(true)
	f.waitForStatus(t, "failing")

	mailbox.RefusesLogin.Store(false)

	require.Equal(t, "credentials_rejected", f.waitForStatus(t, "active").GetString("last_error.code"))
}

func TestWhatsAppDownload_SurvivesThrottlingAnExpiredURLAndADroppedConnection(t *testing.T) {
	t.Parallel()
	f := createFixture(t, "whatsapp")
	f.channel.Simulator.(*whatsappsim.Number).InjectFaults("/attachments/",
		whatsappsim.NewFault(130429), wire.Fault{Status: http.StatusTooManyRequests}, wire.Fault{Status: http.StatusNotFound},
		wire.DroppedConnection, wire.DroppedConnection, wire.Fault{Status: http.StatusOK, Body: "truncated"})

	f.deliverInvoice(t, "factura.pdf")

	require.Equal(t, "to_review", f.waitForInbox(t, 1).GetString("items.0.status"))
}

func TestWhatsAppMessage_WaitsForARevokedTokenToWorkAgain(t *testing.T) {
	t.Parallel()
	f := createFixture(t, "whatsapp")
	number := f.channel.Simulator.(*whatsappsim.Number)
	number.IsTokenRevoked.Store(true)
	f.deliverInvoice(t, "factura.pdf")
	f.waitForStatus(t, "failing")

	number.IsTokenRevoked.Store(false)
	f.Admin.Post(t, f.channel.Path+"/test", nil).RequireOK(t)

	require.Equal(t, "to_review", f.waitForInbox(t, 1).GetString("items.0.status"))
}

func TestTelegramPolling_SurvivesThrottlingAConflictAndADroppedConnection(t *testing.T) {
	t.Parallel()
	f := createFixture(t, "telegram polling")
	bot := f.channel.Simulator.(*telegramsim.Bot)
	throttling := telegramsim.NewFault(http.StatusTooManyRequests, "Too Many Requests: retry after 1")
	bot.InjectFaults("/getUpdates", telegramsim.NewFault(http.StatusConflict, "Conflict"), wire.DroppedConnection)
	bot.InjectFaults("/getFile", throttling, wire.DroppedConnection)

	f.deliverInvoice(t, "factura.pdf")

	require.Equal(t, "to_review", f.waitForInbox(t, 1).GetString("items.0.status"))
}

func TestTelegramPolling_AcceptsALowerUpdateID(t *testing.T) {
	t.Parallel()
	f := createFixture(t, "telegram polling")
	f.deliverInvoice(t, "antes.pdf")
	f.waitForInbox(t, 1)

	f.channel.Simulator.(*telegramsim.Bot).RestartUpdateIDs()
	f.deliverInvoice(t, "despues.pdf")

	require.Equal(t, "despues.pdf", f.waitForInbox(t, 2).GetString("items.0.file_name"))
}

func TestDownloadThatKeepsFailing_IsAFailedDocument(t *testing.T) {
	t.Parallel()
	f := createFixture(t, "telegram")
	fault := telegramsim.NewFault(http.StatusBadRequest, "Bad Request: wrong file_id or the file is temporarily unavailable")
	f.channel.Simulator.(*telegramsim.Bot).InjectFaults("/getFile", slices.Repeat([]wire.Fault{fault}, 12)...)

	f.deliverInvoice(t, "factura.pdf")

	require.Equal(t, "download_failed", f.waitForInbox(t, 1).GetString("items.0.failure_code"))
}

func TestFailures_PutNoTokenInLogsJobsOrErrors(t *testing.T) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError})))
	slog.SetDefault(slog.New(slog.NewTextHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug})))
	telegram, whatsApp := createFixture(t, "telegram"), createFixture(t, "whatsapp")
	for _, pathPart := range []string{"/getFile", "/file/", "/sendMessage"} {
		telegram.channel.Simulator.(*telegramsim.Bot).InjectFaults(pathPart, wire.DroppedConnection, wire.DroppedConnection)
	}
	whatsApp.channel.Simulator.(*whatsappsim.Number).IsTokenRevoked.Store(true)

	telegram.deliverInvoice(t, "factura.pdf")
	whatsApp.deliverInvoice(t, "factura.pdf")

	telegram.waitForInbox(t, 1)
	detail := whatsApp.waitForStatus(t, "failing").GetString("last_error.detail")
	require.Equal(t, "WhatsApp error 190: Malformed access token [redacted]", detail)
	logText, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	require.Contains(t, string(logText), "service_unreachable")
	// Every simulated credential contains this word.
	require.NotContains(t, string(logText), "simulated")
	require.Zero(t, telegram.countRows(t, "jobs WHERE id <> $1 AND jobs::text LIKE '%simulated%'"))
}
