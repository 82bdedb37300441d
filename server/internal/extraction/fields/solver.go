package fields

import (
	"cmp"
	"slices"

	"hornero/api/commonapi"
)

// These bounds keep the search under a few milliseconds on a page full of numbers.
const (
	maxTotalCount      = 10
	maxLabelledCount   = 9
	maxUnlabelledCount = 24
)

// solution explains a total as a tax base plus additions: perceptions, other taxes, untaxed and exempt amounts.
type solution struct {
	total     reading[cents]
	base      taxBase
	additions []printedAmount
	score     float64
	// isBalanced is true when the parts add up to the total, give or take a few cents.
	isBalanced bool
	// isRepaired is true when a misread digit was changed to balance it.
	isRepaired bool
}

func (s solution) sumParts() cents {
	sum := s.base.getGross()
	for _, addition := range s.additions {
		sum += addition.value
	}
	return sum
}

// additionSet is a combination of additions.
type additionSet struct {
	amounts []printedAmount
	sum     cents
	score   float64
}

func (s additionSet) withAmount(amount printedAmount) additionSet {
	score := -1.5
	switch {
	case amount.role == roleTaxSum:
		score = 0.4
	case amount.role == roleTax && amount.kind == "":
		score = 0.7
	case isAddition(amount):
		score = 1
	}
	return additionSet{append(slices.Clip(s.amounts), amount), s.sum + amount.value, s.score + score}
}

func (s additionSet) isLabelled() bool {
	return !slices.ContainsFunc(s.amounts, func(amount printedAmount) bool { return amount.role == roleUnknown })
}

func isAddition(amount printedAmount) bool {
	return slices.Contains([]amountRole{roleTax, roleTaxSum, roleUntaxed, roleExempt}, amount.role)
}

// solveAmounts returns the best-labelled combination of printed amounts that adds up.
func (r *resolver) solveAmounts(letter string) solution {
	amounts := listAmounts(r.pages)
	applyProfile(amounts, r.profile)
	r.result.Trace.LabelsByAmount = traceLabels(amounts)
	index, totals, additionSets := buildBaseIndex(amounts, letter), r.listTotals(amounts), listAdditionSets(amounts)

	best := buildUnbalancedSolution(amounts, index, totals)
	for _, total := range totals {
		for _, additions := range additionSets {
			if additions.sum > total.value {
				continue
			}
			base := index.findPrintedBase(total.value - additions.sum)
			if additions.isLabelled() {
				base = chooseBetterBase(base, index.deriveBase(total.value-additions.sum))
			}
			score := total.score + base.score + additions.score
			if base.score > 0 && score > best.score && isPlausible(total.value, base, additions) {
				best = solution{total: total, base: base, additions: additions.amounts, score: score, isBalanced: true}
			}
		}
	}
	return best
}

// isPlausible rejects sums that hold by chance or by construction.
func isPlausible(total cents, base taxBase, additions additionSet) bool {
	// Among thousands of combinations of unlabelled amounts, some come within a peso of any total.
	if !additions.isLabelled() && (len(base.vatLines) == 0 || getDistance(base.getGross()+additions.sum, total) > 1) {
		return false
	}
	return !slices.ContainsFunc(additions.amounts, func(amount printedAmount) bool {
		switch {
		case amount.role == roleUntaxed || amount.role == roleExempt:
			return false
		case amount.kind == "" && len(base.vatLines) == 0 && !base.net.isPrinted():
			// With nothing to check the net, any amount could be taken from the total and called a tax.
			return true
		case amount.kind == "" || amount.kind == commonapi.WithholdingKindExcise:
			return amount.value > total*3/4
		default:
			return amount.value > total/5
		}
	})
}

// listTotals returns the candidates for the total, best first.
func (r *resolver) listTotals(amounts []printedAmount) []reading[cents] {
	qrTotal, spelledTotal := cents(r.qrCode.Total.Shift(2).IntPart()), findSpelledTotal(r.pages)
	byValue := indexByValue(amounts, roleTotal)
	for _, value := range []cents{qrTotal, spelledTotal} {
		if _, isPrinted := byValue[value]; !isPrinted && value > 0 {
			byValue[value] = printedAmount{value: value}
		}
	}

	var totals []reading[cents]
	for rank, amount := range sortByValue(byValue) {
		if amount.value != spelledTotal && amount.value != qrTotal && amount.value/100 == spelledTotal/100 &&
			!isFromTextLayer(amount.span) {
			continue // The words prove that its cents were misread or cropped.
		}
		// Among amounts that balance, the total is the largest: an item row balances too.
		total := reading[cents]{value: amount.value, span: amount.span, confidence: confidenceDoubtful}
		total.score = 2*scoreRole(amount, roleTotal) + 2/float64(1+rank)
		if amount.role == roleTotal {
			total.confidence = getLabelledConfidence(amount.span)
		}
		if amount.value == spelledTotal {
			total.score, total.confidence = total.score+5, confidenceUnconfirmed
			if amount.isPrinted() {
				total.confidence = confidenceConfirmed
			}
		}
		if amount.value == qrTotal {
			total.score, total.confidence, total.isFromQR = total.score+6, confidenceConfirmed, true
		}
		totals = append(totals, total)
	}
	slices.SortStableFunc(totals, func(a, b reading[cents]) int { return cmp.Compare(b.score, a.score) })
	return totals[:min(len(totals), maxTotalCount)]
}

// listAdditionSets returns every subset of the labelled additions, and each small one with one or two amounts
// under a label that names nothing known.
func listAdditionSets(amounts []printedAmount) []additionSet {
	var labelled, unlabelled []printedAmount
	for _, amount := range slices.Backward(amounts) {
		isListed := func(other printedAmount) bool { return other.value == amount.value && other.label == amount.label }
		if isAddition(amount) && len(labelled) < maxLabelledCount && !slices.ContainsFunc(labelled, isListed) {
			labelled = append(labelled, amount)
		}
		if amount.role == roleUnknown && len(unlabelled) < maxUnlabelledCount && !slices.ContainsFunc(unlabelled, isListed) {
			unlabelled = append(unlabelled, amount)
		}
	}

	sets := []additionSet{{}}
	for _, amount := range slices.Backward(labelled) {
		for _, set := range sets {
			sets = append(sets, set.withAmount(amount))
		}
	}
	labelledSetCount := len(sets)
	for _, amount := range unlabelled {
		for index, set := range sets {
			if len(set.amounts) <= 1 || (index < labelledSetCount && len(set.amounts) <= 3) {
				sets = append(sets, set.withAmount(amount))
			}
		}
	}
	return sets
}
