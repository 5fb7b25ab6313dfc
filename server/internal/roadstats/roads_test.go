package roadstats

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"veldmark/server/internal/parkdata"
)

type roadWay = parkdata.Way[parkdata.RoadTags]

var gravelRoadTags = parkdata.RoadTags{Class: parkdata.RoadClassGravel, Ref: "S1"}

// newMeridianWay returns a way along longitude 31.5.
func newMeridianWay(tags parkdata.RoadTags, startLat, endLat float64) roadWay {
	return roadWay{Tags: tags, Line: orb.LineString{{31.5, startLat}, {31.5, endLat}}}
}

func TestBuildRoadsOmitsClosedAndUnnumberedWays(t *testing.T) {
	roads := BuildRoads([]roadWay{
		newMeridianWay(parkdata.RoadTags{Class: parkdata.RoadClassClosed, Ref: "S1"}, -25, -24.9),
		newMeridianWay(parkdata.RoadTags{Class: parkdata.RoadClassTar}, -24.9, -24.8),
	})

	assert.Empty(t, roads)
}

func TestBuildRoadsTakesLongerSurface(t *testing.T) {
	roads := BuildRoads([]roadWay{
		newMeridianWay(gravelRoadTags, -25, -24.99),
		newMeridianWay(gravelRoadTags, -24.99, -24.98),
		newMeridianWay(parkdata.RoadTags{Class: parkdata.RoadClassTar, Ref: "S1"}, -24.98, -24.9),
	})

	assert.Equal(t, parkdata.RoadClassTar, roads[0].Surface)
}

func TestBuildRoadsIgnoresNameOfShortSection(t *testing.T) {
	roads := BuildRoads([]roadWay{
		newMeridianWay(parkdata.RoadTags{Class: parkdata.RoadClassTar, Ref: "S1", Name: "High Bridge"}, -25, -24.999),
		newMeridianWay(gravelRoadTags, -24.999, -24.9),
	})

	assert.Empty(t, roads[0].Name)
}

func TestBuildRoadsStartsAtSouthernOrWesternEnd(t *testing.T) {
	start := orb.Point{31.5, -25}
	for name, end := range map[string]orb.Point{"northward": {31.49, -24.9}, "eastward": {31.6, -25.01}} {
		for _, line := range []orb.LineString{{start, end}, {end, start}} {
			roads := BuildRoads([]roadWay{{Tags: gravelRoadTags, Line: line}})

			assert.Equal(t, orb.MultiLineString{{start, end}}, roads[0].Parts, name)
		}
	}
}
