package tileset

import (
	"maps"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"

	"veldmark/server/internal/geo"
	"veldmark/server/internal/parkdata"
	"veldmark/server/internal/roadstats"
)

// The lowest zooms of the features that are not in every tile.
const (
	numberedGravelMinZoom   = 6
	waterMinZoom            = 8
	riverNameMinZoom        = 8
	streamMinZoom           = 9
	unnumberedGravelMinZoom = 9
	closedRoadMinZoom       = 10
	streamNameMinZoom       = 11
)

const waterwayNamesLayer = "waterway_names"

// feature is a Point, LineString or Polygon in a tile layer.
type feature struct {
	layerName  string
	minZoom    maptile.Zoom
	geometry   orb.Geometry
	properties geojson.Properties
}

// listFeatures returns the features of the layers in docs/pack.md, grouped by layer.
func listFeatures(parkMap parkdata.Map, segments []roadstats.Segment) []feature {
	var features []feature
	addFeature := func(layerName string, zoom maptile.Zoom, geometry orb.Geometry, properties geojson.Properties) {
		maps.DeleteFunc(properties, func(_ string, value any) bool { return value == "" })
		features = append(features, feature{layerName, zoom, geometry, properties})
	}
	addWaterways := func(kind string, zoom maptile.Zoom, ways []parkdata.Way[parkdata.WaterwayTags]) {
		for _, way := range joinWays(ways) {
			properties := geojson.Properties{"kind": kind, "is_intermittent": way.Tags.IsIntermittent}
			addFeature("waterways", zoom, way.Line, properties)
		}
	}
	addWaterwayNames := func(zoom maptile.Zoom, ways []parkdata.Way[parkdata.WaterwayTags]) {
		for _, way := range joinWays(ways) {
			if way.Tags.Name != "" {
				addFeature(waterwayNamesLayer, zoom, way.Line, geojson.Properties{"name": way.Tags.Name})
			}
		}
	}

	addFeature("park", minZoom, parkMap.Boundary, nil)
	for _, ring := range parkMap.Boundary {
		addFeature("boundary", minZoom, orb.LineString(ring), nil)
	}
	for _, vegetation := range parkMap.Vegetation {
		addFeature("vegetation", minZoom, vegetation.Polygon, geojson.Properties{"group": vegetation.Group})
	}
	for _, water := range parkMap.WaterBodies {
		addFeature("water", waterMinZoom, water.Polygon, geojson.Properties{"name": water.Name})
	}
	addWaterways("stream", streamMinZoom, parkMap.Streams)
	addWaterways("river", minZoom, parkMap.Rivers)
	addWaterwayNames(riverNameMinZoom, parkMap.Rivers)
	addWaterwayNames(streamNameMinZoom, parkMap.Streams)
	for _, road := range joinWays(parkMap.Roads) {
		properties := geojson.Properties{"class": road.Tags.Class, "ref": road.Tags.Ref, "name": road.Tags.Name}
		addFeature("roads", getRoadMinZoom(road.Tags), road.Line, properties)
	}
	for _, segment := range segments {
		addFeature("road_segments", minZoom, segment.Line, geojson.Properties{"id": segment.ID, "bin": segment.Bin})
	}
	for _, town := range parkMap.Towns {
		addFeature("towns", minZoom, town.Point, geojson.Properties{"name": town.Name})
	}
	return features
}

func getRoadMinZoom(road parkdata.RoadTags) maptile.Zoom {
	switch {
	case road.Class == parkdata.RoadClassTar:
		return minZoom
	case road.Class == parkdata.RoadClassClosed:
		return closedRoadMinZoom
	case road.Ref == "":
		return unnumberedGravelMinZoom
	default:
		return numberedGravelMinZoom
	}
}

// joinWays joins connected ways with equal tags, because MapLibre draws a label only on a line that
// is longer than the label.
func joinWays[T comparable](ways []parkdata.Way[T]) []parkdata.Way[T] {
	var distinctTags []T // in input order, which keeps the output deterministic
	linesByTags := map[T][]orb.LineString{}
	for _, way := range ways {
		if linesByTags[way.Tags] == nil {
			distinctTags = append(distinctTags, way.Tags)
		}
		linesByTags[way.Tags] = append(linesByTags[way.Tags], way.Line)
	}
	var joined []parkdata.Way[T]
	for _, tags := range distinctTags {
		for _, line := range geo.JoinLines(linesByTags[tags]) {
			joined = append(joined, parkdata.Way[T]{Tags: tags, Line: line})
		}
	}
	return joined
}
