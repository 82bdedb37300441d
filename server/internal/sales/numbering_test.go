package sales_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hornero/internal/apitest"
)

func (f fixture) createNumberedOrder(t testing.TB) (number string) {
	return postOrder(t, f.Admin, f.buildOrder("1")).GetString("number")
}

func TestOrderNumber_IsConsecutiveForConcurrentOrders(t *testing.T) {
	f := createFixture(t)

	apitest.SendConcurrently(6, func(int) apitest.Response { return f.Admin.Post(t, "/orders", f.buildOrder("1")) })

	assert.ElementsMatch(t, []string{"1", "2", "3", "4", "5", "6"}, f.Admin.Get(t, "/orders").GetStrings("items.#.number"))
}

func TestOrderNumber_IsAllocatedOnceForSeveralLines(t *testing.T) {
	f := createFixture(t)
	sugar := f.CreateProduct(t, "Azúcar", "1000")
	f.SetPrice(t, f.listID, sugar, "500")

	postOrder(t, f.Admin, f.buildOrder("1").With(object{"lines": []object{buildLine(f.product, "1"), buildLine(sugar, "1")}}))

	assert.Equal(t, "2", f.createNumberedOrder(t))
}

func TestOrderNumber_IsReleasedByARejectedOrder(t *testing.T) {
	f := createFixture(t)
	unpricedLine := buildLine(f.CreateProduct(t, "Azúcar", "1000"), "1")

	f.Admin.Post(t, "/orders", f.buildOrder("1").With(object{"lines": []object{unpricedLine}})).
		RequireStatus(t, http.StatusUnprocessableEntity)

	assert.Equal(t, "1", f.createNumberedOrder(t))
}

func TestOrderNumber_IsNotAllocatedByAnUpdate(t *testing.T) {
	f := createFixture(t)
	id := f.Admin.CreateRecord(t, "/orders", f.buildOrder("1"))

	f.Admin.Patch(t, "/orders/"+id, object{"note": "Entregar temprano"}).RequireOK(t)

	assert.Equal(t, "2", f.createNumberedOrder(t))
}
