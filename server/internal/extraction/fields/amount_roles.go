package fields

import (
	"regexp"
	"strings"

	"hornero/api/commonapi"
	"hornero/internal/extraction/layout"
)

// amountRole is what an amount's label says it is.
type amountRole int

const (
	roleUnknown amountRole = iota
	roleUnrelated
	roleTotal
	roleNet
	roleVAT
	roleUntaxed
	roleExempt
	roleTax
	// roleTaxSum is the sum of taxes that may also be printed one by one.
	roleTaxSum
)

// printedAmount is a number on the page. An amount derived by arithmetic has a zero span.
type printedAmount struct {
	value cents
	role  amountRole
	// kind is set for roleTax when the label names the tax.
	kind         commonapi.WithholdingKind
	jurisdiction *int
	// vatRate is set for roleVAT when the label states it, in tenths of a percent.
	vatRate int64
	label   label
	span    layout.Span
}

func (a printedAmount) isPrinted() bool { return a.span.Line != nil }

var (
	previousAmountPattern = regexp.MustCompile(`\d[.,]\d\d(?:\s|$)`)
	nonAmountPrefix       = regexp.MustCompile(`\d[/-]$`)
	nonAmountSuffix       = regexp.MustCompile(`^(?: ?%|[/-]\d)`)
)

// provinceKeywords lists the gross-income jurisdictions in the order of their codes, from 901.
var provinceKeywords = [][]string{
	{"caba", "agip", "capital", "capfed", "cap ", "cf ", "ciudad", "cdad"},
	{"bsas", "bs ", "arba", "pba", "ba ", "buenosaires"},
	{"catamarca"}, {"cordoba", "cba "}, {"corrientes"}, {"chaco"}, {"chubut"}, {"entrerios"}, {"formosa"}, {"jujuy"},
	{"lapampa"}, {"larioja"}, {"mendoza", "mza "}, {"misiones"}, {"neuquen"}, {"rionegro"}, {"salta"}, {"sanjuan"},
	{"sanluis"}, {"santacruz"}, {"santafe", "stafe"}, {"santiago"}, {"tierradelfuego"}, {"tucuman"},
}

// findJurisdiction returns the code of the province that text names, or nil.
func findJurisdiction(text label) *int {
	for index, keywords := range provinceKeywords {
		if text.hasAny(keywords...) {
			return new(901 + index)
		}
	}
	return nil
}

// listAmounts returns the positive amounts of pages with the roles that their labels give them.
func listAmounts(pages []*layout.Page) []printedAmount {
	var amounts []printedAmount
	for _, match := range layout.FindMatches(pages, numberTokenPattern) {
		value, hasDecimals, ok := parseAmount(match.GetText())
		if !ok || value == 0 || nonAmountPrefix.MatchString(match.GetPrefix()) || nonAmountSuffix.MatchString(match.GetSuffix()) {
			continue
		}
		hasCurrencySign := strings.HasSuffix(strings.TrimSpace(match.GetPrefix()), "$")
		if !hasDecimals && !hasCurrencySign && match.GetSuffix() != "" {
			continue
		}

		amount := labelAmount(match.Span)
		amount.value = value
		if hasDecimals || hasCurrencySign || amount.role == roleTotal || amount.role == roleNet || amount.role == roleVAT {
			amounts = append(amounts, amount)
		}
	}
	return amounts
}

// labelAmount looks for a label to the left of span, then above it, then below it.
func labelAmount(span layout.Span) printedAmount {
	leftText := getLeftText(span, previousAmountPattern)
	texts := []string{leftText}
	for _, findCell := range []func() (layout.Span, bool){span.FindCellAbove, span.FindCellBelow} {
		if cell, ok := findCell(); ok {
			texts = append(texts, cell.GetText())
		}
	}
	if followsAnotherAmount(span) {
		// The label on the left belongs to that other amount, unless this column has none.
		texts = append(texts[1:], leftText)
	}

	for _, text := range texts {
		if role, kind := classifyAmount(text); role != roleUnknown {
			amount := printedAmount{role: role, kind: kind, label: newLabel(text), span: span}
			if kind == commonapi.WithholdingKindGrossIncome {
				amount.jurisdiction = findJurisdiction(amount.label)
			}
			if role == roleVAT {
				amount.vatRate = findVATRate(text)
			}
			return amount
		}
	}
	return printedAmount{label: newLabel(leftText), span: span}
}

var vatRatePattern = regexp.MustCompile(`(?:^|[^\d.,])(21|27|10[.,]5)(?:[.,]?0+)?(?:[^\d.,]|8?$)`)

// findVATRate returns the common VAT rate that a label states, or 0. Recognition often reads "%" as "8".
func findVATRate(text string) int64 {
	match := vatRatePattern.FindStringSubmatch(text)
	if match == nil {
		return 0
	}
	rate, _, _ := parseAmount(match[1])
	return int64(rate / 10)
}

var trailingAmountPattern = regexp.MustCompile(`(?:\d{3}|[.,]\d{3}|\b0)[.,]\d\d[\s$]+$`)

func followsAnotherAmount(span layout.Span) bool {
	return trailingAmountPattern.MatchString(span.GetPrefix())
}

// The resolutions under which VAT is perceived.
var vatPerceptionPattern = regexp.MustCompile(`(?:^|\D)(?:3337|2408|2126|5329)(?:\D|$)`)

func classifyAmount(text string) (amountRole, commonapi.WithholdingKind) {
	words := newLabel(text)
	if kind := classifyTax(words, text); kind != "" {
		return roleTax, kind
	}

	switch {
	case words.hasAny("contenido", "indirectos", "saldo", "anterior", "deuda", "descuento", "bonif", "dto", "vuelto",
		"recargo", "supago", "cantidad", "bultos", "kilos"):
		return roleUnrelated, ""
	case words.hasAny("nograv", "noalcanzado"):
		return roleUntaxed, ""
	case words.hasAny("exen"):
		return roleExempt, ""
	case words.hasAny("otrostributos", "otrosimp", "totalper", "totalimpuestos"):
		return roleTaxSum, ""
	case words.hasAny("subtot", "sbtotal", "neto", "gravado", "imponible", "suma "):
		return roleNet, ""
	case words.hasAny("iva", "valoragregado", "tasagral", "alicuota") && !words.hasAny("coniva", "incluido"):
		return roleVAT, ""
	case words.hasAny("perc", "percepcion", "impuesto", "tributo", "tasa", "contribucion"):
		return roleTax, ""
	case words.hasAny("total", "apagar"):
		return roleTotal, ""
	case findVATRate(text) != 0 && len(words) > len("  ") && len(words) <= len(" iva "):
		// A misread "IVA" is still known by its rate.
		return roleVAT, ""
	default:
		return roleUnknown, ""
	}
}

// classifyTax returns the kind of perception or other tax that a label names, or "".
func classifyTax(words label, text string) commonapi.WithholdingKind {
	isPerception := words.hasAny("per ", "perc", "percep", "ret ", "retencion")
	switch {
	case words.hasAny("iibb", "ii b", "ib ", "ibb", "brutos", "ingbr", "agip", "arba", "sircreb"):
		return commonapi.WithholdingKindGrossIncome
	case words.hasAny("interno", "impint", "itc ", "icl ", "idc ", "combustibles"):
		return commonapi.WithholdingKindExcise
	case words.hasAny("munic", "tish", "higiene"):
		return commonapi.WithholdingKindMunicipal
	case words.hasAny("ganancias", "gcias"):
		return commonapi.WithholdingKindIncomeTax
	case isPerception && words.hasAny("iva", "percepiva", "cioniva"),
		(isPerception || words.hasAny("rg ", "res")) && vatPerceptionPattern.MatchString(text):
		return commonapi.WithholdingKindVAT
	case isPerception && findJurisdiction(words) != nil:
		return commonapi.WithholdingKindGrossIncome
	default:
		return ""
	}
}

// findColumnTax returns the tax that a heading anywhere above span names, for the total of a table column.
func findColumnTax(span layout.Span) commonapi.WithholdingKind {
	box := span.GetBox()
	for _, line := range span.Line.Page.Lines[:span.Line.Index] {
		cells := line.ListCells()
		for _, cell := range cells {
			cellBox := cell.GetBox()
			kind := classifyTax(newLabel(cell.GetText()), cell.GetText())
			if kind != "" && len(cells) >= 5 && cellBox.Left < box.Right && box.Left < cellBox.Right {
				return kind
			}
		}
	}
	return ""
}
