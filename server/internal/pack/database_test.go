package pack

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/observation"
)

func TestContentDatabaseRows(t *testing.T) {
	f := newFixture(t)
	f.buildPack()

	testCases := []struct{ name, columns, source, expected string }{
		{
			"species search keys", "sort_key, json(search_keys)", "species WHERE id = 'lion'",
			`[["lion", ["lion", "panthera leo", "leeu", "african lion", "felis leo"]]]`,
		},
		{
			"species media", "id, thumbnail_path LIKE 'media/%.jpg', sound_id", "species",
			`[["lion", 1, "lion"], ["white-rhinoceros", null, null]]`,
		},
		{"location sensitivity", "id", "species WHERE is_location_sensitive = 1", `[["white-rhinoceros"]]`},
		{"absent values are NULL", "iucn_category, gbif_taxon_key", "species WHERE id = 'lion'", `[[null, null]]`},
		{"absent lists are empty", "json(similar_species_ids)", "species_texts", `[[["white-rhinoceros"]], [[]]]`},
		{"synonyms", "kind, name", "synonyms WHERE species_id = 'lion'", `[["common", "African Lion"], ["scientific", "Felis leo"]]`},
		{
			"photos in credit order", "id, sort_order, width, height, caption, author", "photos",
			`[["lion-b", 0, 40, 30, "Male", "Ann Lens"], ["lion-a", 1, 20, 30, "", "Ben Lens"]]`,
		},
		{"sounds", "id, species_id, duration_sec", "sounds", `[["lion", "lion", 4.5]]`},
		{
			"places", "sort_key, meaning_key, name_language, history_note, json(facilities)", "places",
			`[["nwanetsi camp", "shining water", "Tsonga", null, ["fuel"]]]`,
		},
		{"field notes", "radius_m, place_id, json(species_ids)", "field_notes", `[[800, "nwanetsi", ["lion"]]]`},
		{
			"road with two numbers", "ref, surface, length_km, sort_key, json(search_keys), geometry ->> 'type'", "roads",
			`[["S30 / S70", "tar", 2.502, "s0030 s0070", ["s30", "s70", "river road"], "MultiLineString"]]`,
		},
		{"road segments", "id, km_index, lion_count, since_year", "road_segments", `[[1, 1, 1, 2013], [2, 2, 0, 2013], [3, 3, 0, 2013]]`},
		{
			"geometry has 5 decimals", "json(geometry)", "road_segments WHERE id = 1",
			`[[{"type": "LineString", "coordinates": [[31.51, -24.99], [31.51, -24.98101]]}]]`,
		},
		{"pride outline is 2.5 km from its anchor", "updated_at, polygon -> '$.coordinates[0][0]'", "lion_prides", `[["2023-05-01", [31.5548, -24.97]]]`},
		{"observations", "id, lat, lon, observed_on, source", "observations", `[["reports:r1", -24.98612, 31.51123, "2020-03-02", "reports"]]`},
		{"bounds include 20 km", "west, south, east, north", "park", `[[31.30154, -25.17986, 31.74846, -24.77014]]`},
		{"vegetation", "vegetation_group, geometry ->> 'type', west, north", "vegetation_polygons", `[["mopane", "Polygon", 31.5, -24.95]]`},
		{"gate times", "entrance_opens, camp_opens, closes", "gate_times WHERE month = 12", `[["05:30", "04:30", "18:30"]]`},
		{"source credits", "title, license, is_road_source", "source_credits", `[["Survey", "ODbL-1.0", 1], ["Reports", "CC0-1.0", 0]]`},
		{"record sources", "title, json(record_sources)", "source_credits", `[["Survey", []], ["Reports", ["reports"]]]`},
	}
	for _, testCase := range testCases {
		query := fmt.Sprintf("SELECT json_group_array(json_array(%s)) FROM %s", testCase.columns, testCase.source)
		assert.JSONEq(t, testCase.expected, f.queryValue(query), testCase.name)
	}
}

func TestLocationSensitiveRecordsReachNoFile(t *testing.T) {
	f := newFixture(t)
	names := []string{
		"White Rhinoceros", "white rhino", "Ceratotherium simum", "Ceratotherium simum simum", "Rhinoceros simus",
		"Witrenoster", "rhino", "Ceratotherium sp.",
	}
	for index, name := range names {
		f.data.AppendText("records/reports.csv", fmt.Sprintf("s%d,%s,-24.985,31.51,2021-01-01\n", index, name))
	}

	result, err := Build(t.Context(), f.options)

	require.NoError(t, err)
	assert.Equal(t, observation.SkipCounts{observation.SkipLocationSensitive: len(names)}, result.RecordFiles[0].SkipCounts)
	assert.Equal(t, newFixture(t).buildPack(), result.Manifest, "every hash equals that of a pack without the records")
}

func TestRecordInCornerOfBoundingBoxIsOutsideMap(t *testing.T) {
	f := newFixture(t)
	f.data.AppendText("records/reports.csv", "r2,Panthera leo,-25.17,31.32,2020-03-02\n")

	result, err := Build(t.Context(), f.options)

	require.NoError(t, err)
	assert.Equal(t, observation.SkipCounts{observation.SkipOutsideMap: 1}, result.RecordFiles[0].SkipCounts)
}

func TestRepeatedRecordCountsOnce(t *testing.T) {
	f := newFixture(t)
	f.data.AppendText("records/reports.csv", "r1,Panthera leo,-24.986,31.511,2020-03-02\n")

	f.buildPack()

	assert.Equal(t, "1", f.queryValue("SELECT sum(lion_count) FROM road_segments"))
}

func TestThinningLimitsObservationsButNotRoadCounts(t *testing.T) {
	f := newFixture(t)
	var rows strings.Builder
	for index := range 2499 {
		fmt.Fprintf(&rows, "extra%d,Panthera leo,-24.985,31.51,2021-01-01\n", index)
	}
	f.data.AppendText("records/reports.csv", rows.String())

	f.buildPack()

	assert.Equal(t, "2000", f.queryValue("SELECT count(*) FROM observations"))
	assert.Equal(t, "2500", f.queryValue("SELECT sum(lion_count) FROM road_segments"))
}
