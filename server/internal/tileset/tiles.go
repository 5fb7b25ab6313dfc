package tileset

import (
	"context"
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
)

const vectorTileVersion = 2

// encodedTile is a gzip-compressed vector tile.
type encodedTile struct {
	maptile.Tile
	data []byte
}

// projectedFeature is a feature whose geometry and bound are in the world coordinates of one zoom.
type projectedFeature struct {
	feature
	bound orb.Bound
}

// encodeZoomLevel returns the tiles of zoom that intersect bounds and have a feature.
func encodeZoomLevel(ctx context.Context, features []feature, bounds orb.Bound, zoom maptile.Zoom) ([]encodedTile, error) {
	var projected []projectedFeature
	for _, feature := range features {
		if zoom >= feature.minZoom {
			feature.geometry = projectGeometry(feature.geometry, zoom, getSimplifyTolerance(feature.layerName, zoom))
			projected = append(projected, projectedFeature{feature, feature.geometry.Bound()})
		}
	}

	var tiles []encodedTile
	northWest, southEast := maptile.At(bounds.LeftTop(), zoom), maptile.At(bounds.RightBottom(), zoom)
	for column := northWest.X; column <= southEast.X; column++ {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		for row := northWest.Y; row <= southEast.Y; row++ {
			tile := maptile.New(column, row, zoom)
			layers := buildLayers(projected, newTileClipper(tile))
			if len(layers) == 0 {
				continue
			}
			data, err := mvt.MarshalGzipped(layers)
			if err != nil {
				return nil, fmt.Errorf("encode tile %d/%d/%d: %w", zoom, column, row, err)
			}
			tiles = append(tiles, encodedTile{tile, data})
		}
	}
	return tiles, nil
}

// buildLayers clips features, which are grouped by layer, to one tile.
func buildLayers(features []projectedFeature, clipper tileClipper) mvt.Layers {
	var layers mvt.Layers
	for _, feature := range features {
		if !clipper.bound.Intersects(feature.bound) {
			continue
		}
		geometry := clipper.clipGeometry(feature.geometry)
		if geometry == nil {
			continue
		}
		if len(layers) == 0 || layers[len(layers)-1].Name != feature.layerName {
			layers = append(layers, &mvt.Layer{Name: feature.layerName, Version: vectorTileVersion, Extent: tileExtent})
		}
		layer := layers[len(layers)-1]
		layer.Features = append(layer.Features, &geojson.Feature{Geometry: geometry, Properties: feature.properties})
	}
	return layers
}
