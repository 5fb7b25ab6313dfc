package geo_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"veldmark/server/internal/geo"
)

var (
	skukuza = orb.Point{31.59199, -24.99651}
	satara  = orb.Point{31.78047, -24.39220}
)

// gridPoints generates points on a grid of about 2 km, so that generated lines often share endpoints.
var gridPoints = rapid.Custom(func(t *rapid.T) orb.Point {
	column, row := rapid.IntRange(0, 5).Draw(t, "column"), rapid.IntRange(0, 5).Draw(t, "row")
	return orb.Point{31.5 + 0.02*float64(column), -25 + 0.02*float64(row)}
})

func TestDistanceMUsesMeanEarthRadius(t *testing.T) {
	assert.InDelta(t, 69_800, geo.DistanceM(skukuza, satara), 50)
}

func TestPadBoundExtendsEverySideByMargin(t *testing.T) {
	padded := geo.PadBound(skukuza.Bound(), 20_000)

	assert.InDelta(t, 20_000, geo.DistanceM(skukuza, orb.Point{padded.Left(), skukuza.Lat()}), 1)
	assert.InDelta(t, 20_000, geo.DistanceM(skukuza, orb.Point{skukuza.Lon(), padded.Top()}), 1)
}

func TestFindNearestMeasuresToEdgesBetweenVertices(t *testing.T) {
	index := geo.NewLineIndex([]orb.LineString{{{31, -25.003}, {32, -25.003}}, {{31, -24.999}, {32, -24.999}}})

	match, found := index.FindNearest(orb.Point{31.5, -25}, 500)

	require.True(t, found)
	assert.Equal(t, 1, match.Index)
	assert.InDelta(t, 111.2, match.DistanceM, 0.1)
}

func TestFindNearestIgnoresLineBeyondRadius(t *testing.T) {
	index := geo.NewLineIndex([]orb.LineString{{{31, -25}, {32, -24}}})

	_, found := index.FindNearest(orb.Point{31.51, -24.5}, 500)

	assert.False(t, found)
}

func TestFindNearestPrefersLowestIndexOnTie(t *testing.T) {
	line := orb.LineString{skukuza, satara}

	match, _ := geo.NewLineIndex([]orb.LineString{{{30, -20}, {30, -21}}, line, line}).FindNearest(skukuza, 500)

	assert.Equal(t, 1, match.Index)
}

func TestJoinLinesJoinsLinesOfOppositeDirection(t *testing.T) {
	joined := geo.JoinLines([]orb.LineString{{{1, 0}, {0, 0}}, {{1, 0}, {3, 0}}, {{4, 0}, {3, 0}}})

	assert.Equal(t, []orb.LineString{{{0, 0}, {1, 0}, {3, 0}, {4, 0}}}, joined)
}

func TestJoinLinesContinuesStraightAtJunction(t *testing.T) {
	branch := orb.LineString{{3, 0}, {3, 2}}

	joined := geo.JoinLines([]orb.LineString{{{0, 0}, {3, 0}}, branch, {{3, 0}, {4, 0}}})

	assert.Equal(t, []orb.LineString{{{0, 0}, {3, 0}, {4, 0}}, branch}, joined)
}

func TestJoinLinesPreservesTotalLength(t *testing.T) {
	gridLines := rapid.Map(rapid.SliceOfN(gridPoints, 2, 4), func(points []orb.Point) orb.LineString { return points })
	rapid.Check(t, func(t *rapid.T) {
		lines := orb.MultiLineString(rapid.SliceOf(gridLines).Draw(t, "lines"))

		joined := orb.MultiLineString(geo.JoinLines(lines))

		require.InDelta(t, geo.LengthM(lines), geo.LengthM(joined), 0.001)
	})
}

func TestBuildOutlineSurroundsEveryPointByBuffer(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		points := rapid.SliceOfN(gridPoints, 1, 6).Draw(t, "points")

		outline := geo.BuildOutline(points, 2500)

		edges := geo.NewLineIndex([]orb.LineString{orb.LineString(outline[0])})
		for _, point := range points {
			_, isNearEdge := edges.FindNearest(point, 2300)
			require.True(t, planar.PolygonContains(outline, point))
			require.False(t, isNearEdge)
		}
	})
}

func TestBuildOutlineOfOnePointIsCircle(t *testing.T) {
	for _, vertex := range geo.BuildOutline(orb.MultiPoint{skukuza}, 2500)[0] {
		assert.InDelta(t, 2500, geo.DistanceM(skukuza, vertex), 1)
	}
}
