package roadstats

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestDistinctTotalsFillBinsEqually(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		totals := rapid.SliceOfDistinct(rapid.IntRange(0, 10_000), rapid.ID).Draw(t, "totals")

		limits := computeBinLimits(totals)

		binSizes := make([]int, binCount)
		for _, total := range totals {
			binSizes[findBin(limits, total)]++
		}
		require.LessOrEqual(t, slices.Max(binSizes)-slices.Min(binSizes), 1)
	})
}

func TestEqualTotalsShareBinOfTheirLowestRank(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		totals := rapid.SliceOf(rapid.IntRange(0, 8)).Draw(t, "totals")

		limits := computeBinLimits(totals)

		sorted := slices.Sorted(slices.Values(totals))
		for _, total := range totals {
			require.Equal(t, slices.Index(sorted, total)*binCount/len(totals), findBin(limits, total))
		}
	})
}
