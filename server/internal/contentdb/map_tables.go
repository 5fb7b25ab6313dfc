package contentdb

import (
	"math"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"

	"veldmark/server/internal/geo"
	"veldmark/server/internal/observation"
	"veldmark/server/internal/parkdata"
	"veldmark/server/internal/roadstats"
	"veldmark/server/internal/sqlitefile"
)

// Simplification tolerances, which keep geometries quick to parse on a phone. 0.0001° is 11 m.
const (
	roadToleranceDegrees       = 0.00003
	boundaryToleranceDegrees   = 0.0002
	vegetationToleranceDegrees = 0.0005
)

func buildMapTables(input Input) []sqlitefile.Table {
	return []sqlitefile.Table{
		sqlitefile.NewTable("roads", input.Roads, buildRoadRow),
		sqlitefile.NewTable("road_segments", input.Segments, buildSegmentRow),
		sqlitefile.NewTable("park", []parkdata.Map{input.Map}, buildParkRow),
		sqlitefile.NewTable("vegetation_polygons", input.Map.Vegetation, buildVegetationRow),
		sqlitefile.NewTable("source_credits", input.Sources, buildSourceRow),
	}
}

func encodeRoadGeometry(lines orb.Geometry) jsonColumn {
	return encodeGeometry(simplify.DouglasPeucker(roadToleranceDegrees).Simplify(orb.Clone(lines)))
}

func buildRoadRow(road roadstats.Road) sqlitefile.Row {
	return sqlitefile.Row{
		"ref":         road.Ref,
		"name":        encodeOptional(road.Name),
		"surface":     road.Surface,
		"length_km":   math.Round(geo.LengthM(road.Parts)) / 1000,
		"geometry":    encodeRoadGeometry(road.Parts),
		"sort_key":    buildRoadSortKey(road.Ref),
		"search_keys": encodeSearchKeys(append(strings.Split(road.Ref, parkdata.RefSeparator), road.Name)),
	}
}

func buildSegmentRow(segment roadstats.Segment) sqlitefile.Row {
	return sqlitefile.Row{
		"id":             segment.ID,
		"road_name":      segment.RoadRef,
		"km_index":       segment.KmIndex,
		"geometry":       encodeRoadGeometry(segment.Line),
		"lion_count":     segment.Counts.Lion,
		"leopard_count":  segment.Counts.Leopard,
		"cheetah_count":  segment.Counts.Cheetah,
		"buffalo_count":  segment.Counts.Buffalo,
		"wild_dog_count": segment.Counts.WildDog,
		"quantile_bin":   segment.Bin,
		"since_year":     roadstats.SinceYear,
	}
}

func buildBoundsRow(bounds orb.Bound) sqlitefile.Row {
	return sqlitefile.Row{
		"west":  roundCoordinate(bounds.Left()),
		"south": roundCoordinate(bounds.Bottom()),
		"east":  roundCoordinate(bounds.Right()),
		"north": roundCoordinate(bounds.Top()),
	}
}

func buildParkRow(parkMap parkdata.Map) sqlitefile.Row {
	row := buildBoundsRow(parkMap.Bounds())
	row["boundary"] = encodeGeometry(simplifyPolygon(parkMap.Boundary, boundaryToleranceDegrees))
	return row
}

func buildVegetationRow(vegetation parkdata.VegetationPolygon) sqlitefile.Row {
	polygon := simplifyPolygon(vegetation.Polygon, vegetationToleranceDegrees)
	row := buildBoundsRow(polygon.Bound())
	row["name"] = vegetation.Name
	row["vegetation_group"] = vegetation.Group
	row["geometry"] = encodeGeometry(polygon)
	return row
}

func buildSourceRow(source parkdata.Source) sqlitefile.Row {
	return sqlitefile.Row{
		"title":          source.Title,
		"attribution":    source.Attribution,
		"license":        encodeOptional(source.License),
		"is_road_source": source.IsRoadSource(),
		"record_sources": encodeList(listRecordSources(source)),
	}
}

// listRecordSources returns the observations.source value of each record file of source.
func listRecordSources(source parkdata.Source) []string {
	var recordSources []string
	for _, file := range source.ListRecordFiles() {
		recordSources = append(recordSources, observation.DeriveSource(file))
	}
	return recordSources
}
