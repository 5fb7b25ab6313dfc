package contentdb

import (
	"database/sql"
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"math"
	"regexp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/simplify"

	"veldmark/server/internal/searchkey"
)

// coordinateFactor rounds degrees to 5 decimals, which is about 1 m.
const coordinateFactor = 100_000

var numberPattern = regexp.MustCompile(`\d+`)

// jsonColumn stores its value as JSON text.
type jsonColumn struct {
	value any
}

// Value implements driver.Valuer.
func (c jsonColumn) Value() (driver.Value, error) {
	data, err := json.Marshal(c.value)
	return string(data), err
}

// encodeList stores a nil slice as [] instead of null.
func encodeList(values []string) jsonColumn {
	return jsonColumn{append([]string{}, values...)}
}

func encodeGeometry(geometry orb.Geometry) jsonColumn {
	return jsonColumn{geojson.NewGeometry(orb.Round(orb.Clone(geometry), coordinateFactor))}
}

// encodeOptional stores the zero value as NULL.
func encodeOptional[T comparable](value T) sql.Null[T] {
	var zero T
	return sql.Null[T]{V: value, Valid: value != zero}
}

// encodeSearchKeys stores the distinct, non-empty search keys of names, in order.
func encodeSearchKeys(names []string) jsonColumn {
	var keys []string
	for _, name := range names {
		if key := searchkey.Normalize(name); key != "" && !slices.Contains(keys, key) {
			keys = append(keys, key)
		}
	}
	return encodeList(keys)
}

// buildRoadSortKey pads the numbers in ref with zeros, so that S2 precedes S100.
func buildRoadSortKey(ref string) string {
	return numberPattern.ReplaceAllStringFunc(searchkey.Normalize(ref), func(number string) string {
		return fmt.Sprintf("%04s", number)
	})
}

func roundCoordinate(degrees float64) float64 {
	return math.Round(degrees*coordinateFactor) / coordinateFactor
}

// simplifyPolygon returns a simplified copy of polygon. A ring that would collapse stays unchanged.
func simplifyPolygon(polygon orb.Polygon, toleranceDegrees float64) orb.Polygon {
	simplified := polygon.Clone()
	for index, ring := range polygon {
		if ring = simplify.DouglasPeucker(toleranceDegrees).Ring(ring.Clone()); len(ring) >= 4 {
			simplified[index] = ring
		}
	}
	return simplified
}
