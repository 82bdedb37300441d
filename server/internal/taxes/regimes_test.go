package taxes_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
)

// buildGoodsRegime returns regime 78 with 3% above 100,000.
func buildGoodsRegime(validFrom string) object {
	return object{
		"code": 78, "valid_from": validFrom, "name": "Bienes", "non_taxable_minimum": "100000",
		"scale": []object{{"lower_bound": "0", "rate": "3"}}, "minimum_withholding": "240",
		"unregistered_rate": "10", "unregistered_minimum_withholding": "240",
	}
}

func TestRegime_AppliesFromItsDate(t *testing.T) {
	cases := map[string]string{"2019-08-01": "6000.00", "2026-03-10": "6000.00", "2026-03-11": "1520.00"}
	for validFrom, expected := range cases {
		agent := apitest.CreateWithholdingAgent(t, "registered", 78)
		agent.Admin.CreateRecord(t, "/withholding-regimes", buildGoodsRegime(validFrom))

		require.Equal(t, expected, getWithheld(agent.PayOrder(t, buildAdvance("300000"))), validFrom)
	}
}

func TestRegime_BelongsToItsOrganization(t *testing.T) {
	id := apitest.CreateOrganization(t).Admin.CreateRecord(t, "/withholding-regimes", buildGoodsRegime("2026-01-01"))
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)

	agent.Admin.Delete(t, "/withholding-regimes/"+id).RequireNotFound(t)
	require.NotContains(t, agent.Admin.Get(t, "/withholding-regimes").GetStrings("items.#.id"), id)
	require.Equal(t, "1520.00", getWithheld(agent.PayOrder(t, buildAdvance("300000"))))
}

func TestDeleteRegime_RestoresTheBuiltInVersion(t *testing.T) {
	admin := apitest.CreateOrganization(t).Admin
	id := admin.CreateRecord(t, "/withholding-regimes", buildGoodsRegime("2019-08-01"))

	admin.Delete(t, "/withholding-regimes/"+id).RequireStatus(t, http.StatusNoContent)

	minimums := admin.Get(t, "/withholding-regimes").GetStrings("items.#(code==78)#.non_taxable_minimum")
	require.Equal(t, []string{"224000.00"}, minimums)
}

func TestDeleteRegime_RefusesABuiltInVersion(t *testing.T) {
	admin := apitest.CreateOrganization(t).Admin

	admin.Delete(t, "/withholding-regimes/"+admin.Get(t, "/withholding-regimes").GetString("items.0.id")).RequireNotFound(t)
}

func TestSaveRegime_RequiresAnAscendingScale(t *testing.T) {
	scale := []object{{"lower_bound": "0", "rate": "3"}, {"lower_bound": "0", "rate": "5"}}
	body := buildGoodsRegime("2026-01-01").With(object{"scale": scale})

	response := apitest.CreateOrganization(t).Admin.Post(t, "/withholding-regimes", body)

	response.RequireFieldError(t, "scale.1.lower_bound", "scale_not_ascending")
}

func TestSaveProfile_RequiresAKnownRegimeForASubjectSupplier(t *testing.T) {
	agent := apitest.CreateWithholdingAgent(t, "registered", 78)
	path, profile := "/suppliers/"+agent.SupplierID+"/tax-profile", object{"income_tax_status": "registered"}

	agent.Admin.Post(t, path, profile).RequireFieldError(t, "regime_code", "required")
	agent.Admin.Post(t, path, profile.With(object{"regime_code": 7})).RequireFieldError(t, "regime_code", "invalid")
}
