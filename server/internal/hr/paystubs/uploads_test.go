package paystubs_test

import (
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
	"hornero/internal/hr/payroll/sample"
)

var corruptPDF = []byte("%PDF-1.4\ntruncated")

// readStubPages returns the text of each page of the employee's latest stub.
func (f fixture) readStubPages(t *testing.T) []string {
	key := f.officer.Get(t, "/pay-stubs?employee_id="+f.employeeID).GetString("items.0.file_key")
	return strings.Split(apitest.ReadPDFText(t, f.officer.DownloadFile(t, key)), "\n")
}

// assignFirstUnassignedPage excludes the page when employeeID is nil.
func (f fixture) assignFirstUnassignedPage(t *testing.T, uploadPath string, employeeID any) {
	body := apitest.Object{"page_id": f.officer.Get(t, uploadPath+"/pages?filter=unassigned").GetString("items.0.id")}
	f.officer.Post(t, uploadPath+"/assign", body.With(apitest.Object{"employee_id": employeeID})).RequireOK(t)
}

func TestUpload_MatchesOnlyAPageThatNamesOneEmployee(t *testing.T) {
	f := createFixture(t)
	f.CreateEmployee(t, colleagueDNI)
	bothPage := sample.Page{FullName: ownPage.Identification, Identification: colleaguePage.Identification}
	strangerPage := sample.BuildPage("Ana Ruiz", 40111222, 900_000)

	path := f.uploadPayroll(t, renderPayroll(t, ownPage, bothPage, strangerPage, summaryPage))

	pages := f.officer.Get(t, path+"/pages")
	expected := []string{"matched", "several_people", "unknown_person", "no_person"}
	require.Equal(t, expected, pages.GetStrings("items.#.match_status"))
	require.Equal(t, []string{f.employeeID}, pages.GetStrings("items.#.employee_id"))
}

func TestUpload_FailsWithTheNameOfACorruptFile(t *testing.T) {
	f := createFixture(t)

	upload := f.officer.Get(t, f.uploadPayroll(t, renderPayroll(t, ownPage), corruptPDF))

	expected := []string{"failed", "file_corrupt", "sueldos-2.pdf"}
	require.Equal(t, expected, upload.GetStrings("[status,failure_code,failed_file_name]"))
}

func TestUpload_FailsPastThePageLimit(t *testing.T) {
	f := createFixture(t)
	data := renderPayroll(t, slices.Repeat([]sample.Page{summaryPage}, 501)...)

	require.Equal(t, "upload_too_large", f.officer.Get(t, f.uploadPayroll(t, data, data)).GetString("failure_code"))
}

func TestUpload_CountsEmployeesWhoAlreadyHaveTheStub(t *testing.T) {
	f := createFixture(t)
	f.createStub(t)

	upload := f.officer.Get(t, f.uploadPayroll(t, renderPayroll(t, ownPage)))

	require.Equal(t, "1", upload.GetString("repeated_employee_count"))
}

func TestConfirmUpload_RejectsAnUnassignedPage(t *testing.T) {
	f := createFixture(t)
	path := f.uploadPayroll(t, renderPayroll(t, ownPage, summaryPage))

	f.officer.Post(t, path+"/confirm", nil).RequireError(t, http.StatusUnprocessableEntity, "pages_unassigned")

	require.Empty(t, f.officer.Get(t, "/pay-stubs").GetStrings("items"))
}

func TestConfirmUpload_JoinsAnEmployeesPagesAndNoOthers(t *testing.T) {
	f := createFixture(t)
	f.CreateEmployee(t, colleagueDNI)
	path := f.uploadPayroll(t, renderPayroll(t, ownPage, colleaguePage, sample.Page{FullName: "Segunda hoja"}))
	f.assignFirstUnassignedPage(t, path, f.employeeID)

	f.officer.Post(t, path+"/confirm", nil).RequireOK(t)

	pages := f.readStubPages(t)
	require.Len(t, pages, 2)
	require.Contains(t, pages[0], "Villalba")
	require.Contains(t, pages[1], "Segunda hoja")
}

func TestConfirmUpload_OmitsAnExcludedPage(t *testing.T) {
	f := createFixture(t)
	path := f.uploadPayroll(t, renderPayroll(t, ownPage, summaryPage))
	f.assignFirstUnassignedPage(t, path, nil)

	f.officer.Post(t, path+"/confirm", nil).RequireOK(t)

	require.Len(t, f.readStubPages(t), 1)
}

func TestConfirmUpload_CreatesOneUnsentStubPerFile(t *testing.T) {
	f := createFixture(t)
	path := f.uploadPayroll(t, renderPayroll(t, ownPage), renderPayroll(t, ownPage))

	f.officer.Post(t, path+"/confirm", nil).RequireOK(t)

	require.Equal(t, "2", f.officer.Get(t, "/pay-stub-totals").GetString("unsent"))
}

func TestConfirmUpload_RejectsAnAssignmentThatTheCallerHasNotSeen(t *testing.T) {
	f := createFixture(t)
	path := f.uploadPayroll(t, renderPayroll(t, summaryPage))
	version, err := strconv.Atoi(f.officer.Get(t, path).GetString("version"))
	require.NoError(t, err)
	f.assignFirstUnassignedPage(t, path, f.employeeID)

	response := f.Admin.Post(t, path+"/confirm", apitest.Object{"version": version})

	response.RequireError(t, http.StatusConflict, "stale_version")
}

func TestConfirmUpload_SucceedsOnceUnderConcurrentRequests(t *testing.T) {
	f := createFixture(t)
	path := f.uploadPayroll(t, renderPayroll(t, ownPage))

	statusCounts := apitest.SendConcurrently(4, func(int) apitest.Response { return f.officer.Post(t, path+"/confirm", nil) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, statusCounts)
	require.Len(t, f.officer.Get(t, "/pay-stubs").GetStrings("items"), 1)
}

func TestDeleteUpload_IsOnlyForItsUploader(t *testing.T) {
	f := createFixture(t)
	path := f.uploadPayroll(t, renderPayroll(t, ownPage))

	f.Admin.Delete(t, path).RequireStatus(t, http.StatusForbidden)
	f.officer.Delete(t, path).RequireStatus(t, http.StatusNoContent)

	require.Empty(t, f.officer.Get(t, "/pay-stub-uploads").RequireOK(t).GetStrings("items"))
}

func TestCreatePayStub_RejectsACorruptFile(t *testing.T) {
	f := createFixture(t)

	response := f.officer.Post(t, "/pay-stubs", buildStub(t, f.officer, f.employeeID, corruptPDF))

	response.RequireFieldError(t, "file_key", "file_corrupt")
}
