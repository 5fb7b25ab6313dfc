package roadstats

import (
	"github.com/paulmach/orb"

	"veldmark/server/internal/geo"
)

const (
	segmentLengthM = 1000
	// minRemainderM is the shortest end of a line that becomes a segment of its own. A shorter one
	// would be too small to tap, so it extends the previous segment.
	minRemainderM = 100
)

// cutLine cuts line, which has at least 2 points, into consecutive segments of segmentLengthM and
// a remainder.
func cutLine(line orb.LineString) []orb.LineString {
	lastCutM := geo.LengthM(line) - minRemainderM
	nextCutM, edgeStartM := float64(segmentLengthM), 0.0
	var segments []orb.LineString
	segment := orb.LineString{line[0]}
	for index := 1; index < len(line); index++ {
		start, end := line[index-1], line[index]
		edgeLengthM := geo.DistanceM(start, end)
		for nextCutM < edgeStartM+edgeLengthM && nextCutM <= lastCutM {
			cut := interpolatePoint(start, end, (nextCutM-edgeStartM)/edgeLengthM)
			segments = append(segments, append(segment, cut))
			segment = orb.LineString{cut}
			nextCutM += segmentLengthM
		}
		segment = append(segment, end)
		edgeStartM += edgeLengthM
	}
	return append(segments, segment)
}

func interpolatePoint(start, end orb.Point, fraction float64) orb.Point {
	return orb.Point{
		start.Lon() + (end.Lon()-start.Lon())*fraction,
		start.Lat() + (end.Lat()-start.Lat())*fraction,
	}
}
