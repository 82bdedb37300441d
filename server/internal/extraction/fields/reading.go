package fields

import "hornero/internal/extraction/layout"

// Confidence levels. The review screen highlights a field below 0.9.
const (
	// confidenceConfirmed: the QR code states it, or two independent sources agree.
	confidenceConfirmed = 0.99
	// confidenceLabelled: it stands by a clear label in a text layer.
	confidenceLabelled = 0.95
	// confidenceUnconfirmed: it was recognized from pixels or derived, and nothing checks it.
	confidenceUnconfirmed = 0.75
	// confidenceDoubtful: it has no clear label, or the evidence conflicts.
	confidenceDoubtful = 0.4
)

// clearScore is the score from which a candidate counts as clearly labelled.
const clearScore = 3

// reading is a candidate value of a field. The zero reading means that none was found.
type reading[T any] struct {
	value T
	// score ranks the candidates of one field. A negative score rules a candidate out.
	score      float64
	confidence float64
	// span is zero for a value that is not printed.
	span     layout.Span
	isFromQR bool
}

func (r reading[T]) isFound() bool { return r.confidence > 0 }

func replaceValue[T, U any](source reading[T], value U) reading[U] {
	return reading[U]{value, source.score, source.confidence, source.span, source.isFromQR}
}

func isFromTextLayer(span layout.Span) bool {
	return span.Line != nil && !span.Line.Page.IsRecognized
}

// chooseBest returns the candidate with the highest score, preferring a text layer and then the first.
// It is doubtful when another value scores almost as high.
func chooseBest[T comparable](candidates []reading[T]) reading[T] {
	getRank := func(candidate reading[T]) float64 {
		if isFromTextLayer(candidate.span) {
			return candidate.score + 1
		}
		return candidate.score
	}

	var best reading[T]
	for _, candidate := range candidates {
		if candidate.score >= 0 && (!best.isFound() || getRank(candidate) > getRank(best)) {
			best = candidate
			best.confidence = confidenceDoubtful
		}
	}
	for _, other := range candidates {
		if other.value != best.value && getRank(other) > getRank(best)-0.5 {
			return best
		}
	}

	if best.score >= clearScore {
		best.confidence = getLabelledConfidence(best.span)
	}
	return best
}

func getLabelledConfidence(span layout.Span) float64 {
	if isFromTextLayer(span) {
		return confidenceLabelled
	}
	return confidenceUnconfirmed
}

// chooseConfirmed is chooseBest with the values that the QR code and the barcode state, each zero if absent.
// A stated value wins, but is doubtful when it is not printed and a text layer clearly prints another.
func chooseConfirmed[T comparable](candidates []reading[T], qrValue, barcodeValue T) reading[T] {
	var zero T
	best := chooseBest(candidates)
	stated := reading[T]{value: qrValue, confidence: confidenceConfirmed, isFromQR: true}
	if qrValue == zero {
		stated.value, stated.isFromQR = barcodeValue, false
	}
	if stated.value == zero {
		return best
	}

	for _, candidate := range append([]reading[T]{best}, candidates...) {
		if candidate.value == stated.value {
			stated.span = candidate.span
			return stated
		}
	}
	if best.confidence < confidenceLabelled {
		return stated
	}
	if !stated.isFromQR {
		// Some invoicing programs leave sample values in the barcode.
		return best
	}
	stated.confidence, stated.span = confidenceDoubtful, best.span
	return stated
}
