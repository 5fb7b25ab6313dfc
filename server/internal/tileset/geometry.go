package tileset

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/project"
	"github.com/paulmach/orb/simplify"
)

// Lengths are in tile units. A tile is drawn 512 points wide, so 8 units are one point.
const (
	tileExtent = mvt.DefaultExtent
	// tileBuffer is how far geometry extends beyond a tile, so that wide lines show no seam.
	tileBuffer        = 128
	simplifyTolerance = 4
	// maxZoomSimplifyTolerance is lower because the map magnifies those tiles.
	maxZoomSimplifyTolerance = 1
	// labelSimplifyTolerance removes meanders, on which MapLibre would place no label.
	labelSimplifyTolerance = 96
)

func getSimplifyTolerance(layerName string, zoom maptile.Zoom) float64 {
	switch {
	case zoom == maxZoom:
		return maxZoomSimplifyTolerance
	case layerName == waterwayNamesLayer:
		return labelSimplifyTolerance
	default:
		return simplifyTolerance
	}
}

// projectGeometry returns a simplified copy of geometry in world coordinates: tile units from the
// north-west corner of the world at zoom. Simplifying before clipping makes adjacent tiles agree.
func projectGeometry(geometry orb.Geometry, zoom maptile.Zoom, tolerance float64) orb.Geometry {
	projected := project.Geometry(orb.Clone(geometry), func(point orb.Point) orb.Point {
		fraction := maptile.Fraction(point, zoom)
		return orb.Point{math.Round(fraction.X() * tileExtent), math.Round(fraction.Y() * tileExtent)}
	})
	return simplify.DouglasPeucker(tolerance).Simplify(projected)
}

// tileClipper converts world coordinates to the integer coordinates of one buffered tile.
type tileClipper struct {
	origin orb.Point
	bound  orb.Bound
}

func newTileClipper(tile maptile.Tile) tileClipper {
	origin := orb.Point{float64(tile.X) * tileExtent, float64(tile.Y) * tileExtent}
	bound := orb.Bound{Min: origin, Max: orb.Point{origin.X() + tileExtent, origin.Y() + tileExtent}}
	return tileClipper{origin, bound.Pad(tileBuffer)}
}

// clipGeometry returns the part of geometry in the tile, or nil if that has no length or area.
func (c tileClipper) clipGeometry(geometry orb.Geometry) orb.Geometry {
	switch geometry := geometry.(type) {
	case orb.Point:
		if c.bound.Contains(geometry) {
			return c.translatePoints([]orb.Point{geometry})[0]
		}
	case orb.LineString:
		if lines := c.clipLine(geometry); len(lines) > 0 {
			return lines
		}
	case orb.Polygon:
		if polygon := c.clipPolygon(geometry); planar.Area(polygon) > 0 {
			return polygon
		}
	}
	return nil
}

func (c tileClipper) clipLine(line orb.LineString) orb.MultiLineString {
	var lines orb.MultiLineString
	for _, part := range clip.LineString(c.bound, line) {
		if points := c.translatePoints(part); len(points) > 1 {
			lines = append(lines, points)
		}
	}
	return lines
}

func (c tileClipper) clipPolygon(polygon orb.Polygon) orb.Polygon {
	var rings orb.Polygon
	for index, source := range polygon {
		isExterior := index == 0
		ring := orb.Ring(c.translatePoints(clip.Ring(c.bound, source.Clone())))
		if len(ring) < 4 || planar.Area(ring) == 0 {
			if isExterior {
				return nil
			}
			continue
		}
		// A vector tile marks an exterior ring by its positive area, which orb calls CCW.
		if (ring.Orientation() == orb.CCW) != isExterior {
			ring.Reverse()
		}
		rings = append(rings, ring)
	}
	return rings
}

// translatePoints returns points relative to the tile's origin, without consecutive duplicates.
func (c tileClipper) translatePoints(points []orb.Point) []orb.Point {
	translated := make([]orb.Point, len(points))
	for index, point := range points {
		translated[index] = orb.Point{math.Round(point.X() - c.origin.X()), math.Round(point.Y() - c.origin.Y())}
	}
	return slices.Compact(translated)
}
