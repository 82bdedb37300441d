package intake_test

import (
	"context"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
	"hornero/internal/channels"
	"hornero/internal/channels/sim/telegramsim"
	"hornero/internal/channels/sim/whatsappsim"
	"hornero/internal/channels/sim/wire"
	"hornero/internal/command"
)

var payStub = channels.OutgoingDocument{
	FileName: "recibo-2026-03.pdf", Data: []byte("%PDF-1.7 stub"),
	Caption: "Tu recibo de marzo de 2026", TemplateParameter: "marzo de 2026", Reference: "attempt-1",
}

func (f fixture) buildJobContext(t *testing.T) context.Context {
	ctx, err := apitest.GetServer().Runner.WithSystemScope(t.Context(), uuid.MustParse(f.ID))
	require.NoError(t, err)
	return ctx
}

func (f fixture) sendPayStub(t *testing.T, user apitest.Client) (messageID string, err error) {
	return apitest.GetServer().Modules.Intake.SendDocument(f.buildJobContext(t), uuid.MustParse(user.UserID), payStub)
}

func (f fixture) hasLinkedChat(t *testing.T, user apitest.Client) bool {
	server := apitest.GetServer()
	isLinked, err := server.Modules.Intake.HasLinkedChat(f.buildJobContext(t), server.Pool, uuid.MustParse(user.UserID))
	require.NoError(t, err)
	return isLinked
}

func TestSendDocument_ReachesOnlyTheUsersLatestChat(t *testing.T) {
	runForKinds(t, messengerKinds, func(t *testing.T, f fixture) {
		employee := f.CreateMember(t, "employee")
		adminChat := f.channel.LinkChat(t, f.Admin)
		oldChat := f.channel.LinkChat(t, employee)
		chat := f.channel.LinkChat(t, employee)

		messageID, err := f.sendPayStub(t, employee)

		require.NoError(t, err)
		require.Len(t, chat.ListDocuments(), 1)
		require.Equal(t, payStub.Data, chat.ListDocuments()[0].Data)
		require.Equal(t, messageID, chat.ListDocuments()[0].MessageID)
		require.Empty(t, append(adminChat.ListDocuments(), oldChat.ListDocuments()...))
	})
}

func TestSendDocument_ReachesAWhatsAppUserWithNoPhoneNumber(t *testing.T) {
	f := createFixture(t, "whatsapp")
	chat := f.channel.NewChat()
	chat.ID = "AR.13491208655302741918"
	chat.SendText(t, f.channel.RequestLinkCode(t, f.Admin))

	_, err := f.sendPayStub(t, f.Admin)

	require.NoError(t, err)
	require.Len(t, chat.ListDocuments(), 1)
}

func TestSendDocument_TellsARefusalFromARetryableFailure(t *testing.T) {
	runForKinds(t, messengerKinds, func(t *testing.T, f fixture) {
		chat := f.channel.LinkChat(t, f.Admin)
		for _, isPermanent := range []bool{false, true} {
			chat.Messenger.FailNextSend(isPermanent)

			_, err := f.sendPayStub(t, f.Admin)

			require.Error(t, err)
			require.Equal(t, isPermanent, channels.IsRecipientRefusal(err))
		}
	})
}

func TestSendDocument_WithAnUnapprovedTemplateMarksTheChannelAsFailing(t *testing.T) {
	f := createFixture(t, "whatsapp")
	f.channel.LinkChat(t, f.Admin)
	f.channel.Settings.TemplateLanguage = "es"
	f.Admin.Patch(t, f.channel.Path, apitest.Object{"settings": f.channel.Settings}).RequireOK(t)

	_, err := f.sendPayStub(t, f.Admin)

	require.Error(t, err)
	require.Equal(t, "template_rejected", f.waitForStatus(t, "failing").GetString("last_error.code"))
}

func TestLateFailure_IsOfferedUntilItsMessageIsKnownAndThenNoMore(t *testing.T) {
	f := createFixture(t, "whatsapp")
	var callCount atomic.Int32
	failures := make(chan channels.DeliveryFailure, 10)
	apitest.GetServer().Modules.Intake.RegisterDeliveryFailureHandler(
		func(_ context.Context, _ *command.Tx, failure channels.DeliveryFailure) (bool, error) {
			failures <- failure
			return callCount.Add(1) > 1, nil
		})
	number := f.channel.LinkChat(t, f.Admin).Messenger.(*whatsappsim.Number)
	messageID, err := f.sendPayStub(t, f.Admin)
	require.NoError(t, err)

	require.NoError(t, number.ReportFailure(messageID, 131026))
	require.NoError(t, number.RepeatDelivery())

	apitest.WaitUntil(t, func() bool { return f.countRows(t, "jobs WHERE (payload ->> 'channel_id')::uuid = $1") == 0 })
	require.Len(t, failures, 2)
	require.Equal(t, channels.DeliveryFailure{
		MessageID: messageID,
		Reference: "attempt-1",
		Code:      "recipient_refused",
		Detail:    "WhatsApp error 131026: Message undeliverable",
	}, <-failures)
}

func TestLinkCode_WorksOnce(t *testing.T) {
	f := createFixture(t, "telegram")
	code := f.channel.RequestLinkCode(t, f.Admin)

	require.Contains(t, f.channel.NewChat().SendText(t, "/start "+code), "vinculado")
	require.Contains(t, f.channel.NewChat().SendText(t, "/start "+code), "no es válido")
}

func TestLinkCode_MayBeTypedInLowerCaseWithoutItsDash(t *testing.T) {
	f := createFixture(t, "whatsapp")
	typed := strings.ToLower(strings.ReplaceAll(f.channel.RequestLinkCode(t, f.Admin), "-", "")) + "\n"

	require.Contains(t, f.channel.NewChat().SendText(t, typed), "vinculado")
}

func TestLinkCode_Expires(t *testing.T) {
	f := createFixture(t, "telegram")
	code := f.channel.RequestLinkCode(t, f.Admin)

	apitest.SetClock(t, time.Now().Add(16*time.Minute))

	require.Contains(t, f.channel.NewChat().SendText(t, code), "no es válido")
}

func TestLinkCode_IsUselessWithAnotherOrganizationsBot(t *testing.T) {
	f, other := createFixture(t, "telegram"), createFixture(t, "telegram")

	require.Contains(t, other.channel.NewChat().SendText(t, f.channel.RequestLinkCode(t, f.Admin)), "no es válido")
}

func TestLinkCode_DoesNotLinkAGroup(t *testing.T) {
	f := createFixture(t, "telegram")

	require.NoError(
		t,
		f.channel.Simulator.DeliverMessage(wire.Inbound{SenderID: "-100123", Text: f.channel.RequestLinkCode(t, f.Admin)}),
	)

	f.waitForInbox(t, 0)
	require.False(t, f.hasLinkedChat(t, f.Admin))
}

func TestLinkCode_NeedsAnActiveChannel(t *testing.T) {
	response := createFixture(t, "telegram").Admin.Post(t, "/chat-links/codes", apitest.Object{"kind": "whatsapp"})

	response.RequireError(t, http.StatusConflict, "messenger_unavailable")
}

func TestDeleteChatLink_WorksOnlyForItsUser(t *testing.T) {
	f := createFixture(t, "telegram")
	employee := f.CreateMember(t, "employee")
	f.channel.LinkChat(t, employee)
	path := "/chat-links/" + employee.Get(t, "/chat-links").GetString("items.0.link.id")

	f.Admin.Delete(t, path).RequireNotFound(t)
	employee.Delete(t, path).RequireStatus(t, http.StatusNoContent)

	_, err := f.sendPayStub(t, employee)
	require.ErrorIs(t, err, channels.ErrNoLinkedChat)
}

func TestChatLink_EndsWhenTheUserBlocksTheBot(t *testing.T) {
	f := createFixture(t, "telegram")
	chat := f.channel.LinkChat(t, f.Admin)

	require.NoError(t, chat.Messenger.(*telegramsim.Bot).ReportBlock(chat.ID))

	require.False(t, f.hasLinkedChat(t, f.Admin))
}

func TestChatLink_EndsWhenTheUserChangesNumber(t *testing.T) {
	f := createFixture(t, "whatsapp")
	chat := f.channel.LinkChat(t, f.Admin)

	require.NoError(t, chat.Messenger.(*whatsappsim.Number).ReportNumberChange(chat.ID))

	require.False(t, f.hasLinkedChat(t, f.Admin))
}

func TestChatLink_IsUnusableWhileItsChannelIsPaused(t *testing.T) {
	f := createFixture(t, "telegram")
	f.channel.LinkChat(t, f.Admin)
	require.True(t, f.hasLinkedChat(t, f.Admin))

	f.Admin.Patch(t, f.channel.Path, apitest.Object{"is_paused": true}).RequireOK(t)

	require.False(t, f.hasLinkedChat(t, f.Admin))
}
