package paystubs_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
	"hornero/internal/channels/sim/whatsappsim"
)

func TestSendPayStub_DeliversThePDFToTheLinkedChat(t *testing.T) {
	for _, kind := range []string{"whatsapp", "telegram"} {
		t.Run(kind, func(t *testing.T) {
			f := createFixture(t)
			chat := f.ConnectChannel(t, kind).LinkChat(t, f.user)

			stub := f.sendStub(t, f.createStub(t))

			require.Equal(t, "sent", stub.GetString("send_status"))
			require.Len(t, chat.ListDocuments(), 1)
			require.Equal(t, f.user.DownloadFile(t, stub.GetString("file_key")), chat.ListDocuments()[0].Data)
		})
	}
}

func TestSendPayStub_RetriesThreeTimes(t *testing.T) {
	for failureCount, expectedStatus := range map[int]string{3: "sent", 4: "failed"} {
		f := createFixture(t)
		chat := f.ConnectChannel(t, "whatsapp").LinkChat(t, f.user)
		for range failureCount {
			chat.Messenger.FailNextSend(false)
		}

		stub := f.sendStub(t, f.createStub(t))

		require.Equal(t, expectedStatus, stub.GetString("send_status"), "after %d failures", failureCount)
	}
}

func TestSendPayStub_SendsAFailedStubAgain(t *testing.T) {
	f := createFixture(t)
	f.ConnectChannel(t, "whatsapp").LinkChat(t, f.user).Messenger.FailNextSend(true)
	path := f.createStub(t)
	require.Equal(t, "failed", f.sendStub(t, path).GetString("send_status"))

	require.Equal(t, "sent", f.sendStub(t, path).GetString("send_status"))
}

func TestSendPayStub_WithoutAChatNotifiesHRAndTheEmployee(t *testing.T) {
	f := createFixture(t)

	path := f.createSentStub(t)

	require.Equal(t, "no_chat", f.user.Get(t, path).GetString("send_status"))
	require.Equal(t, []string{"pay_stub_no_chat"}, listNotificationKinds(t, f.officer))
	require.Equal(t, []string{"pay_stub_available"}, listNotificationKinds(t, f.user))
}

func TestSendPayStub_RecordsALateWhatsAppFailure(t *testing.T) {
	f := createFixture(t)
	chat := f.ConnectChannel(t, "whatsapp").LinkChat(t, f.user)
	path := f.createSentStub(t)

	require.NoError(t, chat.Messenger.(*whatsappsim.Number).ReportFailure(chat.ListDocuments()[0].MessageID, 131026))

	require.Equal(t, "failed", f.waitForChange(t, path, "send_status", "sent").GetString("send_status"))
	require.Equal(t, []string{"pay_stub_failed"}, listNotificationKinds(t, f.officer))
}

func TestSendPayStub_SendsOnceUnderConcurrentRequests(t *testing.T) {
	f := createFixture(t)
	chat, path := f.ConnectChannel(t, "telegram").LinkChat(t, f.user), f.createStub(t)

	statusCounts := apitest.SendConcurrently(5, func(int) apitest.Response { return f.officer.Post(t, path+"/send", nil) })

	f.waitForChange(t, path, "send_status", "pending")
	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, statusCounts)
	require.Len(t, chat.ListDocuments(), 1)
}

func TestSendBatch_SendsNoMessageWhenItRollsBack(t *testing.T) {
	f := createFixture(t)
	chat := f.ConnectChannel(t, "telegram").LinkChat(t, f.user)
	paths := []string{f.createStub(t), f.createStub(t), f.createStub(t)}
	// A reused key fails the transaction's last statement, after all three deliveries are queued.
	client := f.officer.WithHeader("Idempotency-Key", "reused")
	client.Post(t, "/pay-stub-batches/remind", periodBatch).RequireOK(t)

	response := client.Post(t, "/pay-stub-batches/send", periodBatch)

	response.RequireError(t, http.StatusUnprocessableEntity, "idempotency_key_reused")
	require.Equal(t, "3", f.officer.Get(t, "/pay-stub-totals").GetString("unsent"))
	f.sendStub(t, paths[0])
	require.Len(t, chat.ListDocuments(), 1, "expected only the stub sent after the rollback")
}

func TestSendBatch_NotifiesHROnceOfAllTheStubsWithNoChat(t *testing.T) {
	f := createFixture(t)
	f.createStub(t)
	f.createStubFor(t, f.CreateEmployee(t, colleagueDNI), colleaguePage)

	f.officer.Post(t, "/pay-stub-batches/send", periodBatch).RequireOK(t)

	require.Equal(t, []string{"Empleado 30123456 (+1)"}, f.officer.Get(t, "/notifications").GetStrings("items.#.label"))
}

func TestSendBatch_RejectsStubsThatTheCallerHasNotSeen(t *testing.T) {
	f := createFixture(t)
	f.createStub(t)
	f.createStub(t)

	response := f.officer.Post(t, "/pay-stub-batches/send", periodBatch.With(apitest.Object{"expected_count": 1}))

	response.RequireError(t, http.StatusConflict, "stale_version")
}

func TestResendBatch_ReachesAChatThatWasLinkedLater(t *testing.T) {
	f := createFixture(t)
	path := f.createSentStub(t)
	f.createStub(t)
	f.ConnectChannel(t, "telegram").LinkChat(t, f.user)

	result := f.officer.Post(t, "/pay-stub-batches/resend", periodBatch)

	require.Equal(t, "1", result.GetString("stub_count"))
	require.Equal(t, "sent", f.waitForChange(t, path, "send_status", "pending").GetString("send_status"))
}

func TestRemindBatch_CoversOnlySentAndUnsignedStubs(t *testing.T) {
	f := createFixture(t)
	f.createStub(t)
	postSignature(t, f.user, f.createSentStub(t)).RequireOK(t)
	f.createSentStub(t)

	f.officer.Post(t, "/pay-stub-batches/remind", periodBatch).RequireOK(t)

	expected := []string{"pay_stub_reminder", "pay_stub_available", "pay_stub_available"}
	require.Equal(t, expected, listNotificationKinds(t, f.user))
}

func TestDeletePayStub_RejectsAnotherUsersStub(t *testing.T) {
	f := createFixture(t)

	f.Admin.Delete(t, f.createStub(t)).RequireStatus(t, http.StatusForbidden)
}

func TestDeletePayStub_RejectsASentStub(t *testing.T) {
	f := createFixture(t)

	f.officer.Delete(t, f.createSentStub(t)).RequireStatus(t, http.StatusConflict)
}

func TestDeleteBatch_RemovesOnlyTheCallersUnsentStubs(t *testing.T) {
	f := createFixture(t)
	ownPath := f.createStub(t)
	f.createSentStub(t)
	f.Admin.CreateRecord(t, "/pay-stubs", buildStub(t, f.Admin, f.employeeID, renderPayroll(t, ownPage)))

	result := f.officer.Post(t, "/pay-stub-batches/delete", periodBatch)

	require.Equal(t, "1", result.GetString("stub_count"))
	f.officer.Get(t, ownPath).RequireNotFound(t)
}

func TestGetPayStubTotals_AgreesWithEachFilter(t *testing.T) {
	f := createFixture(t)
	f.createStub(t)
	f.createSentStub(t)
	f.createSentStub(t)
	postSignature(t, f.user, f.createSentStub(t)).RequireOK(t)
	f.officer.Post(t, f.createSentStub(t)+"/void", voidReason).RequireOK(t)

	totals := f.officer.Get(t, "/pay-stub-totals?period="+period)

	expectedCounts := map[string]string{"unsent": "1", "unsigned": "2", "undelivered": "2", "signed": "1", "disputed": "0"}
	for filter, expected := range expectedCounts {
		require.Equal(t, expected, totals.GetString(filter), filter)
		require.Equal(t, expected, f.officer.Get(t, "/pay-stubs?filter="+filter).GetString("items.#"), filter)
	}
}
