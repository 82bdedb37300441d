package main

import (
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
)

func runProgram(t *testing.T, name string, arguments ...string) {
	output, err := exec.Command(name, arguments...).CombinedOutput()
	require.NoError(t, err, "%s: %s", name, output)
}

// restoreBackup copies source to a new installation with the commands of docs/deployment.md.
func restoreBackup(t *testing.T, source *installation) *installation {
	dumpPath, archivePath := filepath.Join(t.TempDir(), "hornero.dump"), filepath.Join(t.TempDir(), "files.tar")
	runProgram(t, "pg_dump", "--format=custom", "--file="+dumpPath, source.databaseURL)
	runProgram(t, "tar", "--create", "--file="+archivePath, "--directory="+source.fileDirectory, ".")

	target := createEmptyInstallation(t)
	runProgram(t, "pg_restore", "--no-owner", "--exit-on-error", "--dbname="+target.databaseURL, dumpPath)
	runProgram(t, "tar", "--extract", "--file="+archivePath, "--directory="+target.fileDirectory)
	return target
}

func TestRestoredBackup(t *testing.T) {
	source, address := createInstallation(t), findFreeAddress(t)
	server := source.startServer(t, address, "--no-worker")
	org := source.createOrganization(t, address)
	supplierID := org.CreateInvoice(t, nil).GetString("supplier_id")
	registerID := org.CreateRegister(t, "ARS", "100")
	content := []byte("%PDF-1.7\nsample content")
	fileKey := org.Admin.CreateFile(t, "factura.pdf", content)
	uploadInvoices(t, org, 1)

	target := restoreBackup(t, source)
	server.kill()
	target.startServer(t, address)
	login := org.Admin.Post(t, "/auth/login", apitest.Object{"email": org.Admin.Email, "password": apitest.Password})
	org.Admin = org.Admin.WithHeader("Authorization", "Bearer "+login.RequireOK(t).GetString("access_token"))

	t.Run("passes verify-balances", func(t *testing.T) {
		require.NoError(t, target.buildCommand("verify-balances").Run())
	})
	t.Run("keeps balances", func(t *testing.T) {
		require.Equal(t, "121000.00", org.GetSupplierBalance(t, supplierID))
	})
	t.Run("serves files", func(t *testing.T) {
		require.Equal(t, content, org.Admin.DownloadFile(t, fileKey))
	})
	t.Run("runs pending jobs", func(t *testing.T) {
		requireExtractedOnce(t, org, 1)
	})
	t.Run("accepts postings", func(t *testing.T) {
		org.Admin.CreateRecord(t, "/cash-movements", org.BuildCashMovement(t, registerID, "out", "30"))

		require.Equal(t, "70.00", org.GetRegisterBalance(t, registerID))
	})
}
