package app_test

import (
	"os/exec"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// tiers lists the directories of internal/. A package imports only from its own directory and from later tiers.
var tiers = [][]string{
	{"benchmark"},
	{"apitest"},
	{"app", "testenv"},
	{"reports", "dashboard", "spreadsheets", "intake"},
	{"documents", "payables", "treasury", "expenses", "sales", "receipts", "production", "hr"},
	{"invoices", "organizations"},
	{"taxes"},
	{"parties", "catalog", "auth", "audit"},
	{"ledger", "files", "notifications"},
	{"command"},
	{"access", "extraction", "channels"},
	{"platform"},
	{"fiscal", "money"},
}

func getDirectory(importPath string) (directory string, isInternal bool) {
	relativePath, isInternal := strings.CutPrefix(importPath, "hornero/internal/")
	directory, _, _ = strings.Cut(relativePath, "/")
	return directory, isInternal
}

func findTier(t *testing.T, directory string) int {
	index := slices.IndexFunc(tiers, func(tier []string) bool { return slices.Contains(tier, directory) })
	require.GreaterOrEqual(t, index, 0, "internal/%s has no tier", directory)
	return index
}

func TestPackages_ImportOnlyFromLaterTiers(t *testing.T) {
	output, err := exec.Command("go", "list", "-f", `{{.ImportPath}} {{join .Imports " "}}`, "hornero/internal/...").Output()
	require.NoError(t, err)

	for line := range strings.Lines(string(output)) {
		paths := strings.Fields(line)
		directory, _ := getDirectory(paths[0])
		for _, importPath := range paths[1:] {
			if imported, isInternal := getDirectory(importPath); isInternal && imported != directory {
				assert.Greater(t, findTier(t, imported), findTier(t, directory), "%s imports %s", paths[0], importPath)
			}
		}
	}
}
