package paystubs_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
)

func TestSignPayStub_StoresTheSignerAndTheHashOfThePDF(t *testing.T) {
	f := createFixture(t)

	stub := postSignature(t, f.user, f.createSentStub(t)).RequireOK(t)

	expectedHash := fmt.Sprintf("%x", sha256.Sum256(f.user.DownloadFile(t, stub.GetString("file_key"))))
	require.Equal(t, []string{f.user.UserID, expectedHash, "true"}, stub.GetStrings("[signed_by,file_sha256,in_agreement]"))
}

func TestSignPayStub_AppendsTheRecordToTheSignedCopy(t *testing.T) {
	apitest.SetClock(t, time.Date(2026, time.April, 1, 1, 30, 0, 0, time.UTC))
	f := createFixture(t)
	body := buildSignature(t, f.user, 400).With(apitest.Object{"in_agreement": false, "comment": "Faltan 8 horas al 50 %p 😠"})

	stub := f.user.Post(t, f.createSentStub(t)+"/sign", body).RequireOK(t)

	pages := strings.Split(apitest.ReadPDFText(t, f.officer.DownloadFile(t, stub.GetString("signed_file_key"))), "\n")
	require.Len(t, pages, 2)
	require.Contains(t, pages[0], "1.310.000,00")
	require.Contains(t, pages[1], stub.GetString("file_sha256"))
	for _, expected := range []string{"En disconformidad", "Faltan 8 horas al 50 %p", "31/03/2026 22:30"} {
		require.Contains(t, pages[1], expected)
	}
}

func TestSignPayStub_LeavesTheSignaturePageUnnumbered(t *testing.T) {
	f := createFixture(t)

	stub := f.user.Post(t, f.createSentStub(t)+"/sign", buildSignature(t, f.user, 400)).RequireOK(t)

	require.NotContains(t, apitest.ReadPDFText(t, f.officer.DownloadFile(t, stub.GetString("signed_file_key"))), "Página")
}

func TestSignPayStub_KeepsACommentOfManyLinesOnTheSignaturePage(t *testing.T) {
	f := createFixture(t)
	body := buildSignature(t, f.user, 400).With(apitest.Object{"comment": strings.Repeat("Día trabajado y no pagado\n", 70)})

	stub := f.user.Post(t, f.createSentStub(t)+"/sign", body).RequireOK(t)

	pages := strings.Split(apitest.ReadPDFText(t, f.user.DownloadFile(t, stub.GetString("signed_file_key"))), "\n")
	require.Len(t, pages, 2)
}

func TestSignPayStub_RequiresACommentInDisagreement(t *testing.T) {
	f := createFixture(t)
	body := buildSignature(t, f.user, 400).With(apitest.Object{"in_agreement": false, "comment": " "})

	f.user.Post(t, f.createSentStub(t)+"/sign", body).RequireFieldError(t, "comment", "required")
}

func TestSignPayStub_RejectsABlankImageOrADot(t *testing.T) {
	f := createFixture(t)
	path := f.createSentStub(t) + "/sign"

	for _, strokeLength := range []int{0, 1} {
		f.user.Post(t, path, buildSignature(t, f.user, strokeLength)).RequireFieldError(t, "signature_key", "signature_empty")
	}
}

func TestSignPayStub_RejectsAnotherUsersDrawing(t *testing.T) {
	f := createFixture(t)

	f.user.Post(t, f.createSentStub(t)+"/sign", buildSignature(t, f.officer, 400)).RequireNotFound(t)
}

func TestSignPayStub_IsOnlyForItsEmployee(t *testing.T) {
	f := createFixture(t)
	path := f.createSentStub(t)

	postSignature(t, f.officer, path).RequireStatus(t, http.StatusForbidden)
	postSignature(t, f.Admin, path).RequireStatus(t, http.StatusForbidden)
	postSignature(t, f.CreateMember(t, "employee"), path).RequireNotFound(t)
}

func TestSignPayStub_SucceedsOnceUnderConcurrentRequests(t *testing.T) {
	f := createFixture(t)
	path := f.createSentStub(t)

	statusCounts := apitest.SendConcurrently(6, func(int) apitest.Response { return postSignature(t, f.user, path) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 5}, statusCounts)
	require.Len(t, f.Admin.Get(t, "/audit-events?action=pay_stub.sign").GetStrings("items"), 1)
}

func TestSignPayStub_RepeatsItsResponseForTheSameIdempotencyKey(t *testing.T) {
	f := createFixture(t)
	client, path, body := f.user.WithHeader("Idempotency-Key", "sign"), f.createSentStub(t), buildSignature(t, f.user, 400)
	first := client.Post(t, path+"/sign", body).RequireOK(t)

	second := client.Post(t, path+"/sign", body).RequireOK(t)

	require.JSONEq(t, string(first.Body), string(second.Body))
}

func TestVoidPayStub_RejectsASignedStub(t *testing.T) {
	f := createFixture(t)
	path := f.createSentStub(t)
	postSignature(t, f.user, path).RequireOK(t)

	f.officer.Post(t, path+"/void", voidReason).RequireError(t, http.StatusConflict, "already_signed")
}

func TestSignedStub_CannotBeReplacedInTheDatabase(t *testing.T) {
	f := createFixture(t)
	id := postSignature(t, f.user, f.createSentStub(t)).GetString("id")

	_, err := apitest.GetServer().Pool.Exec(t.Context(), "UPDATE pay_stubs SET file_key = signed_file_key WHERE id = $1", id)

	require.ErrorContains(t, err, "append-only")
}

func TestSignPayStub_ClearsItsNotification(t *testing.T) {
	f := createFixture(t)

	postSignature(t, f.user, f.createSentStub(t)).RequireOK(t)

	require.Equal(t, []string{"true"}, f.user.Get(t, "/notifications").GetStrings("items.#.is_read"))
}

func TestVoidPayStub_ClearsItsNotification(t *testing.T) {
	f := createFixture(t)

	f.officer.Post(t, f.createSentStub(t)+"/void", voidReason).RequireOK(t)

	require.Equal(t, []string{"true"}, f.user.Get(t, "/notifications").GetStrings("items.#.is_read"))
}

func TestLinkUser_NotifiesThemOfAnotherUsersSignature(t *testing.T) {
	f := createFixture(t)
	stubID := postSignature(t, f.user, f.createSentStub(t)).RequireOK(t).GetString("id")
	newUser := f.CreateMember(t, "employee")

	f.officer.Patch(t, "/employees/"+f.employeeID, apitest.Object{"user_id": newUser.UserID}).RequireOK(t)

	expected := []string{"pay_stub_signed_by_other", stubID, f.user.Email}
	require.Equal(t, expected, newUser.Get(t, "/notifications").GetStrings("items.0.[kind,entity_id,label]"))
}
