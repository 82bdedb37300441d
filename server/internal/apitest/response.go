package apitest

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/tidwall/gjson"
)

const waitTimeout = 90 * time.Second

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// GetString returns the JSON value at a gjson path such as "items.0.name" as text, or "" when it is absent.
func (r Response) GetString(path string) string {
	return gjson.GetBytes(r.Body, path).String()
}

// GetStrings returns the JSON array at a gjson path such as "items.#.name".
func (r Response) GetStrings(path string) []string {
	values := []string{}
	for _, value := range gjson.GetBytes(r.Body, path).Array() {
		values = append(values, value.String())
	}
	return values
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(t testing.TB, expected int) Response {
	t.Helper()
	require.Equal(t, expected, r.Status, "%s", r.Body)
	return r
}

// RequireOK fails the test unless the response has status 200.
func (r Response) RequireOK(t testing.TB) Response {
	t.Helper()
	return r.RequireStatus(t, http.StatusOK)
}

// RequireError fails the test unless the response is the expected error.
func (r Response) RequireError(t testing.TB, expectedStatus int, expectedCode string) {
	t.Helper()
	require.Equal(t, expectedCode, r.RequireStatus(t, expectedStatus).GetString("code"), "%s", r.Body)
}

// RequireNotFound fails the test unless the response is 404 not_found.
func (r Response) RequireNotFound(t testing.TB) {
	t.Helper()
	r.RequireError(t, http.StatusNotFound, "not_found")
}

// RequireFieldError fails the test unless the response is a 422 with expectedCode on field.
func (r Response) RequireFieldError(t testing.TB, field, expectedCode string) {
	t.Helper()
	r.RequireStatus(t, http.StatusUnprocessableEntity)
	require.Equal(t, expectedCode, r.GetString(`fields.#(field=="`+field+`").code`), "%s", r.Body)
}

// WaitUntil polls condition and fails the test if it is still false after waitTimeout.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(20 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "condition is still false after %s", waitTimeout)
	}
}

// SendConcurrently runs sendRequest requestCount times at once and counts the responses by status.
func SendConcurrently(requestCount int, sendRequest func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = sendRequest(index).Status })
	}
	group.Wait()

	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
