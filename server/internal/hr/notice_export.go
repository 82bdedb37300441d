package hr

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"hornero/api/commonapi"
	api "hornero/api/hrapi"
	"hornero/internal/access"
	"hornero/internal/fiscal"
	"hornero/internal/hr/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/spreadsheet"
)

var exportColumns = []*spreadsheet.Column{
	spreadsheet.NewColumn(spreadsheet.TypeText, "Empresa", "Company"),
	spreadsheet.NewColumn(spreadsheet.TypeText, "Empleado", "Employee"),
	spreadsheet.NewColumn(spreadsheet.TypeText, "CUIL o DNI", "CUIL or DNI"),
	spreadsheet.NewColumn(spreadsheet.TypeText, "Tipo", "Kind"),
	spreadsheet.NewColumn(spreadsheet.TypeDate, "Fecha", "Date"),
	spreadsheet.NewColumn(spreadsheet.TypeDate, "Hasta", "Until"),
	spreadsheet.NewColumn(spreadsheet.TypeInteger, "Días corridos en el mes", "Calendar days in the month"),
	spreadsheet.NewColumn(spreadsheet.TypeMoney, "Importe ARS", "Amount ARS"),
	spreadsheet.NewColumn(spreadsheet.TypeMoney, "Importe USD", "Amount USD"),
	spreadsheet.NewColumn(spreadsheet.TypeText, "Pagado desde", "Paid from"),
	spreadsheet.NewColumn(spreadsheet.TypeDate, "Pagado el", "Paid on"),
	spreadsheet.NewColumn(spreadsheet.TypeText, "Detalle", "Details"),
}

var kindLabels = map[api.HrNoticeKind]spreadsheet.Label{
	api.HrNoticeKindAbsence:  {Spanish: "Ausencia", English: "Absence"},
	api.HrNoticeKindAdvance:  {Spanish: "Adelanto", English: "Advance"},
	api.HrNoticeKindUpdate:   {Spanish: "Actualización", English: "Update"},
	api.HrNoticeKindDeadline: {Spanish: "Vencimiento", English: "Deadline"},
}

// noticeExport is the month and the language of one workbook.
type noticeExport struct {
	firstDay, lastDay calendar.Date
	language          string
}

// ExportHrNotices handles GET /hr-notice-exports.
func (s *Service) ExportHrNotices(
	ctx context.Context, request api.ExportHrNoticesRequestObject,
) (api.ExportHrNoticesResponseObject, error) {
	params := request.Params
	month, err := time.Parse("2006-01", params.Period)
	if err != nil {
		return nil, apperror.InvalidField("period", "invalid", "parse period: %v", err)
	}
	export := noticeExport{
		firstDay: calendar.NewDate(month.Date()),
		lastDay:  calendar.NewDate(month.AddDate(0, 1, -1).Date()),
		language: string(optional.GetOr(params.Language, api.ExportHrNoticesParamsLanguageEs)),
	}
	rows, err := db.New(s.runner.Pool).ListNoticesForExport(ctx, db.ListNoticesForExportParams{
		CompanyIDs:    access.GetScope(ctx).FilterCompanies(params.CompanyID),
		DateFrom:      export.firstDay,
		DateTo:        export.lastDay,
		EarliestStart: export.firstDay.AddDays(-maxAbsenceDayCount),
	})
	if err != nil {
		return nil, fmt.Errorf("list HR notices of period %s: %w", params.Period, err)
	}

	var output bytes.Buffer
	err = spreadsheet.WriteWorkbook(&output, export.language, spreadsheet.Sheet{
		Title:   spreadsheet.Label{Spanish: "Novedades", English: "Notices"},
		Columns: exportColumns,
		WriteRows: func(writeRow spreadsheet.RowWriter) error {
			for _, row := range rows {
				if err := writeRow(export.buildCells(row)...); err != nil {
					return err
				}
			}
			return nil
		},
	})
	return api.ExportHrNotices200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body: &output, ContentLength: int64(output.Len()),
	}, err
}

func (e noticeExport) buildCells(row db.ListNoticesForExportRow) []any {
	notice, kind := row.HrNotice, api.HrNoticeKind(row.HrNotice.Kind)
	var endDate, dayCount, paidOn any
	if kind == api.HrNoticeKindAbsence {
		lastDay := optional.GetOr(notice.EndDate, notice.Date)
		endDate, dayCount = lastDay, e.countDaysInMonth(notice.Date, lastDay)
	}
	amounts := map[commonapi.Currency]any{}
	if notice.Amount != nil {
		amounts[commonapi.Currency(notice.Currency)] = *notice.Amount
	}
	if notice.PaidOn != nil {
		paidOn = *notice.PaidOn
	}
	return []any{
		row.LegalName, row.EmployeeName, fiscal.FormatTaxID(row.DocNumber), kindLabels[kind].Translate(e.language),
		notice.Date, endDate, dayCount, amounts[commonapi.CurrencyARS], amounts[commonapi.CurrencyUSD],
		optional.GetOr(row.RegisterName, ""), paidOn, notice.Text,
	}
}

// countDaysInMonth returns how many of the days from start to end, both included, fall in the exported month.
func (e noticeExport) countDaysInMonth(start, end calendar.Date) int {
	daysBefore, daysAfter := max(0, e.firstDay.CountDaysSince(start)), max(0, end.CountDaysSince(e.lastDay))
	return end.CountDaysSince(start) + 1 - daysBefore - daysAfter
}
