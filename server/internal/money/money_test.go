package money

import (
	"encoding/json"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
)

func TestAmount_MarshalsWithTwoPlaces(t *testing.T) {
	actual, err := json.Marshal(NewAmount(decimal.RequireFromString("1234.5")))

	require.NoError(t, err)
	require.Equal(t, `"1234.50"`, string(actual))
}

func TestApplyPercent_RoundsHalfAwayFromZero(t *testing.T) {
	for base, expected := range map[string]string{"0.25": "0.03", "-0.25": "-0.03", "0.24": "0.02"} {
		actual := ApplyPercent(decimal.RequireFromString(base), decimal.NewFromInt(10))

		require.Equal(t, expected, actual.StringFixed(2), "base %s", base)
	}
}
