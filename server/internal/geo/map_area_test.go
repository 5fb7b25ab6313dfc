package geo_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/geo"
)

// concaveBoundary has a notch in its eastern side.
var concaveBoundary = orb.Polygon{{{30, -26}, {33, -26}, {31, -24}, {33, -22}, {30, -22}, {30, -26}}}

func TestMapAreaEnds20KmOutsideBoundary(t *testing.T) {
	area := geo.NewMapArea(concaveBoundary)

	assert.True(t, area.Contains(orb.Point{31, -26.17}), "19 km south")
	assert.False(t, area.Contains(orb.Point{31, -26.19}), "21 km south")
	assert.False(t, area.Contains(orb.Point{29.83, -26.17}), "25 km from a corner")
	assert.False(t, area.Contains(orb.Point{32, -24}), "in the notch")
}

func TestMapAreaAgreesWithPolygonContains(t *testing.T) {
	area := geo.NewMapArea(concaveBoundary)
	edges := geo.NewLineIndex([]orb.LineString{orb.LineString(concaveBoundary[0])})

	// The grid includes the latitude of every vertex.
	for lat := -27.0; lat <= -21; lat += 0.125 {
		for lon := 29.0; lon <= 34; lon += 0.125 {
			point := orb.Point{lon, lat}
			_, isInMargin := edges.FindNearest(point, geo.MapMarginM)
			require.Equal(t, isInMargin || planar.PolygonContains(concaveBoundary, point), area.Contains(point), "%v", point)
		}
	}
}
