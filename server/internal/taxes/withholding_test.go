package taxes_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
)

func TestIncomeTax_MatchesReferenceVectors(t *testing.T) {
	cases := map[string]struct {
		status          string
		regimeCode      int
		bases, expected []string
	}{
		"general scale": {"registered", 110, []string{"30000", "40000"}, []string{"1600.00", "7480.00"}},
		"flat rate":     {"registered", 35, []string{"30000", "40000"}, []string{"1327.80", "2400.00"}},
		"goods": {
			"registered",
			78,
			[]string{"200000", "30000", "100000", "5000"},
			[]string{"", "", "2120.00", ""},
		},
		"professions":            {"registered", 119, []string{"500000", "300000"}, []string{"39750.00", "68440.00"}},
		"unregistered":           {"unregistered", 94, []string{"100000"}, []string{"28000.00"}},
		"freight rounds half up": {"registered", 95, []string{"1000000"}, []string{"2332.08"}},
		"urban rent":             {"registered", 31, []string{"500000"}, []string{"29328.00"}},
		"unregistered landlord":  {"unregistered", 31, []string{"3000", "2000"}, []string{"", "1400.00"}},
	}
	for name, vector := range cases {
		t.Run(name, func(t *testing.T) {
			agent := apitest.CreateWithholdingAgent(t, vector.status, vector.regimeCode)

			var actual []string
			for _, base := range vector.bases {
				actual = append(actual, getWithheld(agent.PayOrder(t, buildAdvance(base))))
			}

			require.Equal(t, vector.expected, actual)
		})
	}
}

func TestIncomeTax_ProratesTheNetOfAPartialPayment(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 110)
	invoice := object{"net": "30000", "vat_lines": []object{{"rate": "21", "amount": "6300"}}, "total": "36300"}
	id := agent.CreateInvoice(t, invoice).GetString("id")

	order := agent.PayOrder(t, object{
		"invoice_ids": []string{id}, "partial_amounts": []object{{"invoice_id": id, "amount": "33880"}},
	})

	require.Equal(t, "1360.00", getWithheld(order))
}

func TestIncomeTax_TaxesAnAmountExemptFromVAT(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 31)
	id := agent.CreateInvoice(t, object{"net": "0", "exempt": "500000", "vat_lines": []object{}, "total": "500000"}).
		GetString("id")

	require.Equal(t, "29328.00", getWithheld(agent.PayOrder(t, object{"invoice_ids": []string{id}})))
}

func TestIncomeTax_DoesNotTaxAnAdvanceAgainWhenItIsApplied(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "unregistered", 78)
	agent.PayOrder(t, buildAdvance("40000"))
	id := agent.CreateInvoice(t, nil).GetString("id")

	order := agent.PayOrder(t, object{"invoice_ids": []string{id}, "credit_applied": "40000"})

	require.Equal(t, "6000.00", getWithheld(order))
}

func TestIncomeTax_AccumulatesConcurrentPayments(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	paths := []string{agent.ApproveOrder(t, buildAdvance("200000")), agent.ApproveOrder(t, buildAdvance("200000"))}
	responses := make([]apitest.Response, len(paths))

	statusCounts := apitest.SendConcurrently(len(paths), func(index int) apitest.Response {
		responses[index] = agent.Admin.Post(t, paths[index]+"/pay", nil)
		return responses[index]
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, statusCounts)
	index := slices.IndexFunc(responses, func(response apitest.Response) bool { return response.Status == http.StatusConflict })
	require.Equal(t, "3520.00", responses[index].GetString("details.amount"))
	agent.Admin.Post(t, paths[index]+"/pay", object{"income_tax_amount": "3520.00"}).RequireOK(t)
	require.Equal(t, "9603520.00", agent.GetRegisterBalance(t, agent.RegisterID))
	require.Equal(t, "-400000.00", agent.GetSupplierBalance(t, agent.SupplierID))
	apitest.RequireVerifiedBalances(t)
}

func TestIncomeTax_IsRemovedAtPaymentAfterAnEarlierOrderIsVoided(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	first := agent.ApproveOrder(t, buildAdvance("200000"))
	agent.Admin.Post(t, first+"/pay", nil).RequireOK(t)
	second := agent.ApproveOrder(t, buildAdvance("200000"))
	agent.Admin.Post(t, first+"/void", voidReason).RequireOK(t)
	agent.Admin.Post(t, second+"/pay", nil).RequireError(t, http.StatusConflict, "withholding_changed")

	order := agent.Admin.Post(t, second+"/pay", object{"income_tax_amount": "0"}).RequireOK(t)

	require.Equal(t, "[]", order.GetString("withholdings"))
	require.Equal(t, "200000.00", order.GetString("net_paid"))
}

func TestIncomeTax_StartsAgainEachMonth(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	agent.PayOrder(t, buildAdvance("200000"))

	order := agent.Admin.Post(t, agent.ApproveOrder(t, buildAdvance("200000"))+"/pay", object{"date": "2026-04-01"})

	require.Equal(t, "0.00", order.RequireOK(t).GetString("income_tax_calculation.steps.previous_base"))
}

func TestIncomeTax_AppliesOverrides(t *testing.T) {
	cases := map[string]object{
		"1520.00": {},
		"4656.60": {"regime_code": 94},
		"520.00":  {"base": "250000"},
		"999.00":  {"amount": "999"},
		"":        {"amount": "0"},
	}
	for expected, overrides := range cases {
		agent := apitest.CreateWithholdingAgent(t, "registered", 78)

		order := agent.PayOrder(t, object{"on_account": "300000", "income_tax_overrides": overrides})

		require.Equal(t, expected, getWithheld(order), overrides)
	}
}

func TestIncomeTax_CountsAManualWithholdingInPlaceOfTheProposal(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	agent.PayOrder(t, object{"on_account": "300000", "withholdings": []object{{"kind": "income_tax", "amount": "1000"}}})

	require.Equal(t, "2520.00", getWithheld(agent.PayOrder(t, buildAdvance("100000"))))
}

func TestIncomeTax_IsCalculatedAgainWhenADraftChanges(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	id := agent.Admin.CreateRecord(t, "/payment-orders", agent.BuildOrder(buildAdvance("300000")))

	order := agent.Admin.Patch(t, "/payment-orders/"+id, buildAdvance("400000")).RequireOK(t)

	require.Equal(t, []string{"3520.00"}, order.GetStrings("withholdings.#.amount"))
}

func TestIncomeTax_WithholdsNothingFromASupplierThatIsNotSubject(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	for _, profile := range []object{
		{"income_tax_status": "monotributo"},
		{"income_tax_status": "exempt"},
		{"income_tax_status": "registered", "regime_code": 78, "excluded_until": apitest.AgentPaymentDate},
	} {
		agent.Admin.Post(t, "/suppliers/"+agent.SupplierID+"/tax-profile", profile).RequireOK(t)

		require.Empty(t, getWithheld(agent.PayOrder(t, buildAdvance("900000"))), profile)
	}
}

func TestIncomeTax_IsNotProposedUnlessTheCompanyIsAnAgent(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	agent.Admin.Patch(t, "/companies/"+agent.CompanyID, object{"is_withholding_agent": false}).RequireOK(t)

	preview := agent.Admin.Post(t, "/income-tax-previews", agent.BuildOrder(buildAdvance("900000")))

	require.JSONEq(t, `{"amount": "0.00"}`, string(preview.Body))
}

func TestIncomeTax_CountsPaymentsMadeBeforeTheProfileExisted(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	supplier := object{"company_id": agent.CompanyID, "name": "Envases", "tax_id": "20123456786"}
	agent.SupplierID = agent.Admin.CreateRecord(t, "/suppliers", supplier)
	require.Equal(t, "profile_missing", agent.PayOrder(t, buildAdvance("300000")).GetString("income_tax_calculation.status"))
	profile := object{"income_tax_status": "registered", "regime_code": 78}
	agent.Admin.Post(t, "/suppliers/"+agent.SupplierID+"/tax-profile", profile).RequireOK(t)

	require.Equal(t, "3520.00", getWithheld(agent.PayOrder(t, buildAdvance("100000"))))
}

func TestIncomeTax_NeverExceedsThePayment(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	agent.PayOrder(t, object{"on_account": "900000", "income_tax_overrides": object{"amount": "0"}})

	require.Equal(t, "500.00", getWithheld(agent.PayOrder(t, buildAdvance("500"))))
}

func TestIncomeTax_ConvertsAPaymentFromADollarRegister(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	agent.RegisterID = agent.CreateRegister(t, "USD", "5000")
	agent.Admin.Post(t, "/payment-orders", agent.BuildOrder(buildAdvance("1000"))).
		RequireFieldError(t, "tax_exchange_rate", "tax_exchange_rate_required")

	order := agent.PayOrder(t, object{"on_account": "1000", "tax_exchange_rate": "1450"})

	require.Equal(t, "24520.00", order.GetString("income_tax_calculation.amount"))
	require.Equal(t, "16.91", getWithheld(order))
}

func TestCertificate_IsNumberedAndShowsTheCalculation(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	order := agent.PayOrder(
		t,
		object{"on_account": "300000", "withholdings": []object{{"kind": "gross_income", "amount": "10"}}},
	)

	text := apitest.ReadPDFText(t, agent.Admin.Get(t, getCertificatePath(order)).RequireOK(t).Body)

	require.Equal(t, []string{"1", "2"}, order.GetStrings("withholdings.#.certificate_number"))
	for _, expected := range []string{"00000002", "30-71234567-1", "régimen 78", "224.000,00", "1.520,00"} {
		require.Contains(t, text, expected)
	}
}

func TestCertificate_IsRefusedBeforePayment(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	order := agent.Admin.Get(t, agent.ApproveOrder(t, buildAdvance("300000")))

	agent.Admin.Get(t, getCertificatePath(order)).RequireError(t, http.StatusConflict, "wrong_status")
}

func TestWithholdingData_IsHiddenFromOutsiders(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	order, profilePath := agent.PayOrder(t, buildAdvance("300000")), "/suppliers/"+agent.SupplierID+"/tax-profile"

	for _, outsider := range agent.CreateOutsiders(t) {
		outsider.Admin.Get(t, getCertificatePath(order)).RequireNotFound(t)
		outsider.Admin.Get(t, profilePath).RequireNotFound(t)
		outsider.Admin.Post(t, profilePath, object{"income_tax_status": "exempt"}).RequireNotFound(t)
		outsider.Admin.Post(t, "/income-tax-previews", agent.BuildOrder(buildAdvance("1"))).RequireNotFound(t)
	}
}

func TestFlatWithholding_SettlesAnInvoicePaidInHalves(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	invoice := object{"net": "1000", "vat_lines": []object{{"rate": "21", "amount": "210"}}, "total": "1210"}
	id := agent.CreateInvoice(t, invoice).GetString("id")
	half := object{
		"invoice_ids": []string{id}, "partial_amounts": []object{{"invoice_id": id, "amount": "605"}},
		"withholdings": []object{{"kind": "gross_income", "base": "500", "rate": "10"}},
	}

	for _, expectedBalance := range []string{"605.00", "0.00"} {
		require.Equal(t, "555.00", agent.PayOrder(t, half).GetString("net_paid"))
		require.Equal(t, expectedBalance, agent.GetSupplierBalance(t, agent.SupplierID))
	}
}
