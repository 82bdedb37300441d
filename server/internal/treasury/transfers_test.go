package treasury_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
)

func buildTransfer(sourceID, destinationID, amount string) apitest.Object {
	return apitest.Object{"from_register": sourceID, "to_register": destinationID, "amount_from": amount}
}

func createSecondCompanyRegister(t *testing.T, org apitest.Organization) (companyID, registerID string) {
	org.CompanyID = org.CreateSecondCompany(t)
	return org.CompanyID, org.CreateRegister(t, "ARS", "1000")
}

func TestTransfer_ConvertsAtTheRate(t *testing.T) {
	for _, testCase := range []struct{ amount, rate, expectedAmount string }{
		{"100000", "0.001", "100.00"},
		{"1450000", "0.0006896551724138", "1000.00"},
		{"1005", "0.001", "1.01"},
	} {
		f := createFixture(t, testCase.amount)
		dollarsID := f.CreateRegister(t, "USD", "0")
		body := buildTransfer(f.registerID, dollarsID, testCase.amount).With(apitest.Object{"rate": testCase.rate})

		f.Admin.CreateRecord(t, "/transfers", body)

		require.Equal(t, "0.00", f.GetRegisterBalance(t, f.registerID))
		require.Equal(t, testCase.expectedAmount, f.GetRegisterBalance(t, dollarsID))
	}
}

func TestTransfer_RejectsInvalidFields(t *testing.T) {
	f := createFixture(t, "100")
	body := buildTransfer(f.registerID, f.CreateRegister(t, "USD", "0"), "10")
	for name, testCase := range map[string]struct {
		overrides           apitest.Object
		field, expectedCode string
	}{
		"missing rate":         {nil, "rate", "required"},
		"zero rate":            {apitest.Object{"rate": "0.0"}, "rate", "invalid"},
		"result of zero":       {apitest.Object{"rate": "0.0001"}, "amount_from", "too_small"},
		"result too large":     {apitest.Object{"rate": "999999999999"}, "amount_from", "too_large"},
		"same register":        {apitest.Object{"to_register": f.registerID}, "to_register", "same_register"},
		"rate in one currency": {apitest.Object{"to_register": f.CreateRegister(t, "ARS", "0"), "rate": "2"}, "rate", "invalid"},
	} {
		t.Run(name, func(t *testing.T) {
			response := f.Admin.Post(t, "/transfers", body.With(testCase.overrides))

			response.RequireFieldError(t, testCase.field, testCase.expectedCode)
		})
	}
}

func TestTransfer_WithoutFundsLeavesTheDestinationUnchanged(t *testing.T) {
	f := createFixture(t, "0")

	response := f.Admin.Post(t, "/transfers", buildTransfer(f.CreateRegister(t, "ARS", "5"), f.registerID, "6"))

	requireInsufficientFunds(t, response)
	require.Equal(t, "0.00", f.GetRegisterBalance(t, f.registerID))
}

// The registers are in two companies, because one company's number counter would serialize the transfers.
func TestTransfer_OppositeDirectionsDoNotDeadlock(t *testing.T) {
	f := createFixture(t, "1000")
	_, otherID := createSecondCompanyRegister(t, f.Organization)
	ids := []string{f.registerID, otherID}

	statusCounts := apitest.SendConcurrently(40, func(index int) apitest.Response {
		return f.Admin.Post(t, "/transfers", buildTransfer(ids[index%2], ids[1-index%2], "10"))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 40}, statusCounts)
	require.Equal(t, "1000.00", f.GetRegisterBalance(t, f.registerID))
	apitest.RequireVerifiedBalances(t)
}

func TestVoidMovement_VoidsItsTransferOnce(t *testing.T) {
	f := createFixture(t, "100")
	id := f.Admin.CreateRecord(t, "/transfers", buildTransfer(f.registerID, f.CreateRegister(t, "ARS", "500"), "40"))
	movementIDs := f.Admin.Get(t, "/cash-movements").GetStrings(`items.#(transfer_id=="` + id + `")#.id`)

	statusCounts := apitest.SendConcurrently(8, func(index int) apitest.Response {
		return f.voidMovement(t, movementIDs[index%2])
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, statusCounts)
	require.Equal(t, []string{"void"}, f.Admin.Get(t, "/transfers").GetStrings("items.#.status"))
	require.Equal(t, []string{"100.00", "500.00"}, f.Admin.Get(t, "/registers").GetStrings("items.#.balance"))
}

func TestVoidTransfer_BetweenCompaniesNeedsBoth(t *testing.T) {
	f := createFixture(t, "100")
	companyID, otherID := createSecondCompanyRegister(t, f.Organization)
	id := f.Admin.CreateRecord(t, "/transfers", buildTransfer(f.registerID, otherID, "40"))

	response := f.CreateMember(t, "cashier", companyID).Post(t, "/transfers/"+id+"/void", voidReason)

	response.RequireError(t, http.StatusUnprocessableEntity, "both_companies_required")
}

func TestListTransfers_ShowsADriverThoseOfTheirRegister(t *testing.T) {
	f := createFixture(t, "100")
	driver := f.CreateMember(t, "driver")
	id := f.Admin.CreateRecord(t, "/transfers", buildTransfer(f.CreateAssignedRegister(t, driver, "30"), f.registerID, "30"))
	f.Admin.CreateRecord(t, "/transfers", buildTransfer(f.registerID, f.CreateRegister(t, "ARS", "0"), "5"))

	require.Equal(t, []string{id}, driver.Get(t, "/transfers").GetStrings("items.#.id"))
}

func TestTransfers_AreHiddenFromOutsiders(t *testing.T) {
	f := createFixture(t, "100")
	id := f.Admin.CreateRecord(t, "/transfers", buildTransfer(f.registerID, f.CreateRegister(t, "ARS", "0"), "5"))

	for _, outsider := range f.CreateOutsiders(t) {
		ownID := outsider.CreateRegister(t, "ARS", "10")
		outsider.Admin.Get(t, "/transfers/"+id).RequireNotFound(t)
		outsider.Admin.Post(t, "/transfers/"+id+"/void", voidReason).RequireNotFound(t)
		outsider.Admin.Post(t, "/transfers", buildTransfer(f.registerID, ownID, "1")).RequireNotFound(t)
		outsider.Admin.Post(t, "/transfers", buildTransfer(ownID, f.registerID, "1")).RequireNotFound(t)
		require.Empty(t, outsider.Admin.Get(t, "/transfers").RequireOK(t).GetStrings("items"))
	}
}
