package parkdata

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/paulmach/orb"

	"veldmark/server/internal/geo"
)

const (
	boundaryFile   = "map/boundary.geojson"
	roadsFile      = "map/roads.geojson"
	riversFile     = "map/rivers.geojson"
	streamsFile    = "map/streams.geojson"
	waterFile      = "map/water.geojson"
	vegetationFile = "map/vegetation.geojson"
	townsFile      = "map/towns.geojson"
)

// The values of RoadTags.Class.
const (
	RoadClassTar    = "tar"
	RoadClassGravel = "gravel"
	RoadClassClosed = "closed"
)

// RefSeparator separates the numbers of a road that has several, as in "S30 / S70".
const RefSeparator = " / "

var (
	requiredMapFiles = []string{boundaryFile, roadsFile, riversFile}
	optionalMapFiles = []string{streamsFile, waterFile, vegetationFile, townsFile}
	tarSurfaces      = []string{"asphalt", "paved", "paving_stones", "concrete"}
	vegetationGroups = []string{"hills", "mopane", "open-savanna", "riverine", "sandveld", "thornveld", "woodland"}
)

var errNameRequired = errors.New("name is required")

// Map holds the features of the map directory. Boundary is nil if its file is invalid.
type Map struct {
	Boundary    orb.Polygon
	Roads       []Way[RoadTags]
	Rivers      []Way[WaterwayTags]
	Streams     []Way[WaterwayTags]
	WaterBodies []WaterBody
	Vegetation  []VegetationPolygon
	Towns       []Town
}

// Way is a section of a road or waterway.
type Way[T comparable] struct {
	Tags T
	Line orb.LineString
}

// RoadTags describes a road. Ref is the road number; it and Name may be empty.
type RoadTags struct {
	Class, Ref, Name string
}

// WaterwayTags describes a river or stream. Name may be empty.
type WaterwayTags struct {
	Name           string
	IsIntermittent bool
}

// WaterBody is a dam or pan. Name may be empty.
type WaterBody struct {
	Name    string
	Polygon orb.Polygon
}

// VegetationPolygon is one polygon of a vegetation zone.
type VegetationPolygon struct {
	Name, Group string
	Polygon     orb.Polygon
}

// Town is a settlement near the park.
type Town struct {
	Name  string
	Point orb.Point
}

// Bounds returns the area that the tiles cover: the boundary's bounding box plus 20 km.
func (m Map) Bounds() orb.Bound {
	return geo.PadBound(m.Boundary.Bound(), geo.MapMarginM)
}

func (l loader) loadMap() Map {
	mapFiles := slices.Concat(requiredMapFiles, optionalMapFiles)
	for _, file := range l.listFiles("map") {
		if !slices.Contains(mapFiles, file) {
			l.report.Addf(l.locateFile(file), "file is not one of: %s", strings.Join(mapFiles, " "))
		}
	}
	return Map{
		Boundary:    l.loadBoundary(),
		Roads:       loadFeatures(l, roadsFile, l.convertRoad),
		Rivers:      loadFeatures(l, riversFile, l.convertWaterway),
		Streams:     loadFeatures(l, streamsFile, l.convertWaterway),
		WaterBodies: loadFeatures(l, waterFile, l.convertWaterBody),
		Vegetation:  loadFeatures(l, vegetationFile, convertVegetation),
		Towns:       loadFeatures(l, townsFile, l.convertTown),
	}
}

func (l loader) loadBoundary() orb.Polygon {
	polygons := loadFeatures(l, boundaryFile, func(polygon orb.Polygon, _ tags) (orb.Polygon, error) {
		return polygon, nil
	})
	if len(polygons) > 1 {
		l.report.Addf(l.locateFile(boundaryFile), "file has %d polygons, expected 1", len(polygons))
	}
	if len(polygons) != 1 {
		return nil
	}
	return polygons[0]
}

func (l loader) convertRoad(line orb.LineString, tags tags) (Way[RoadTags], error) {
	road := RoadTags{Class: classifyRoad(tags), Ref: normalizeRef(tags["ref"]), Name: tags["name"]}
	return Way[RoadTags]{road, line}, cmp.Or(l.options.CheckLabel(road.Ref), l.options.CheckLabel(road.Name))
}

func classifyRoad(tags tags) string {
	switch {
	case tags["access"] == "no" || tags["access"] == "private":
		return RoadClassClosed
	case slices.Contains(tarSurfaces, tags["surface"]):
		return RoadClassTar
	default:
		return RoadClassGravel
	}
}

// normalizeRef converts "S30;S70" and "S30/S70" to "S30 / S70".
func normalizeRef(ref string) string {
	numbers := strings.FieldsFunc(ref, func(character rune) bool { return character == ';' || character == '/' })
	for index, number := range numbers {
		numbers[index] = strings.TrimSpace(number)
	}
	return strings.Join(numbers, RefSeparator)
}

func (l loader) convertWaterway(line orb.LineString, tags tags) (Way[WaterwayTags], error) {
	waterway := WaterwayTags{Name: tags["name"], IsIntermittent: tags["intermittent"] == "yes"}
	return Way[WaterwayTags]{waterway, line}, l.options.CheckLabel(waterway.Name)
}

func (l loader) convertWaterBody(polygon orb.Polygon, tags tags) (WaterBody, error) {
	name := tags["name"]
	if name == "Unknown" { // the placeholder in SANParks data
		name = ""
	}
	return WaterBody{name, polygon}, l.options.CheckLabel(name)
}

func convertVegetation(polygon orb.Polygon, tags tags) (VegetationPolygon, error) {
	if tags["name"] == "" {
		return VegetationPolygon{}, errNameRequired
	}
	if !slices.Contains(vegetationGroups, tags["group"]) {
		return VegetationPolygon{}, fmt.Errorf("group %q is not one of: %s", tags["group"], strings.Join(vegetationGroups, " "))
	}
	return VegetationPolygon{tags["name"], tags["group"], polygon}, nil
}

func (l loader) convertTown(point orb.Point, tags tags) (Town, error) {
	if tags["name"] == "" {
		return Town{}, errNameRequired
	}
	return Town{tags["name"], point}, l.options.CheckLabel(tags["name"])
}
