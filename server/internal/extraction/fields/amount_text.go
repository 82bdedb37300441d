package fields

import (
	"regexp"
	"strings"

	"hornero/internal/extraction/layout"
	"hornero/internal/fiscal"
)

// cents is an amount in hundredths of its currency.
type cents int64

const maxAmountDigits = 14

var (
	// Recognition can put a space after a separator.
	numberTokenPattern = regexp.MustCompile(`\d+(?:[.,] ?\d{2,}|[.,]\d)*`)
	// Either separator can play either role, even both at once ("2.460.00"). Decimals are one or two digits.
	amountPattern = regexp.MustCompile(`^(\d{1,3}(?:[.,]\d{3})+|\d+)(?:[.,](\d{1,2}))?$`)
)

// parseAmount parses a printed number. hasDecimals is false for a whole number, which may be a quantity or a code.
func parseAmount(text string) (value cents, hasDecimals, ok bool) {
	match := amountPattern.FindStringSubmatch(strings.ReplaceAll(text, " ", ""))
	if match == nil {
		return 0, false, false
	}
	digits := fiscal.KeepDigits(match[1]) + (match[2] + "00")[:2]
	if len(digits) > maxAmountDigits {
		return 0, false, false
	}
	return cents(parseInteger(digits)), match[2] != "", true
}

var numberWords = map[string]int64{
	"y": 0, "cero": 0, "un": 1, "uno": 1, "dos": 2, "tres": 3, "cuatro": 4, "cinco": 5, "seis": 6, "siete": 7, "ocho": 8,
	"nueve": 9, "diez": 10, "dieci": 10, "once": 11, "doce": 12, "trece": 13, "catorce": 14, "quince": 15, "veinte": 20,
	"veinti": 20, "treinta": 30, "cuarenta": 40, "cincuenta": 50, "sesenta": 60, "setenta": 70, "ochenta": 80,
	"noventa": 90, "cien": 100, "ciento": 100, "doscientos": 200, "trescientos": 300, "cuatrocientos": 400,
	"quinientos": 500, "seiscientos": 600, "setecientos": 700, "ochocientos": 800, "novecientos": 900,
	"mil": 1000, "millon": 1_000_000, "millones": 1_000_000,
}

var (
	// Spaces are removed first, because recognition drops many of them.
	spelledAmountPattern = regexp.MustCompile(`^(.*?)(?:pesos)?con(?:(\d\d)/|([a-z]+))`)
	nonWordPattern       = regexp.MustCompile(`[^a-z\d/]+`)
)

// parseNumberWords reads the Spanish number at the start of text, which has no spaces, and returns its length.
func parseNumberWords(text string) (value int64, length int) {
	const maxWordLength, maxValue = 13, 999_999_999_999
	var millions, thousands, units int64
	for {
		wordLength := min(maxWordLength, len(text)-length)
		for ; wordLength > 0; wordLength-- {
			if _, isWord := numberWords[text[length:length+wordLength]]; isWord {
				break
			}
		}
		if wordLength == 0 || thousands+units > 999_999 {
			return min(millions+thousands+units, maxValue), length
		}

		switch word := numberWords[text[length:length+wordLength]]; word {
		case 1_000_000:
			millions, thousands, units = (thousands+units)*word, 0, 0
		case 1000:
			thousands, units = max(units, 1)*word, 0
		default:
			units += word
		}
		length += wordLength
	}
}

// parseSpelledAmount reads a total such as "Son pesos mil doscientos con 50/100". It returns 0 without one.
func parseSpelledAmount(text string) cents {
	match := spelledAmountPattern.FindStringSubmatch(nonWordPattern.ReplaceAllString(text, ""))
	if match == nil {
		return 0
	}
	fraction, fractionLength := parseNumberWords(match[3])
	if match[2] != "" {
		fraction = int64(parseInteger(match[2]))
	} else if fractionLength == 0 || fraction > 99 {
		return 0
	}

	for start := range len(match[1]) {
		if whole, length := parseNumberWords(match[1][start:]); whole > 0 && start+length == len(match[1]) {
			return cents(whole*100 + fraction)
		}
	}
	return 0
}

// findSpelledTotal returns the total in words, which may continue in the cell below, or 0.
func findSpelledTotal(pages []*layout.Page) cents {
	var total cents
	for _, cell := range findCells(pages, "son", "pesos", "ciento", "mil") {
		text := cell.GetText()
		if below, ok := cell.FindCellBelow(); ok && parseSpelledAmount(text) == 0 {
			text += below.GetText()
		}
		// The end of a wrapped amount parses on its own too, as a smaller number.
		total = max(total, parseSpelledAmount(text))
	}
	return total
}
