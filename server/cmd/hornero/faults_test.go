package main

import (
	"net/http"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
	"hornero/internal/extraction/sample"
	"hornero/internal/testenv"
)

// postDuringFaults debits a supplier 1.00, 400 times, from four clients that retry like the app. It calls
// injectFault several times meanwhile, and returns the final balance.
func postDuringFaults(t *testing.T, org apitest.Organization, injectFault func()) string {
	const postingCount = 400
	supplierID := org.Admin.CreateRecord(t, "/suppliers", apitest.Object{
		"company_id": org.CompanyID, "name": "Molinos", "tax_id": apitest.SupplierTaxID,
	})
	tryPosting := func(index int64) bool {
		body := strings.NewReader(`{"amount": "1.00", "currency": "ARS", "reason": "Ajuste"}`)
		request, err := http.NewRequest(http.MethodPost, org.BaseURL+"/suppliers/"+supplierID+"/adjust", body)
		require.NoError(t, err)
		request.Header = org.Admin.WithHeader("Idempotency-Key", strconv.FormatInt(index, 10)).Header
		response, err := http.DefaultClient.Do(request)
		return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusOK
	}

	var lastIndex atomic.Int64
	var clients sync.WaitGroup
	for range 4 {
		clients.Go(func() {
			for index := lastIndex.Add(1); index <= postingCount; index = lastIndex.Add(1) {
				apitest.WaitUntil(t, func() bool { return tryPosting(index) })
			}
		})
	}
	for threshold := int64(10); threshold < postingCount; threshold += 70 {
		apitest.WaitUntil(t, func() bool { return lastIndex.Load() > threshold })
		injectFault()
	}
	clients.Wait()

	var supplier apitest.Response
	apitest.WaitUntil(t, func() bool {
		supplier = org.Admin.Get(t, "/suppliers/"+supplierID)
		return supplier.Status == http.StatusOK
	})
	return supplier.GetString("balances.ARS")
}

func uploadInvoices(t *testing.T, org apitest.Organization, documentCount int) {
	data, err := sample.RenderPDF(sample.NewInvoice(apitest.CompanyTaxID).BuildPage())
	require.NoError(t, err)
	for range documentCount {
		fileKey := org.Admin.CreateFile(t, "factura.pdf", data)
		org.Admin.CreateRecord(t, "/documents", apitest.Object{"company_id": org.CompanyID, "file_key": fileKey})
	}
}

func requireExtractedOnce(t *testing.T, org apitest.Organization, documentCount int) {
	apitest.WaitUntil(t, func() bool {
		return org.Admin.Get(t, "/documents/counts").GetString("to_review") == strconv.Itoa(documentCount)
	})
	require.Len(t, org.Admin.Get(t, "/audit-events?action=document.extract").GetStrings("items"), documentCount)
}

func TestKillingTheServer_LosesAndRepeatsNoWrite(t *testing.T) {
	installation, address := createInstallation(t), findFreeAddress(t)
	server := installation.startServer(t, address, "--no-worker")

	balance := postDuringFaults(t, installation.createOrganization(t, address), func() {
		server.kill()
		server = installation.startServer(t, address, "--no-worker")
	})

	require.Equal(t, "400.00", balance)
}

func TestDroppingDatabaseConnections_LosesAndRepeatsNoWrite(t *testing.T) {
	installation, address := createInstallation(t), findFreeAddress(t)
	installation.startServer(t, address, "--no-worker")

	balance := postDuringFaults(t, installation.createOrganization(t, address), func() {
		installation.executeSQL(t, `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE datname = current_database() AND pid <> pg_backend_pid()`)
	})

	require.Equal(t, "400.00", balance)
}

func TestJobsWrittenWhileRedisIsDown_RunWhenItReturns(t *testing.T) {
	installation, address := createInstallation(t), findFreeAddress(t)
	reconnectRedis := installation.disconnectRedis(t)
	installation.startServer(t, address)
	org := installation.createOrganization(t, address)
	uploadInvoices(t, org, 3)

	reconnectRedis()

	requireExtractedOnce(t, org, 3)
}

func TestEmptyingRedis_LosesNoJob(t *testing.T) {
	installation, address := createInstallation(t), findFreeAddress(t)
	installation.startServer(t, address, "--no-worker")
	org := installation.createOrganization(t, address)
	uploadInvoices(t, org, 3)

	require.NoError(t, testenv.DeleteQueues(t.Context(), installation.databaseName))
	installation.startServer(t, findFreeAddress(t))

	requireExtractedOnce(t, org, 3)
}
