package main

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
)

// upgradeReleasedDatabase restores what the first release stored, and migrates it.
func upgradeReleasedDatabase(t *testing.T) *installation {
	dump, err := os.ReadFile("testdata/schema_15.sql")
	require.NoError(t, err)
	installation := createEmptyInstallation(t)
	installation.executeSQL(t, string(dump))

	require.NoError(t, installation.buildCommand("migrate").Run())
	return installation
}

func signInAfterUpgrade(t *testing.T) apitest.Client {
	address := findFreeAddress(t)
	upgradeReleasedDatabase(t).startServer(t, address, "--no-worker")

	client := apitest.Client{BaseURL: "http://" + address, Header: http.Header{}}
	credentials := apitest.Object{"email": "admin@example.com", "password": apitest.Password}
	login := client.Post(t, "/auth/login", credentials).RequireOK(t)
	return client.WithHeader("Authorization", "Bearer "+login.GetString("access_token")).
		WithHeader("X-Organization-Id", login.GetString("memberships.0.org_id"))
}

func TestMigrate_KeepsTheLedgersOfAReleaseConsistent(t *testing.T) {
	output, err := upgradeReleasedDatabase(t).buildCommand("verify-balances").CombinedOutput()

	require.NoError(t, err, "%s", output)
}

func TestMigrate_KeepsTheRecordsOfAReleaseReadable(t *testing.T) {
	admin := signInAfterUpgrade(t)
	flourID := admin.Get(t, "/products?search=harina").GetString("items.0.id")

	for _, check := range []struct{ path, field, expected string }{
		{"/registers", "balance", "101000.00"},
		{"/invoices", "total", "121000.00"},
		{"/payment-orders", "net_paid", "119000.00"},
		{"/orders", "open_amount", "10000.00"},
		{"/payments", "allocations.0.amount", "20000.00"},
		{"/products/" + flourID + "/stock-movements?date_to=2026-02-28", "running_stock", "90"},
		{"/products?low_stock=true", "name", "Harina"},
		{"/hr-notices", "text", "Trámite"},
	} {
		actual := admin.Get(t, check.path).RequireOK(t).GetString("items.0." + check.field)
		require.Equal(t, check.expected, actual, check.path)
	}
}
