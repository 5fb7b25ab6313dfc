// Package roadstats cuts the numbered public roads into kilometres and counts the records near each.
package roadstats

import (
	"cmp"
	"maps"
	"math"
	"slices"

	"github.com/paulmach/orb"

	"veldmark/server/internal/geo"
	"veldmark/server/internal/parkdata"
)

// minNameShare is the share of a road's length that a name must cover to become the road's name.
// It excludes the names of bridges and short side loops.
const minNameShare = 0.25

// Road is a numbered public road.
type Road struct {
	Ref string
	// Name may be empty.
	Name string
	// Surface is tar or gravel, whichever is longer.
	Surface string
	// Parts are the joined ways, longest first. Each starts at its southern or western end.
	Parts orb.MultiLineString
}

// BuildRoads joins the public ways of each road number. The result is sorted by Ref.
func BuildRoads(ways []parkdata.Way[parkdata.RoadTags]) []Road {
	waysByRef := map[string][]parkdata.Way[parkdata.RoadTags]{}
	for _, way := range ways {
		if way.Tags.Ref != "" && way.Tags.Class != parkdata.RoadClassClosed && geo.LengthM(way.Line) > 0 {
			waysByRef[way.Tags.Ref] = append(waysByRef[way.Tags.Ref], way)
		}
	}
	roads := make([]Road, 0, len(waysByRef))
	for _, ref := range slices.Sorted(maps.Keys(waysByRef)) {
		roads = append(roads, buildRoad(ref, waysByRef[ref]))
	}
	return roads
}

func buildRoad(ref string, ways []parkdata.Way[parkdata.RoadTags]) Road {
	lines := make([]orb.LineString, len(ways))
	lengthByName, lengthByClass := map[string]float64{}, map[string]float64{}
	for index, way := range ways {
		lines[index] = way.Line
		lengthByClass[way.Tags.Class] += geo.LengthM(way.Line)
		if way.Tags.Name != "" {
			lengthByName[way.Tags.Name] += geo.LengthM(way.Line)
		}
	}
	road := Road{Ref: ref, Surface: findLongest(lengthByClass), Parts: geo.JoinLines(lines)}
	if name := findLongest(lengthByName); lengthByName[name] >= minNameShare*geo.LengthM(road.Parts) {
		road.Name = name
	}
	for _, part := range road.Parts {
		orientLine(part)
	}
	return road
}

// findLongest returns the key with the greatest length, or "" for an empty map. A tie goes to the
// alphabetically first key.
func findLongest(lengthByKey map[string]float64) string {
	if len(lengthByKey) == 0 {
		return ""
	}
	return slices.MaxFunc(slices.Sorted(maps.Keys(lengthByKey)), func(a, b string) int {
		return cmp.Compare(lengthByKey[a], lengthByKey[b])
	})
}

// orientLine makes line start at its southern end or, if its ends are farther apart from west to
// east, at its western end.
func orientLine(line orb.LineString) {
	start, end := line[0], line[len(line)-1]
	offset := end.Lat() - start.Lat()
	eastOffset := (end.Lon() - start.Lon()) * math.Cos(start.Lat()*math.Pi/180)
	if math.Abs(eastOffset) > math.Abs(offset) {
		offset = eastOffset
	}
	if offset < 0 {
		line.Reverse()
	}
}
