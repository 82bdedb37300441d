package spreadsheet

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"
)

var (
	// builtInPercentFormats are the ids of Excel's "0%" and "0.00%".
	builtInPercentFormats = []int{9, 10}
	// formatLiteralPattern matches the quoted and escaped text of a number format, in which "%" does not multiply.
	formatLiteralPattern = regexp.MustCompile(`"[^"]*"|\\.`)
)

// scalePercentCells gives the cells of each TypePercent column the value that they show: one that shows 10% holds 0.1.
func scalePercentCells(workbook *excelize.File, sheet string, table *Table) error {
	for column, index := range table.indexes {
		if column.Type != TypePercent {
			continue
		}
		for _, row := range table.Rows {
			value := row.getCellAt(index)
			if !value.isNumber {
				continue
			}
			isPercent, err := hasPercentFormat(workbook, sheet, formatColumnLetter(index)+strconv.Itoa(row.Number))
			if err != nil {
				return err
			}
			if isPercent {
				row.cells[index].text = decimal.RequireFromString(value.text).Shift(2).String()
			}
		}
	}
	return nil
}

func hasPercentFormat(workbook *excelize.File, sheet, cellName string) (bool, error) {
	styleID, err := workbook.GetCellStyle(sheet, cellName)
	if err != nil || styleID == 0 {
		return false, err
	}
	style, err := workbook.GetStyle(styleID)
	if err != nil {
		return false, err
	}
	if style.CustomNumFmt != nil {
		return strings.Contains(formatLiteralPattern.ReplaceAllString(*style.CustomNumFmt, ""), "%"), nil
	}
	return slices.Contains(builtInPercentFormats, style.NumFmt), nil
}
