package tileset_test

import (
	"database/sql"
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/parkdata"
	"veldmark/server/internal/roadstats"
	"veldmark/server/internal/tileset"
)

var (
	centerTile = maptile.At(orb.Point{31.5, -25}, 13)
	center     = centerTile.Center()
	// crossingLine runs from west to east through centerTile and its neighbours.
	crossingLine = orb.LineString{{center.Lon() - 0.1, center.Lat()}, {center.Lon() + 0.1, center.Lat()}}
	smallSquare  = center.Bound().Pad(0.005).ToPolygon()
	largeSquare  = center.Bound().Pad(0.1).ToPolygon()
)

func writeTileset(t *testing.T, parkMap parkdata.Map, segments ...roadstats.Segment) *sql.DB {
	t.Helper()
	path := filepath.Join(t.TempDir(), "tiles.mbtiles")
	require.NoError(t, tileset.Write(t.Context(), path, parkMap, segments))
	database, err := sql.Open("sqlite", path)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close()) })
	return database
}

// readCenterTile decodes the gzip-compressed tile in the TMS row that contains center.
func readCenterTile(t *testing.T, database *sql.DB, zoom maptile.Zoom) map[string]*geojson.FeatureCollection {
	t.Helper()
	tile := maptile.At(orb.Point{center.Lon(), -center.Lat()}, zoom) // mirroring the latitude flips the row
	var data []byte
	require.NoError(t, database.QueryRowContext(t.Context(),
		"SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
		zoom, tile.X, tile.Y).Scan(&data))
	layers, err := mvt.UnmarshalGzipped(data)
	require.NoError(t, err)
	return layers.ToFeatureCollections()
}

func newRoadMap(tags parkdata.RoadTags, lines ...orb.LineString) parkdata.Map {
	parkMap := parkdata.Map{Boundary: smallSquare}
	for _, line := range lines {
		parkMap.Roads = append(parkMap.Roads, parkdata.Way[parkdata.RoadTags]{Tags: tags, Line: line})
	}
	return parkMap
}

func TestMetadataHasKeysThatMapLibreRequires(t *testing.T) {
	database := writeTileset(t, parkdata.Map{Boundary: smallSquare})

	patternByName := map[string]string{
		"format": `^pbf$`, "minzoom": `^5$`, "maxzoom": `^13$`, "bounds": `^31\.2\d+,-25\.\d+,31\.6\d+,-24\.\d+$`,
	}
	for name, pattern := range patternByName {
		var value string
		require.NoError(t, database.QueryRowContext(t.Context(), "SELECT value FROM metadata WHERE name = ?", name).Scan(&value))
		assert.Regexp(t, pattern, value)
	}
}

func TestLayersHaveDocumentedProperties(t *testing.T) {
	parkMap := newRoadMap(parkdata.RoadTags{Class: parkdata.RoadClassTar, Ref: "H4-1"}, crossingLine)
	parkMap.Rivers = []parkdata.Way[parkdata.WaterwayTags]{{Tags: parkdata.WaterwayTags{Name: "Sabie"}, Line: crossingLine}}
	parkMap.WaterBodies = []parkdata.WaterBody{{Name: "Sunset Dam", Polygon: smallSquare}}
	parkMap.Vegetation = []parkdata.VegetationPolygon{{Name: "Plains", Group: "mopane", Polygon: smallSquare}}
	parkMap.Towns = []parkdata.Town{{Name: "Hazyview", Point: center}}

	database := writeTileset(t, parkMap, roadstats.Segment{ID: 7, Bin: 0, Line: crossingLine})

	propertiesByLayer := map[string]geojson.Properties{}
	for name, layer := range readCenterTile(t, database, 13) {
		propertiesByLayer[name] = layer.Features[0].Properties
	}
	assert.Equal(t, map[string]geojson.Properties{
		"park":           nil,
		"boundary":       nil,
		"vegetation":     {"group": "mopane"},
		"water":          {"name": "Sunset Dam"},
		"waterways":      {"kind": "river", "is_intermittent": false},
		"waterway_names": {"name": "Sabie"},
		"roads":          {"class": "tar", "ref": "H4-1"},
		"road_segments":  {"id": 7.0, "bin": 0.0},
		"towns":          {"name": "Hazyview"},
	}, propertiesByLayer)
}

func TestGeometryExtendsIntoTileBuffer(t *testing.T) {
	parkMap := newRoadMap(parkdata.RoadTags{Class: parkdata.RoadClassTar}, crossingLine)
	parkMap.Boundary = largeSquare

	layers := readCenterTile(t, writeTileset(t, parkMap), 13)

	for _, name := range []string{"park", "roads"} {
		bound := layers[name].Features[0].Geometry.Bound()
		assert.Equal(t, []float64{-128, 4096 + 128}, []float64{bound.Left(), bound.Right()}, name)
	}
}

func TestBoundaryLineDoesNotFollowTileEdges(t *testing.T) {
	layers := readCenterTile(t, writeTileset(t, parkdata.Map{Boundary: largeSquare}), 13)

	assert.NotContains(t, layers, "boundary")
}

func TestHoleWindsOppositeToExteriorRing(t *testing.T) {
	database := writeTileset(t, parkdata.Map{Boundary: orb.Polygon{largeSquare[0], smallSquare[0]}})

	polygon, isPolygon := readCenterTile(t, database, 13)["park"].Features[0].Geometry.(orb.Polygon)

	require.True(t, isPolygon)
	assert.Equal(t, []orb.Orientation{orb.CCW, orb.CW}, []orb.Orientation{polygon[0].Orientation(), polygon[1].Orientation()})
}

func TestWaterwayNameLineOmitsMeanders(t *testing.T) {
	line := orb.LineString{
		{center.Lon() - 0.004, center.Lat()}, {center.Lon(), center.Lat() + 0.002}, {center.Lon() + 0.004, center.Lat()},
	}
	rivers := []parkdata.Way[parkdata.WaterwayTags]{{Tags: parkdata.WaterwayTags{Name: "Sabie"}, Line: line}}

	layers := readCenterTile(t, writeTileset(t, parkdata.Map{Boundary: smallSquare, Rivers: rivers}), 10)

	assert.Len(t, layers["waterways"].Features[0].Geometry, 3)
	assert.Len(t, layers["waterway_names"].Features[0].Geometry, 2)
}

func TestConnectedWaysBecomeOneFeature(t *testing.T) {
	parkMap := newRoadMap(parkdata.RoadTags{Class: parkdata.RoadClassTar, Ref: "H3"},
		orb.LineString{crossingLine[0], center}, orb.LineString{crossingLine[1], center})

	layers := readCenterTile(t, writeTileset(t, parkMap), 13)

	assert.Len(t, layers["roads"].Features, 1)
}

func TestFeaturesStartAtTheirMinimumZoom(t *testing.T) {
	waterways := []parkdata.Way[parkdata.WaterwayTags]{{Line: crossingLine}}
	testCases := []struct {
		name, layerName string
		parkMap         parkdata.Map
		minZoom         maptile.Zoom
	}{
		{"tar road", "roads", newRoadMap(parkdata.RoadTags{Class: parkdata.RoadClassTar}, crossingLine), 5},
		{"numbered gravel road", "roads", newRoadMap(parkdata.RoadTags{Class: parkdata.RoadClassGravel, Ref: "S1"}, crossingLine), 6},
		{"unnumbered gravel road", "roads", newRoadMap(parkdata.RoadTags{Class: parkdata.RoadClassGravel}, crossingLine), 9},
		{"closed road", "roads", newRoadMap(parkdata.RoadTags{Class: parkdata.RoadClassClosed}, crossingLine), 10},
		{"river", "waterways", parkdata.Map{Rivers: waterways}, 5},
		{"stream", "waterways", parkdata.Map{Streams: waterways}, 9},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			testCase.parkMap.Boundary = largeSquare
			database := writeTileset(t, testCase.parkMap)

			for zoom := maptile.Zoom(5); zoom <= 13; zoom++ {
				_, hasLayer := readCenterTile(t, database, zoom)[testCase.layerName]
				assert.Equal(t, zoom >= testCase.minZoom, hasLayer, "zoom %d", zoom)
			}
		})
	}
}
