package taxes_test

import (
	"testing"

	"hornero/internal/apitest"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

type object = apitest.Object

var voidReason = object{"reason": "Cargada por error"}

func buildAdvance(amount string) object {
	return object{"on_account": amount}
}

// getWithheld returns the order's calculated withholding, or "" when it has none.
func getWithheld(order apitest.Response) string {
	return order.GetString("withholdings.#(is_calculated==true).amount")
}

func getCertificatePath(order apitest.Response) string {
	withholdingID := order.GetString("withholdings.#(is_calculated==true).id")
	return "/payment-orders/" + order.GetString("id") + "/withholdings/" + withholdingID + "/pdf"
}
