package parkdata

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
)

var worldBounds = orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}

// tags holds the properties of a feature as trimmed text. A null property is absent.
type tags map[string]string

// loadFeatures reads the GeoJSON file and calls convert for each part of each feature, where a
// multi-geometry has several parts. Every part must have the type G.
func loadFeatures[G orb.Geometry, T any](l loader, file string, convert func(G, tags) (T, error)) []T {
	collection, err := readFeatureCollection(l.resolvePath(file))
	if err != nil {
		if !errors.Is(err, fs.ErrNotExist) || slices.Contains(requiredMapFiles, file) {
			l.report.AddFileError(l.resolvePath(file), err)
		}
		return nil
	}
	if len(collection.Features) == 0 && slices.Contains(requiredMapFiles, file) {
		l.report.Addf(l.locateFile(file), "features must not be empty")
	}
	var items []T
	for index, feature := range collection.Features {
		featureItems, err := convertFeature(feature, convert)
		if err != nil {
			l.report.Addf(l.locateFile(file), "features[%d]: %v", index, err)
		}
		items = append(items, featureItems...)
	}
	return items
}

func readFeatureCollection(path string) (*geojson.FeatureCollection, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	return geojson.UnmarshalFeatureCollection(data)
}

func convertFeature[G orb.Geometry, T any](feature *geojson.Feature, convert func(G, tags) (T, error)) ([]T, error) {
	if feature == nil || feature.Geometry == nil {
		return nil, errors.New("geometry is required")
	}
	featureTags := tags{}
	for key, value := range feature.Properties {
		if value != nil {
			featureTags[key] = strings.TrimSpace(fmt.Sprint(value))
		}
	}
	var items []T
	for _, part := range splitGeometry(feature.Geometry) {
		geometry, ok := part.(G)
		if !ok {
			return nil, fmt.Errorf("geometry is a %s, expected a %s", part.GeoJSONType(), geometry.GeoJSONType())
		}
		if err := checkCoordinates(geometry); err != nil {
			return nil, err
		}
		item, err := convert(geometry, featureTags)
		if err != nil {
			return nil, err
		}
		items = append(items, item)
	}
	return items, nil
}

func splitGeometry(geometry orb.Geometry) orb.Collection {
	switch multi := geometry.(type) {
	case orb.MultiLineString:
		return toCollection(multi)
	case orb.MultiPolygon:
		return toCollection(multi)
	default:
		return orb.Collection{geometry}
	}
}

func toCollection[G orb.Geometry](parts []G) orb.Collection {
	collection := make(orb.Collection, len(parts))
	for index, part := range parts {
		collection[index] = part
	}
	return collection
}

func checkCoordinates(geometry orb.Geometry) error {
	switch part := geometry.(type) {
	case orb.LineString:
		if len(part) < 2 {
			return errors.New("a LineString needs at least 2 positions")
		}
	case orb.Polygon:
		isInvalid := func(ring orb.Ring) bool { return len(ring) < 4 || !ring.Closed() }
		if len(part) == 0 || slices.ContainsFunc(part, isInvalid) {
			return errors.New("a Polygon needs closed rings of at least 4 positions")
		}
	}
	bound := geometry.Bound()
	if !worldBounds.Contains(bound.Min) || !worldBounds.Contains(bound.Max) {
		return fmt.Errorf("coordinates near %.0f are not WGS 84 longitude and latitude", bound.Center())
	}
	return nil
}
