package fields

import (
	"maps"
	"strings"

	"hornero/api/commonapi"
	api "hornero/api/invoicesapi"
)

// Profile holds the values derived from one supplier's approved invoices. It is stored as JSON.
type Profile struct {
	// PrintedName is the name as it is read from the header. It identifies the supplier when the tax ID is unreadable.
	PrintedName string `json:"printed_name"`
	Letter      string `json:"letter"`
	VoucherCode int    `json:"voucher_code"`
	// Labels gives the meaning of the labels under which the supplier prints amounts.
	Labels map[string]LabelMeaning `json:"labels"`
}

// LabelMeaning says which field takes the amounts under a label.
type LabelMeaning struct {
	// Field is "withholdings", "untaxed" or "exempt".
	Field        string                    `json:"field"`
	Kind         commonapi.WithholdingKind `json:"kind,omitempty"`
	Jurisdiction *int                      `json:"jurisdiction,omitempty"`
}

// Trace is what UpdateProfile needs to know about an extraction. It is stored as JSON until the approval.
type Trace struct {
	PrintedName string `json:"printed_name"`
	// LabelsByAmount maps amounts such as "1234.50" to the label printed with them.
	LabelsByAmount map[string]string `json:"labels_by_amount"`
}

var rolesByField = map[string]amountRole{"withholdings": roleTax, "untaxed": roleUntaxed, "exempt": roleExempt}

// UpdateProfile returns profile with what the approval of a traced extraction shows.
func UpdateProfile(profile Profile, trace Trace, approved api.Invoice) Profile {
	labels := map[string]LabelMeaning{}
	maps.Copy(labels, profile.Labels)
	learnLabel := func(amount string, meaning LabelMeaning) {
		if text, isPrinted := trace.LabelsByAmount[amount]; isPrinted {
			labels[text] = meaning
		}
	}
	learnLabel(approved.Untaxed.String(), LabelMeaning{Field: "untaxed"})
	learnLabel(approved.Exempt.String(), LabelMeaning{Field: "exempt"})
	for _, line := range approved.Withholdings {
		learnLabel(line.Amount.String(), LabelMeaning{Field: "withholdings", Kind: line.Kind, Jurisdiction: line.Jurisdiction})
	}

	if trace.PrintedName != "" {
		profile.PrintedName = trace.PrintedName
	}
	profile.Letter, profile.VoucherCode, profile.Labels = string(approved.Type), approved.VoucherCode, labels
	return profile
}

// applyProfile gives each amount the meaning that a reviewer gave its label.
func applyProfile(amounts []printedAmount, profile Profile) {
	for index, amount := range amounts {
		if meaning, isLearned := profile.Labels[string(amount.label)]; isLearned {
			amounts[index].role = rolesByField[meaning.Field]
			amounts[index].kind, amounts[index].jurisdiction = meaning.Kind, meaning.Jurisdiction
		}
	}
}

// traceLabels keeps the labels of the last amounts that could be additions.
func traceLabels(amounts []printedAmount) map[string]string {
	const maxAmountCount = 40
	labels := map[string]string{}
	for _, amount := range amounts[max(0, len(amounts)-maxAmountCount):] {
		key := convertCents(amount.value).String()
		_, isTraced := labels[key]
		isCandidate := isAddition(amount) || amount.role == roleUnknown
		// The label of a detail row says more than that of the sum that repeats it.
		if isCandidate && strings.TrimSpace(string(amount.label)) != "" && (!isTraced || amount.role != roleTaxSum) {
			labels[key] = string(amount.label)
		}
	}
	return labels
}
