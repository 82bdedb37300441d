package fields

import (
	"cmp"
	"slices"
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

func isAddition(amount printedAmount) bool {
	return slices.Contains([]amountRole{roleTax, roleTaxSum, roleUntaxed, roleExempt}, amount.role)
}

// solveAmounts returns the best-labelled combination of printed amounts that adds up.
func (r *resolver) solveAmounts(letter string) solution {
	amounts := listAmounts(r.pages)
	index, totals, additionSets := buildBaseIndex(amounts, letter), r.listTotals(amounts), listAdditionSets(amounts)

	best := buildUnbalancedSolution(amounts, index, totals)
	for _, total := range totals {
		for _, additions := range additionSets {
			if additions.sum > total.value {
				continue
			}
			base, ok := index.findBase(total.value - additions.sum)
			if score := total.score + base.score + additions.score; ok && score > best.score && isPlausible(base, additions) {
				best = solution{total, base, additions.amounts, score, true}
			}
		}
	}
	return best
}

// isPlausible rejects sums that hold by construction: with no VAT to check the net, any amount could be taken
// from the total and called a tax.
func isPlausible(base taxBase, additions additionSet) bool {
	return !slices.ContainsFunc(additions.amounts, func(amount printedAmount) bool {
		isTax := amount.role != roleUntaxed && amount.role != roleExempt
		isUnchecked := len(base.vatLines) == 0 && (!isAddition(amount) || (!base.net.isPrinted() && isTax && amount.kind == ""))
		return isUnchecked || (isTax && amount.value > base.net.value+additions.sum-amount.value)
	})
}

// listTotals returns the candidates for the total, best first.
func (r *resolver) listTotals(amounts []printedAmount) []reading[cents] {
	qrTotal, spelledTotal := cents(r.code.Total.Shift(2).IntPart()), findSpelledTotal(r.pages)
	byValue := indexByValue(amounts, roleTotal)
	for _, value := range []cents{qrTotal, spelledTotal} {
		if _, isPrinted := byValue[value]; !isPrinted && value > 0 {
			byValue[value] = printedAmount{value: value}
		}
	}

	var totals []reading[cents]
	for rank, amount := range sortByValue(byValue) {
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

// buildUnbalancedSolution reports what the labels say when nothing adds up, for the reviewer to correct.
func buildUnbalancedSolution(amounts []printedAmount, index baseIndex, totals []reading[cents]) solution {
	var result solution
	if len(totals) > 0 && totals[0].score >= clearScore {
		result.total, result.score = totals[0], totals[0].score
	}

	for _, base := range index.printedBases {
		if cmp.Or(cmp.Compare(base.score, result.base.score), cmp.Compare(base.getGross(), result.base.getGross())) > 0 {
			result.base = base
		}
	}
	result.score += result.base.score / 3
	for _, net := range sortByValue(index.nets) {
		if net.role == roleNet && !result.base.net.isPrinted() {
			result.base.net = net
		}
	}

	for _, amount := range sortByValue(indexByValue(amounts, roleTax)) {
		if amount.kind != "" && amount.value < result.base.net.value {
			result.additions = append(result.additions, amount)
		}
	}
	return result
}
