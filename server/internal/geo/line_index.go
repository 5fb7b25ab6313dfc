package geo

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/tidwall/rtree"
)

// LineIndex is a spatial index over the edges of lines. It is safe for concurrent queries.
type LineIndex struct {
	edges rtree.RTreeG[edge]
}

// LineMatch is the result of FindNearest.
type LineMatch struct {
	// Index refers to the lines passed to NewLineIndex.
	Index     int
	DistanceM float64
}

type edge struct {
	lineIndex  int
	start, end orb.Point
}

// NewLineIndex indexes lines.
func NewLineIndex(lines []orb.LineString) *LineIndex {
	index := &LineIndex{}
	for lineIndex, line := range lines {
		for pointIndex := 1; pointIndex < len(line); pointIndex++ {
			start, end := line[pointIndex-1], line[pointIndex]
			bound := start.Bound().Extend(end)
			index.edges.Insert(bound.Min, bound.Max, edge{lineIndex, start, end})
		}
	}
	return index
}

// FindNearest returns the line nearest to point, or false if no line is within radiusM. Of equally
// near lines, it returns the one with the lowest index.
func (i *LineIndex) FindNearest(point orb.Point, radiusM float64) (LineMatch, bool) {
	projection := newLocalProjection(point)
	searchBound := projection.boundCircle(radiusM)

	nearest := LineMatch{DistanceM: math.Inf(1)}
	i.edges.Search(searchBound.Min, searchBound.Max, func(_, _ [2]float64, candidate edge) bool {
		distanceM := projection.distanceToEdgeM(candidate.start, candidate.end)
		if distanceM < nearest.DistanceM ||
			distanceM == nearest.DistanceM && candidate.lineIndex < nearest.Index {
			nearest = LineMatch{Index: candidate.lineIndex, DistanceM: distanceM}
		}
		return true
	})
	if nearest.DistanceM > radiusM {
		return LineMatch{}, false
	}
	return nearest, true
}

// hasLineWithin reports whether a line is within radiusM of point. It stops at the first such edge.
func (i *LineIndex) hasLineWithin(point orb.Point, radiusM float64) bool {
	projection := newLocalProjection(point)
	searchBound := projection.boundCircle(radiusM)

	isFound := false
	i.edges.Search(searchBound.Min, searchBound.Max, func(_, _ [2]float64, candidate edge) bool {
		isFound = projection.distanceToEdgeM(candidate.start, candidate.end) <= radiusM
		return !isFound
	})
	return isFound
}
