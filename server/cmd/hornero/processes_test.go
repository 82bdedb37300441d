package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
)

// startTwoAPIProcesses returns an organization, and its administrator's client of each process.
func startTwoAPIProcesses(t *testing.T) (apitest.Organization, [2]apitest.Client) {
	installation, firstAddress := createInstallation(t), findFreeAddress(t)
	installation.startServer(t, firstAddress, "--no-worker")
	secondAddress := findFreeAddress(t)
	installation.startServer(t, secondAddress, "--no-worker")

	org := installation.createOrganization(t, firstAddress)
	secondClient := org.Admin
	secondClient.BaseURL = "http://" + secondAddress
	return org, [2]apitest.Client{org.Admin, secondClient}
}

func TestTwoWorkers_RunEachJobOnce(t *testing.T) {
	installation, address := createInstallation(t), findFreeAddress(t)
	startProcess(t, installation.buildCommand("worker"))
	startProcess(t, installation.buildCommand("worker"))
	installation.startServer(t, address, "--no-worker")
	org := installation.createOrganization(t, address)

	uploadInvoices(t, org, 10)

	requireExtractedOnce(t, org, 10)
}

func TestTwoAPIProcesses_CommitARepeatedRequestOnce(t *testing.T) {
	org, clients := startTwoAPIProcesses(t)
	customer := apitest.Object{"company_id": org.CompanyID, "name": "Almacén Centro"}

	statusCounts := apitest.SendConcurrently(8, func(index int) apitest.Response {
		return clients[index%2].WithHeader("Idempotency-Key", "key-1").Post(t, "/customers", customer)
	})

	require.Equal(t, map[int]int{http.StatusCreated: 8}, statusCounts)
	require.Len(t, org.Admin.Get(t, "/customers").GetStrings("items"), 1)
}

func TestTwoAPIProcesses_DoNotOverdrawARegister(t *testing.T) {
	org, clients := startTwoAPIProcesses(t)
	withdrawal := org.BuildCashMovement(t, org.CreateRegister(t, "ARS", "100"), "out", "30")

	statusCounts := apitest.SendConcurrently(8, func(index int) apitest.Response {
		return clients[index%2].Post(t, "/cash-movements", withdrawal)
	})

	require.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusUnprocessableEntity: 5}, statusCounts)
}

func TestTwoAPIProcesses_ShareTheLimitOnFailedSignIns(t *testing.T) {
	org, clients := startTwoAPIProcesses(t)
	credentials := apitest.Object{"email": org.Admin.Email, "password": "wrong password"}
	for index := range 10 {
		clients[index%2].Post(t, "/auth/login", credentials).RequireStatus(t, http.StatusUnauthorized)
	}

	response := clients[0].Post(t, "/auth/login", credentials)

	response.RequireError(t, http.StatusTooManyRequests, "too_many_attempts")
}
