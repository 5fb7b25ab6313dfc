package catalog

import (
	"cmp"
	"fmt"
	"math"
	"slices"

	"github.com/paulmach/orb"

	"veldmark/server/internal/geo"
)

const (
	roadRadiusM           = 1_000
	preferredPlaceRadiusM = 5_000
	nearRadiusM           = 10_000
)

// preferredPlaceTypes groups the types of places that visitors navigate by, in order of preference.
var preferredPlaceTypes = [][]string{{"camp"}, {"gate", "picnic"}}

type place struct {
	name      string
	placeType string
	position  orb.Point
}

type road struct {
	ref   string
	lines orb.MultiLineString
}

// Gazetteer names positions after the pack's roads and places.
type Gazetteer struct {
	places []place
	// preferredPlaces holds the places of each group in preferredPlaceTypes.
	preferredPlaces [][]place
	roadIndex       *geo.LineIndex
	// roadRefs holds the road number of each line in roadIndex.
	roadRefs []string
}

func newGazetteer(places []place, roads []road) *Gazetteer {
	gazetteer := &Gazetteer{places: places}
	for _, placeTypes := range preferredPlaceTypes {
		hasOtherType := func(candidate place) bool { return !slices.Contains(placeTypes, candidate.placeType) }
		gazetteer.preferredPlaces = append(gazetteer.preferredPlaces, slices.DeleteFunc(slices.Clone(places), hasOtherType))
	}
	var lines []orb.LineString
	for _, road := range roads {
		for _, line := range road.lines {
			lines = append(lines, line)
			gazetteer.roadRefs = append(gazetteer.roadRefs, road.ref)
		}
	}
	gazetteer.roadIndex = geo.NewLineIndex(lines)
	return gazetteer
}

// DescribePosition returns a name such as "S100 near Satara" or "18 km from Shingwedzi".
func (gazetteer *Gazetteer) DescribePosition(position orb.Point) string {
	roadRef := ""
	if match, isFound := gazetteer.roadIndex.FindNearest(position, roadRadiusM); isFound {
		roadRef = gazetteer.roadRefs[match.Index]
	}
	placeName, distanceM := gazetteer.selectPlace(position)
	switch isNear := distanceM <= nearRadiusM; {
	case placeName == "":
		return cmp.Or(roadRef, fmt.Sprintf("%.3f, %.3f", position.Lat(), position.Lon()))
	case isNear && roadRef != "":
		return roadRef + " near " + placeName
	case isNear:
		return "Near " + placeName
	case roadRef != "":
		return fmt.Sprintf("%s, %.0f km from %s", roadRef, distanceM/1000, placeName)
	default:
		return fmt.Sprintf("%.0f km from %s", distanceM/1000, placeName)
	}
}

func (gazetteer *Gazetteer) selectPlace(position orb.Point) (name string, distanceM float64) {
	for _, places := range gazetteer.preferredPlaces {
		if name, distanceM = findNearestPlace(places, position); distanceM <= preferredPlaceRadiusM {
			return name, distanceM
		}
	}
	return findNearestPlace(gazetteer.places, position)
}

func findNearestPlace(places []place, position orb.Point) (name string, distanceM float64) {
	distanceM = math.Inf(1)
	for _, candidate := range places {
		if candidateDistanceM := geo.DistanceM(position, candidate.position); candidateDistanceM < distanceM {
			name, distanceM = candidate.name, candidateDistanceM
		}
	}
	return name, distanceM
}
