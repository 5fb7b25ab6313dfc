package geo

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
)

// JoinLines joins lines that share an endpoint and returns the results, longest first. At a
// junction, a line takes the straightest continuation. Lines of zero length are dropped, and the
// input is not modified.
func JoinLines(lines []orb.LineString) []orb.LineString {
	joiner := newLineJoiner(lines)
	var joined []orb.LineString
	for index, line := range joiner.lines {
		if joiner.isUsed[index] {
			continue
		}
		joiner.isUsed[index] = true
		for range 2 { // once for each end
			line = joiner.extendLine(line)
			line.Reverse()
		}
		joined = append(joined, line)
	}
	sortLongestFirst(joined)
	return joined
}

type lineJoiner struct {
	lines             []orb.LineString
	isUsed            []bool
	indexesByEndpoint map[orb.Point][]int
}

func newLineJoiner(lines []orb.LineString) *lineJoiner {
	joiner := &lineJoiner{indexesByEndpoint: map[orb.Point][]int{}}
	for _, line := range lines {
		if compacted := slices.Compact(line.Clone()); len(compacted) > 1 {
			joiner.lines = append(joiner.lines, compacted)
		}
	}
	sortLongestFirst(joiner.lines)
	joiner.isUsed = make([]bool, len(joiner.lines))
	for index, line := range joiner.lines {
		for _, endpoint := range []orb.Point{line[0], line[len(line)-1]} {
			joiner.indexesByEndpoint[endpoint] = append(joiner.indexesByEndpoint[endpoint], index)
		}
	}
	return joiner
}

// extendLine appends unused lines to the end of line until none connects.
func (j *lineJoiner) extendLine(line orb.LineString) orb.LineString {
	for {
		end := line[len(line)-1]
		bearing := orbgeo.Bearing(line[len(line)-2], end)
		nextIndex, smallestTurn := -1, math.Inf(1)
		for _, index := range j.indexesByEndpoint[end] {
			if j.isUsed[index] {
				continue
			}
			candidate := j.lines[index]
			if candidate[0] != end {
				candidate.Reverse()
			}
			turn := math.Abs(math.Remainder(orbgeo.Bearing(end, candidate[1])-bearing, 360))
			if turn < smallestTurn {
				nextIndex, smallestTurn = index, turn
			}
		}
		if nextIndex < 0 {
			return line
		}
		j.isUsed[nextIndex] = true
		line = append(line, j.lines[nextIndex][1:]...)
	}
}

func sortLongestFirst(lines []orb.LineString) {
	slices.SortStableFunc(lines, func(a, b orb.LineString) int {
		return cmp.Compare(LengthM(b), LengthM(a))
	})
}
