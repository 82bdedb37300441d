// Package pdf lays out the documents that the firm prints or shares. Their text is Spanish.
package pdf

import (
	"bytes"
	_ "embed"
	"fmt"
	"strings"
	"unicode"

	"codeberg.org/go-pdf/fpdf"

	"hornero/internal/fiscal"
)

var (
	//go:embed fonts/Roboto-Regular.ttf
	regularFont []byte
	//go:embed fonts/Roboto-Bold.ttf
	boldFont []byte
)

// Lengths are millimetres on A4.
const (
	margin       = 15.0
	contentWidth = 210 - 2*margin
	contentEnd   = 297 - 20.0
	lineHeight   = 5.0
	fontFamily   = "Roboto"
	bodySize     = 9.5
)

// Document is a letterhead followed by facts, tables, totals, notes and a signature, each optional.
type Document struct {
	Issuer Issuer
	Title  string
	// Subtitle is the document's number or period.
	Subtitle  string
	Facts     []Fact
	Tables    []Table
	Totals    []Fact
	Notes     []string
	Signature *Signature
	// OmitsPageNumbers is for a document that is appended to another file, where its first page is not page 1.
	OmitsPageNumbers bool
}

// Issuer is the company on the letterhead.
type Issuer struct {
	LegalName, TaxID, Address string
}

// Fact is a labelled value. One with an empty Value is left out.
type Fact struct {
	Label, Value string
}

// Signature is a line to sign on, under Image when that holds a PNG file.
type Signature struct {
	Label string
	Image []byte
}

type renderer struct {
	*fpdf.Fpdf
}

// Render returns document as a PDF file.
func Render(document Document) ([]byte, error) {
	r := renderer{fpdf.New("P", "mm", "A4", "")}
	r.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(regularFont))
	r.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(boldFont))
	r.SetTitle(sanitizeText(document.Title+" "+document.Subtitle), true)
	r.SetMargins(margin, margin, margin)
	r.SetAutoPageBreak(true, 297-contentEnd)
	r.SetDrawColor(196, 212, 255)
	r.SetFillColor(230, 236, 253)
	r.SetFooterFunc(func() { r.drawFooter(document) })

	r.AddPage()
	r.drawLetterhead(document)
	r.drawFacts(document.Facts)
	for _, table := range document.Tables {
		r.drawTable(table)
	}
	r.drawTotals(document.Totals)
	for _, note := range document.Notes {
		r.drawText(margin, contentWidth, "", bodySize, "L", note)
	}
	if document.Signature != nil {
		r.drawSignature(*document.Signature)
	}

	var output bytes.Buffer
	if err := r.Output(&output); err != nil {
		return nil, fmt.Errorf("render PDF %q: %w", document.Title, err)
	}
	return output.Bytes(), nil
}

// sanitizeText replaces what fpdf cannot draw. It panics on a rune above U+FFFF, such as an emoji.
func sanitizeText(text string) string {
	return strings.Map(func(character rune) rune {
		if character > 0xFFFD || (unicode.IsControl(character) && character != '\n') {
			return ' '
		}
		return character
	}, text)
}

// drawText wraps text in a column that starts at x, and moves down past it.
func (r renderer) drawText(x, width float64, style string, size float64, alignment, text string) {
	r.SetFont(fontFamily, style, size)
	r.SetX(x)
	r.MultiCell(width, lineHeight*size/bodySize, sanitizeText(text), "", alignment, false)
}

// reserveHeight starts a new page unless height fits on this one, and reports whether it did.
func (r renderer) reserveHeight(height float64) bool {
	if r.GetY()+height <= contentEnd {
		return false
	}
	r.AddPage()
	return true
}

func (r renderer) drawLetterhead(document Document) {
	const halfWidth = contentWidth / 2
	r.SetTextColor(31, 58, 137)
	r.drawText(margin+halfWidth, halfWidth, "B", 15, "R", document.Title)
	r.SetTextColor(14, 23, 43)
	r.drawText(margin+halfWidth, halfWidth, "", 11, "R", document.Subtitle)
	titleEnd := r.GetY()

	issuer := document.Issuer
	r.SetY(margin)
	r.drawText(margin, halfWidth, "B", 12, "L", issuer.LegalName)
	r.drawText(margin, halfWidth, "", bodySize, "L", "CUIT "+fiscal.FormatTaxID(issuer.TaxID)+"\n"+issuer.Address)

	ruleY := max(titleEnd, r.GetY()) + 3
	r.Line(margin, ruleY, margin+contentWidth, ruleY)
	r.SetY(ruleY + 4)
}

func (r renderer) drawFacts(facts []Fact) {
	const labelWidth = 45
	for _, fact := range facts {
		if fact.Value != "" {
			r.SetFont(fontFamily, "B", bodySize)
			r.Cell(labelWidth, lineHeight, sanitizeText(fact.Label))
			r.drawText(margin+labelWidth, contentWidth-labelWidth, "", bodySize, "L", fact.Value)
		}
	}
	r.Ln(lineHeight)
}

// drawTotals sets the last total in bold.
func (r renderer) drawTotals(totals []Fact) {
	const valueWidth = 48
	r.reserveHeight(float64(len(totals)) * (lineHeight + 1))
	for index, total := range totals {
		r.SetFont(fontFamily, "", bodySize)
		if index == len(totals)-1 {
			r.SetFont(fontFamily, "B", 11)
		}
		if total.Value != "" {
			r.CellFormat(contentWidth-valueWidth, lineHeight+1, sanitizeText(total.Label), "", 0, "R", false, 0, "")
			r.CellFormat(valueWidth, lineHeight+1, sanitizeText(total.Value), "", 1, "R", false, 0, "")
		}
	}
	r.Ln(lineHeight)
}

func (r renderer) drawSignature(signature Signature) {
	const width, height = 75.0, 32.0
	r.reserveHeight(height + 2*lineHeight)
	x, y := margin+contentWidth-width, r.GetY()
	if signature.Image != nil {
		options := fpdf.ImageOptions{ImageType: "png"}
		if image := r.RegisterImageOptionsReader("signature", options, bytes.NewReader(signature.Image)); r.Ok() {
			scale := min(width/image.Width(), height/image.Height())
			r.ImageOptions("signature", x+(width-scale*image.Width())/2, y, scale*image.Width(), 0, false, options, 0, "")
		}
	}
	r.Line(x, y+height, x+width, y+height)
	r.SetY(y + height + 1)
	r.drawText(x, width, "", bodySize, "C", signature.Label)
}

func (r renderer) drawFooter(document Document) {
	text := "Hornero"
	if !document.OmitsPageNumbers {
		text += fmt.Sprintf(" · Página %d", r.PageNo())
	}
	r.SetY(-margin)
	r.SetFont(fontFamily, "", 8)
	r.CellFormat(contentWidth, lineHeight, text, "", 0, "C", false, 0, "")
}
