package app_test

import (
	"crypto/rand"
	"fmt"
	"maps"
	mathrand "math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
)

// balance names a number that the API reports: field of the record at path.
type balance struct{ path, field string }

// balanceValues holds hundredths of a peso or of a base unit.
type balanceValues map[balance]int64

// posting is a request that the server accepted.
type posting struct {
	client   apitest.Client
	path     string
	body     apitest.Object
	response apitest.Response
	changes  balanceValues
	// voidPath is empty for a void.
	voidPath string
	isVoided bool
}

// ledgerModel predicts the server from two rules: a posting changes balances by fixed amounts, which its void
// takes back once, and only stock may go below zero.
type ledgerModel struct {
	firmFixture
	random   *mathrand.Rand
	expected balanceValues
	postings []*posting

	invoiceIDs, orderIDs []string
}

func TestRandomPostingsVoidsAndReplays_MatchTheModel(t *testing.T) {
	apitest.SetClock(t, time.Date(2026, time.March, 1, 15, 0, 0, 0, time.UTC))
	for seed := range uint64(3) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			t.Parallel()
			m := &ledgerModel{firmFixture: createFirm(t), random: mathrand.New(mathrand.NewPCG(seed, 0)), expected: balanceValues{}}
			actions := []func(*testing.T){
				m.postDeposit, m.postDeposit, m.postExpense, m.postTransfer, m.postInvoice, m.payInvoice, m.postReceipt,
				m.reportProduction, m.deliverOrder, m.collectOrder, m.voidPosting, m.voidPosting, m.voidPosting, m.replayPosting,
			}

			m.postInvoice(t)
			m.deliverOrder(t)
			for range 1000 {
				pickValue(m.random, actions)(t)
			}

			m.requireExpectedBalances(t)
			apitest.RequireVerifiedBalances(t)
		})
	}
}

// sendPosting requires the server to agree with the model, and returns nil when both refuse the request.
func (m *ledgerModel) sendPosting(t *testing.T, path string, body apitest.Object, changes balanceValues) *posting {
	client := m.Admin.WithHeader("Idempotency-Key", rand.Text())
	response := client.Post(t, path, body)

	updated := balanceValues{}
	for key, change := range changes {
		if updated[key] = m.expected[key] + change; updated[key] < 0 && key.field != "stock" {
			require.Contains(t, []int{http.StatusConflict, http.StatusUnprocessableEntity}, response.Status, "%s %v", path, body)
			return nil
		}
	}
	require.Less(t, response.Status, http.StatusMultipleChoices, "%s %v: %s", path, body, response.Body)

	maps.Copy(m.expected, updated)
	accepted := &posting{client: client, path: path, body: body, response: response, changes: changes}
	m.postings = append(m.postings, accepted)
	return accepted
}

// createPosting is sendPosting for a request that creates the record to void. It returns "" when refused.
func (m *ledgerModel) createPosting(t *testing.T, path string, body apitest.Object, changes balanceValues) (id string) {
	if accepted := m.sendPosting(t, path, body, changes); accepted != nil {
		id = accepted.response.GetString("id")
		accepted.voidPath = path + "/" + id + "/void"
	}
	return id
}

func (m *ledgerModel) voidPosting(t *testing.T) {
	original, body := pickValue(m.random, m.postings), apitest.Object{"reason": "Error de carga"}
	if original.voidPath == "" {
		return
	}
	if original.isVoided {
		m.Admin.Post(t, original.voidPath, body).RequireStatus(t, http.StatusConflict)
		return
	}

	opposite := balanceValues{}
	for key, change := range original.changes {
		opposite[key] = -change
	}
	original.isVoided = m.sendPosting(t, original.voidPath, body, opposite) != nil
}

func (m *ledgerModel) replayPosting(t *testing.T) {
	original := pickValue(m.random, m.postings)

	response := original.client.Post(t, original.path, original.body)

	require.JSONEq(t, string(original.response.Body), string(response.Body))
}

func (m *ledgerModel) requireExpectedBalances(t *testing.T) {
	for key, expected := range m.expected {
		actual := decimal.RequireFromString(m.Admin.Get(t, key.path).RequireOK(t).GetString(key.field))
		require.Equal(t, formatHundredths(expected), actual.String(), "%s of %s", key.field, key.path)
	}
}

func formatHundredths(value int64) string {
	return decimal.New(value, -2).String()
}

func pickValue[Value any](random *mathrand.Rand, values []Value) Value {
	return values[random.IntN(len(values))]
}
