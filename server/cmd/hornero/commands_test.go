package main

import (
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/tidwall/gjson"

	"hornero/internal/apitest"
	"hornero/internal/extraction/sample"
)

func TestVerifyBalances_NamesAChangedBalance(t *testing.T) {
	installation, address := createInstallation(t), findFreeAddress(t)
	installation.startServer(t, address, "--no-worker")
	supplierID := installation.createOrganization(t, address).CreateInvoice(t, nil).GetString("supplier_id")
	require.NoError(t, installation.buildCommand("verify-balances").Run())

	installation.executeSQL(t, "UPDATE accounts SET ars_balance = ars_balance + 0.01")
	output, err := installation.buildCommand("verify-balances").Output()

	require.EqualError(t, err, "exit status 1")
	require.Contains(t, string(output), supplierID)
}

func TestServe_RefusesAShortSecretKey(t *testing.T) {
	command := createInstallation(t).buildCommand("serve")
	command.Env = append(command.Env, "SECRET_KEY=short")

	output, err := command.CombinedOutput()

	require.Error(t, err)
	require.Contains(t, string(output), "SECRET_KEY has 5 bytes")
}

func TestExtract_GoesOnAfterAnUnreadableFile(t *testing.T) {
	data, err := sample.RenderPDF(sample.NewInvoice(apitest.CompanyTaxID).BuildPage())
	require.NoError(t, err)
	path := filepath.Join(t.TempDir(), "factura.pdf")
	require.NoError(t, os.WriteFile(path, data, 0o600))

	output, _ := createInstallation(t).buildCommand("extract", os.DevNull, path).Output()

	lines := strings.Split(string(output), "\n")
	require.Contains(t, gjson.Get(lines[0], "error").Str, "0 bytes")
	require.Equal(t, "121000.00", gjson.Get(lines[1], "extraction.total").Str)
}

func TestProductionBinary_HasNoStandIn(t *testing.T) {
	packages, err := exec.Command("go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.NotRegexp(t, `hornero/.*(dev|test|sample|sim)`, string(packages))
}
