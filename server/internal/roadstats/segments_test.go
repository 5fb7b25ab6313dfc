package roadstats

import (
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/observation"
)

func newRecord(speciesID string, point orb.Point, year int) observation.Observation {
	return observation.Observation{
		SpeciesID: speciesID, Lat: point.Lat(), Lon: point.Lon(), ObservedOn: time.Date(year, 1, 1, 0, 0, 0, 0, time.UTC),
	}
}

// buildThreeSegments counts records along a road of 2.2 km that runs north from 31.5, -25.
func buildThreeSegments(records ...observation.Observation) []Segment {
	return BuildSegments(BuildRoads([]roadWay{newMeridianWay(gravelRoadTags, -25, -24.98)}), records)
}

func TestKilometresContinueFromLongestPartThroughOthers(t *testing.T) {
	roads := BuildRoads([]roadWay{
		newMeridianWay(gravelRoadTags, -25.1, -25.092),
		newMeridianWay(gravelRoadTags, -24.986, -24.993),
		newMeridianWay(gravelRoadTags, -25, -24.993),
	})

	segments := BuildSegments(roads, nil)

	require.Len(t, segments, 3)
	assert.Equal(t, []int{1, 2, 3}, []int{segments[0].KmIndex, segments[1].KmIndex, segments[2].KmIndex})
	assert.Equal(t, orb.Point{31.5, -25}, segments[0].Line[0])
	assert.Equal(t, orb.Point{31.5, -25.1}, segments[2].Line[0])
}

func TestEachSpeciesHasItsOwnCount(t *testing.T) {
	expectedBySpeciesID := map[string]Counts{
		"lion":             {Lion: 1},
		"leopard":          {Leopard: 1},
		"cheetah":          {Cheetah: 1},
		"african-buffalo":  {Buffalo: 1},
		"african-wild-dog": {WildDog: 1},
		"impala":           {},
	}
	for speciesID, expected := range expectedBySpeciesID {
		segments := buildThreeSegments(newRecord(speciesID, orb.Point{31.5, -24.999}, 2020))

		assert.Equal(t, expected, segments[0].Counts, speciesID)
	}
}

func TestRecordNearTwoSegmentsCountsForNearestOnly(t *testing.T) {
	segments := buildThreeSegments(newRecord("lion", orb.Point{31.501, -24.9905}, 2020))

	assert.Equal(t, 0, segments[0].Counts.Lion)
	assert.Equal(t, 1, segments[1].Counts.Lion)
}

func TestRecordCountsOnlyWithin500M(t *testing.T) {
	at494M, at504M := orb.Point{31.5049, -24.995}, orb.Point{31.505, -24.995}

	segments := buildThreeSegments(newRecord("lion", at494M, 2020), newRecord("leopard", at504M, 2020))

	assert.Equal(t, Counts{Lion: 1}, segments[0].Counts)
}

func TestRecordCountsOnlySince2013(t *testing.T) {
	point := orb.Point{31.5, -24.995}

	segments := buildThreeSegments(newRecord("lion", point, 2013), newRecord("leopard", point, 2012))

	assert.Equal(t, Counts{Lion: 1}, segments[0].Counts)
}

func TestSegmentWithMoreRecordsHasHigherBin(t *testing.T) {
	segments := buildThreeSegments(newRecord("lion", orb.Point{31.5, -24.995}, 2020))

	assert.Greater(t, segments[0].Bin, segments[1].Bin)
}
