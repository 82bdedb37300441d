package catalog

import (
	"bytes"
	"context"

	api "hornero/api/catalogapi"
	"hornero/internal/access"
	"hornero/internal/files"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/pdf"
)

// DownloadPriceList handles GET /price-lists/{id}/pdf.
func (s *Service) DownloadPriceList(
	ctx context.Context, request api.DownloadPriceListRequestObject,
) (api.DownloadPriceListResponseObject, error) {
	list, err := GetPriceList(ctx, s.runner.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	items, err := ListActivePriceItems(ctx, s.runner.Pool, list.ID, PriceFilter{})
	if err != nil {
		return nil, err
	}

	today := calendar.GetDate(s.runner.Now(), access.GetScope(ctx).Location)
	data, err := files.RenderPDF(ctx, s.runner.Pool, list.CompanyID, buildPriceListDocument(list, items, today))
	return api.DownloadPriceList200ApplicationPDFResponse{Body: bytes.NewReader(data), ContentLength: int64(len(data))}, err
}

func buildPriceListDocument(list api.PriceList, items []api.PriceItem, today calendar.Date) pdf.Document {
	table := pdf.Table{Columns: []pdf.Column{
		{Header: "Código", Weight: 2},
		{Header: "Producto", Weight: 5},
		{Header: "Presentación", Weight: 3},
		{Header: "IVA", Weight: 1.3, IsNumeric: true},
		{Header: "Precio", Weight: 2.7, IsNumeric: true},
	}}
	for _, item := range items {
		table.Rows = append(table.Rows, []string{
			item.SKU, item.ProductName, item.PresentationName,
			pdf.FormatQuantity(item.VATRate) + " %", pdf.FormatMoney(item.Price.Decimal, list.Currency),
		})
	}

	vatTerms := "Más IVA"
	if list.IncludesVAT {
		vatTerms = "Con IVA incluido"
	}
	return pdf.Document{
		Title:    "Lista de precios",
		Subtitle: list.Name,
		Facts:    []pdf.Fact{{Label: "Fecha", Value: pdf.FormatDate(today)}, {Label: "Precios", Value: vatTerms}},
		Tables:   []pdf.Table{table},
	}
}
