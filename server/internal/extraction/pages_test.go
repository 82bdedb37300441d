package extraction_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hornero/internal/extraction"
	"hornero/internal/extraction/sample"
)

func TestCopies_AreOneInvoice(t *testing.T) {
	var pages []sample.Page
	for _, copyName := range []string{"ORIGINAL", "DUPLICADO", "TRIPLICADO"} {
		pages = append(pages, sample.ParseGrid(copyName+header+totals+footer))
	}

	invoices := extractFiles(t, extraction.Hints{}, renderPDF(t, pages...))

	require.Len(t, invoices, 1)
	assertFields(t, ordinaryFields, invoices[0].Result)
}

func TestInvoiceWithoutAQRCode_IgnoresTheCodeOnAnotherInvoicesCopy(t *testing.T) {
	otherInvoice := sample.NewInvoice("30716543214").BuildPage()

	invoices := extractFiles(t, extraction.Hints{}, renderPDF(t, otherInvoice, ordinaryPage, otherInvoice))

	require.Len(t, invoices, 2)
	assertFields(t, ordinaryFields, invoices[1].Result)
}

func TestTotals_OnTheLastPage(t *testing.T) {
	result := extractPages(t, sample.ParseGrid(header), sample.ParseGrid(header+totals+footer))

	assertFields(t, ordinaryFields, result)
	assert.Equal(t, 2, result.Provenance.Regions["total"].Page)
}

func TestScannedPDF_WithTwoInvoices(t *testing.T) {
	var pages []sample.Page
	for _, number := range []string{"00001234", "00001235"} {
		page := sample.ParseGrid(strings.Replace(header, "00001234", number, 1) + totals + footer)
		pages = append(pages, sample.Page{Background: renderPhoto(t, page, 0)})
	}

	invoices := extractFiles(t, extraction.Hints{}, renderPDF(t, pages...))

	require.Len(t, invoices, 2)
	assertFields(t, ordinaryFields, invoices[0].Result)
	assertFields(t, expectedFields{"number": "1235"}, invoices[1].Result)
}

func TestHeaderMissingFromTheTextLayer_IsRecognized(t *testing.T) {
	page := sample.ParseGrid(strings.Repeat("\n", 18) + totals + footer)
	page.Background = renderPhoto(t, sample.ParseGrid(header), 0)

	assertFields(t, ordinaryFields, extractPages(t, page))
}

func TestSeveralPhotos_AreThePagesOfOneInvoice(t *testing.T) {
	first, second := renderPhoto(t, sample.ParseGrid(header), 1), renderPhoto(t, sample.ParseGrid(totals+footer), -1)

	assertFields(t, ordinaryFields, extractFiles(t, extraction.Hints{}, first, second)[0].Result)
}
