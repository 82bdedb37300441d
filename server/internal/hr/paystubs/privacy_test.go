package paystubs_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
)

func TestEmployee_CannotReadAColleaguesStubFileOrSignature(t *testing.T) {
	f := createFixture(t)
	colleague := f.CreateMember(t, "employee")
	colleagueID := f.CreateLinkedEmployee(t, colleagueDNI, colleague)
	colleaguePath := f.createStubFor(t, colleagueID, colleaguePage)
	f.sendStub(t, colleaguePath)
	stub := postSignature(t, colleague, colleaguePath).RequireOK(t)
	f.createSentStub(t)

	require.Equal(t, []string{f.employeeID}, f.user.Get(t, "/pay-stubs").GetStrings("items.#.employee_id"))
	require.Empty(t, f.user.Get(t, "/pay-stubs?employee_id="+colleagueID).RequireOK(t).GetStrings("items"))
	require.Equal(t, "0", f.user.Get(t, "/pay-stub-totals").GetString("signed"))
	f.user.Get(t, colleaguePath).RequireNotFound(t)
	for _, field := range []string{"file_key", "signature_key", "signed_file_key"} {
		f.user.Get(t, "/files/"+stub.GetString(field)).RequireNotFound(t)
	}
}

func TestEmployee_CannotReadAnUnsentOrVoidedStub(t *testing.T) {
	f := createFixture(t)
	voidedPath := f.createSentStub(t)
	f.officer.Post(t, voidedPath+"/void", voidReason).RequireOK(t)

	for _, path := range []string{f.createStub(t), voidedPath} {
		f.user.Get(t, path).RequireNotFound(t)
		f.user.Get(t, "/files/"+f.officer.Get(t, path).GetString("file_key")).RequireNotFound(t)
		postSignature(t, f.user, path).RequireNotFound(t)
	}
	for _, filter := range []string{"", "unsent", "void"} {
		require.Empty(t, f.user.Get(t, "/pay-stubs?filter="+filter).RequireOK(t).GetStrings("items"))
	}
	require.Equal(t, "0", f.user.Get(t, "/pay-stub-totals").GetString("unsent"))
}

func TestEmployee_CannotReadThePagesOfAnUpload(t *testing.T) {
	f := createFixture(t)
	path := f.uploadPayroll(t, renderPayroll(t, ownPage))

	f.user.Get(t, "/files/"+f.officer.Get(t, path+"/pages").GetString("items.0.file_key")).RequireNotFound(t)
}

func TestAuditLog_ShowsAStubOnlyToItsEmployeeOnceSent(t *testing.T) {
	f := createFixture(t)
	auditor := f.CreateMemberWithPermissions(t, "audit.view", "hr.view", "hr.manage")
	f.createSentStub(t)
	f.uploadPayroll(t, renderPayroll(t, ownPage))

	f.sendStub(t, f.createStubFor(t, f.CreateLinkedEmployee(t, colleagueDNI, auditor), colleaguePage))

	actions := auditor.Get(t, "/audit-events").GetStrings(`items.#(entity%"pay_stub*")#.action`)
	require.Equal(t, []string{"pay_stub.send"}, actions)
}

func TestListPayStubs_MineRestrictsAnOfficerToTheirOwn(t *testing.T) {
	f := createFixture(t)
	f.createSentStub(t)

	require.Empty(t, f.officer.Get(t, "/pay-stubs?mine=true").RequireOK(t).GetStrings("items"))
	require.Equal(t, "0", f.officer.Get(t, "/pay-stub-totals?mine=true").GetString("unsigned"))
}

func TestCreatePayStub_RejectsAFileWithAColleaguesPage(t *testing.T) {
	f := createFixture(t)
	f.CreateEmployee(t, colleagueDNI)
	body := buildStub(t, f.officer, f.employeeID, renderPayroll(t, ownPage, colleaguePage))

	f.officer.Post(t, "/pay-stubs", body).RequireFieldError(t, "file_key", "names_another_employee")
}

func TestPayStubs_AreNotFoundOutsideTheirCompany(t *testing.T) {
	f := createFixture(t)
	data := renderPayroll(t, ownPage)
	stubPath, uploadPath := f.createStub(t), f.uploadPayroll(t, data)
	page := f.officer.Get(t, uploadPath+"/pages")
	filePath := "/files/" + page.GetString("items.0.file_key")
	assignment := apitest.Object{"page_id": page.GetString("items.0.id")}

	for _, outsider := range f.CreateOutsiders(t) {
		client, batch := outsider.Admin, periodBatch.With(apitest.Object{"company_id": f.CompanyID})
		for _, path := range []string{stubPath, uploadPath, uploadPath + "/pages", filePath} {
			client.Get(t, path).RequireNotFound(t)
		}
		for _, path := range []string{stubPath + "/send", stubPath + "/remind", uploadPath + "/confirm"} {
			client.Post(t, path, nil).RequireNotFound(t)
		}
		client.Post(t, stubPath+"/void", voidReason).RequireNotFound(t)
		client.Post(t, uploadPath+"/assign", assignment).RequireNotFound(t)
		client.Post(t, "/pay-stubs", buildStub(t, client, f.employeeID, data)).RequireNotFound(t)
		upload := batch.With(apitest.Object{"file_keys": []string{client.CreateFile(t, "sueldos.pdf", data)}})
		client.Post(t, "/pay-stub-uploads", upload).RequireNotFound(t)
		require.Empty(t, client.Get(t, "/pay-stubs").RequireOK(t).GetStrings("items"))
		require.Equal(t, "0", client.Post(t, "/pay-stub-batches/send", batch).GetString("stub_count"))
		foreignAssignment := assignment.With(apitest.Object{"employee_id": outsider.CreateEmployee(t, ownDNI)})
		f.Admin.Post(t, uploadPath+"/assign", foreignAssignment).RequireNotFound(t)
	}
}
