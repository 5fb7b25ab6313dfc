package roadstats

import "slices"

const binCount = 5

// computeBinLimits returns the largest total of each bin but the last: the nearest-rank 20th, 40th,
// 60th and 80th percentiles of totals.
func computeBinLimits(totals []int) []int {
	if len(totals) == 0 {
		return nil
	}
	sorted := slices.Sorted(slices.Values(totals))
	limits := make([]int, binCount-1)
	for bin := range limits {
		limits[bin] = sorted[((bin+1)*len(sorted)-1)/binCount]
	}
	return limits
}

// findBin returns the first bin whose limit is at least total, so equal totals share a bin.
func findBin(limits []int, total int) int {
	bin, _ := slices.BinarySearch(limits, total)
	return bin
}
