// Package tileset writes the park map as vector tiles in an MBTiles file.
package tileset

import (
	"context"
	"encoding/json"
	"fmt"
	"strconv"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"veldmark/server/internal/parkdata"
	"veldmark/server/internal/roadstats"
	"veldmark/server/internal/sqlitefile"
)

const (
	minZoom = 5
	maxZoom = 13
)

const schema = `
CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT NOT NULL);
CREATE TABLE tiles (
  zoom_level INTEGER NOT NULL,
  tile_column INTEGER NOT NULL,
  tile_row INTEGER NOT NULL,
  tile_data BLOB NOT NULL,
  PRIMARY KEY (zoom_level, tile_column, tile_row)
);`

// Write creates an MBTiles file at path that covers the bounds of parkMap.
func Write(ctx context.Context, path string, parkMap parkdata.Map, segments []roadstats.Segment) error {
	features := listFeatures(parkMap, segments)
	var tiles []encodedTile
	for zoom := maptile.Zoom(minZoom); zoom <= maxZoom; zoom++ {
		zoomTiles, err := encodeZoomLevel(ctx, features, parkMap.Bounds(), zoom)
		if err != nil {
			return err
		}
		tiles = append(tiles, zoomTiles...)
	}
	metadata, err := buildMetadata(features, parkMap.Bounds())
	if err != nil {
		return err
	}
	return sqlitefile.Create(ctx, path, schema, []sqlitefile.Table{
		sqlitefile.NewTableFromRows("metadata", metadata),
		sqlitefile.NewTable("tiles", tiles, buildTileRow),
	})
}

func buildTileRow(tile encodedTile) sqlitefile.Row {
	return sqlitefile.Row{
		"zoom_level":  tile.Z,
		"tile_column": tile.X,
		"tile_row":    1<<tile.Z - 1 - tile.Y, // TMS rows count from the south
		"tile_data":   tile.data,
	}
}

func buildMetadata(features []feature, bounds orb.Bound) ([]sqlitefile.Row, error) {
	layersJSON, err := json.Marshal(map[string][]layerDescription{"vector_layers": describeLayers(features)})
	if err != nil {
		return nil, fmt.Errorf("encode vector_layers: %w", err)
	}
	center := bounds.Center()
	return []sqlitefile.Row{
		{"name": "name", "value": "Veldmark"},
		{"name": "format", "value": "pbf"},
		{"name": "minzoom", "value": strconv.Itoa(minZoom)},
		{"name": "maxzoom", "value": strconv.Itoa(maxZoom)},
		{"name": "bounds", "value": fmt.Sprintf("%.5f,%.5f,%.5f,%.5f", bounds.Left(), bounds.Bottom(), bounds.Right(), bounds.Top())},
		{"name": "center", "value": fmt.Sprintf("%.5f,%.5f,%d", center.Lon(), center.Lat(), minZoom)},
		{"name": "json", "value": string(layersJSON)},
	}, nil
}

// layerDescription is an element of vector_layers, which the MBTiles specification requires.
type layerDescription struct {
	ID     string            `json:"id"`
	Fields map[string]string `json:"fields"`
}

func describeLayers(features []feature) []layerDescription {
	var layers []layerDescription
	for _, feature := range features {
		if len(layers) == 0 || layers[len(layers)-1].ID != feature.layerName {
			layers = append(layers, layerDescription{feature.layerName, map[string]string{}})
		}
		fields := layers[len(layers)-1].Fields
		for key, value := range feature.properties {
			switch value.(type) {
			case string:
				fields[key] = "String"
			case bool:
				fields[key] = "Boolean"
			default:
				fields[key] = "Number"
			}
		}
	}
	return layers
}
