package fields

import (
	"cmp"
	"slices"
	"strconv"
)

// buildUnbalancedSolution reports what the labels say when nothing adds up, for the reviewer to correct.
func buildUnbalancedSolution(amounts []printedAmount, index baseIndex, totals []reading[cents]) solution {
	result := solution{base: chooseLabelledBase(amounts, index)}
	if len(totals) > 0 && totals[0].score >= clearScore {
		result.total = totals[0]
	}
	result.score = result.total.score + result.base.score/4

	for _, amount := range sortByValue(indexByValue(amounts, roleTax)) {
		if amount.kind != "" && amount.value < result.base.net.value {
			result.additions = append(result.additions, amount)
		}
	}
	if !result.base.net.isPrinted() && len(result.base.vatLines) == 0 {
		// No pair of amounts looks like a net and its VAT.
		result.base.net = printedAmount{value: result.total.value, span: result.total.span}
	}
	return repairMisreadDigit(result)
}

// chooseLabelledBase returns the best printed base, or else the largest net with the VAT lines that state a rate.
func chooseLabelledBase(amounts []printedAmount, index baseIndex) (best taxBase) {
	for _, bases := range index.printedBases {
		for _, base := range bases {
			if cmp.Or(cmp.Compare(base.score, best.score), cmp.Compare(base.getGross(), best.getGross())) > 0 {
				best = base
			}
		}
	}
	if best.score > 6 {
		return best
	}

	best = taxBase{}
	for _, net := range sortByValue(index.nets) {
		if net.role == roleNet && !best.net.isPrinted() {
			best.net = net
		}
	}
	for _, amount := range sortByValue(indexByValue(amounts, roleVAT)) {
		isListed := slices.ContainsFunc(best.vatLines, func(line vatLine) bool { return line.rate == amount.vatRate })
		if amount.vatRate != 0 && !isListed {
			best.vatLines = append(best.vatLines, vatLine{amount.vatRate, amount})
		}
	}
	return best
}

// repairMisreadDigit balances s by changing one digit of its total or of one addition. It does so only when
// the VAT proves the net, and exactly one such change leaves every addition a round percentage of it.
func repairMisreadDigit(s solution) solution {
	difference := s.total.value - s.sumParts()
	if !s.total.isFound() || len(s.base.vatLines) == 0 || !matchesNet(s.base.net.value, s.base.vatLines) {
		return s
	}

	var repairs []solution
	if s.total.confidence == confidenceUnconfirmed && differsInOneDigit(s.total.value, s.sumParts()) {
		repaired := s
		repaired.total.value = s.sumParts()
		repairs = append(repairs, repaired)
	}
	for index, addition := range s.additions {
		if !isFromTextLayer(addition.span) && differsInOneDigit(addition.value, addition.value+difference) {
			repaired := s
			repaired.additions = slices.Clone(s.additions)
			repaired.additions[index].value += difference
			repairs = append(repairs, repaired)
		}
	}

	repairs = slices.DeleteFunc(repairs, func(repaired solution) bool {
		return slices.ContainsFunc(repaired.additions, func(addition printedAmount) bool {
			return !isRoundPercentage(addition.value, s.base.net.value)
		})
	})
	if len(repairs) != 1 {
		return s
	}
	repairs[0].isBalanced, repairs[0].isRepaired, repairs[0].score = true, true, s.score+3
	return repairs[0]
}

func differsInOneDigit(a, b cents) bool {
	textA, textB := strconv.FormatInt(int64(a), 10), strconv.FormatInt(int64(b), 10)
	return b > 0 && max(measureSubstringDistance(textA, textB), measureSubstringDistance(textB, textA)) == 1
}

// isRoundPercentage reports whether amount is a multiple of 0.05% of net, as perception rates are.
func isRoundPercentage(amount, net cents) bool {
	const stepsPerUnit = 2000
	stepCount := (amount*stepsPerUnit + net/2) / net
	return getDistance(amount, net*stepCount/stepsPerUnit) <= 1
}
