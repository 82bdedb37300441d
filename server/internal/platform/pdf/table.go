package pdf

// maxCellLineCount keeps the tallest row within one page.
const maxCellLineCount = 40

// Table is a list whose header repeats on each page. One with no rows is left out.
type Table struct {
	Title   string
	Columns []Column
	Rows    [][]string
}

// Column describes one column of a Table.
type Column struct {
	Header string
	// Weight is the column's share of the page width, relative to the other columns.
	Weight    float64
	IsNumeric bool
}

func (r renderer) drawTable(table Table) {
	if len(table.Rows) == 0 {
		return
	}

	totalWeight := 0.0
	for _, column := range table.Columns {
		totalWeight += column.Weight
	}
	headers, widths := make([]string, len(table.Columns)), make([]float64, len(table.Columns))
	for index, column := range table.Columns {
		headers[index], widths[index] = column.Header, contentWidth*column.Weight/totalWeight
	}
	header := r.wrapRow(headers, widths, true)

	r.reserveHeight(5 * lineHeight)
	if table.Title != "" {
		r.drawText(margin, contentWidth, "B", 11, "L", table.Title)
	}
	r.drawRow(header, table.Columns, widths)
	for _, cells := range table.Rows {
		row := r.wrapRow(cells, widths, false)
		if r.reserveHeight(row.height) {
			r.drawRow(header, table.Columns, widths)
		}
		r.drawRow(row, table.Columns, widths)
	}
	r.Ln(lineHeight)
}

type wrappedRow struct {
	cellLines [][]string
	height    float64
	isHeader  bool
}

func (r renderer) setRowFont(isHeader bool) {
	if isHeader {
		r.SetFont(fontFamily, "B", 9)
	} else {
		r.SetFont(fontFamily, "", 9)
	}
}

func (r renderer) wrapRow(cells []string, widths []float64, isHeader bool) wrappedRow {
	r.setRowFont(isHeader)
	row := wrappedRow{isHeader: isHeader}
	for index, text := range cells {
		lines := r.SplitText(sanitizeText(text), widths[index])
		if len(lines) > maxCellLineCount {
			lines = append(lines[:maxCellLineCount], "…")
		}
		row.cellLines = append(row.cellLines, lines)
		row.height = max(row.height, float64(len(lines))*lineHeight+2)
	}
	return row
}

func (r renderer) drawRow(row wrappedRow, columns []Column, widths []float64) {
	r.setRowFont(row.isHeader)
	x, y := margin, r.GetY()
	if row.isHeader {
		r.Rect(x, y, contentWidth, row.height, "F")
	}
	for index, lines := range row.cellLines {
		alignment := "L"
		if columns[index].IsNumeric {
			alignment = "R"
		}
		for lineIndex, line := range lines {
			r.SetXY(x, y+1+float64(lineIndex)*lineHeight)
			r.CellFormat(widths[index], lineHeight, line, "", 0, alignment, false, 0, "")
		}
		x += widths[index]
	}
	r.Line(margin, y+row.height, margin+contentWidth, y+row.height)
	r.SetY(y + row.height)
}
