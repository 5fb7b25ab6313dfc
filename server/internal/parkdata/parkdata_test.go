package parkdata_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/buildfixture"
	"veldmark/server/internal/parkdata"
	"veldmark/server/internal/taxonomy"
	"veldmark/server/internal/validation"
)

const (
	datasetFile = "dataset.json"
	creditsFile = "media/credits.csv"
	roadsFile   = "map/roads.geojson"
)

func loadData(directory buildfixture.Directory) (*parkdata.Data, error) {
	lion := taxonomy.Species{ID: "lion", ScientificName: "Panthera leo", ScientificSynonyms: []string{"Felis leo"}}
	var report validation.Report
	data := parkdata.Load(directory.Path, parkdata.Options{
		CheckLabel: func(string) error { return nil },
		Species:    taxonomy.NewIndex([]taxonomy.Species{lion}),
	}, &report)
	return data, report.Err()
}

func TestLoadClassifiesRoads(t *testing.T) {
	classByTags := map[string]string{
		`"surface":"asphalt"`:                    parkdata.RoadClassTar,
		`"surface":"paved"`:                      parkdata.RoadClassTar,
		`"surface":"paving_stones"`:              parkdata.RoadClassTar,
		`"surface":"concrete","access":"permit"`: parkdata.RoadClassTar,
		`"surface":"dirt"`:                       parkdata.RoadClassGravel,
		`"surface":null`:                         parkdata.RoadClassGravel,
		`"surface":"asphalt","access":"private"`: parkdata.RoadClassClosed,
		`"access":"no"`:                          parkdata.RoadClassClosed,
	}
	for tags, expected := range classByTags {
		directory := buildfixture.WriteParkData(t)
		directory.ReplaceText(roadsFile, `"surface":"asphalt"`, tags)

		data, err := loadData(directory)

		require.NoError(t, err)
		assert.Equal(t, expected, data.Map.Roads[0].Tags.Class, tags)
	}
}

func TestLoadDropsPlaceholderWaterName(t *testing.T) {
	directory := buildfixture.WriteParkData(t)
	directory.ReplaceText(datasetFile, `"map/roads.geojson"`, `"map/roads.geojson", "map/water.geojson"`)
	directory.WriteFile("map/water.geojson",
		buildfixture.FormatGeoJSON(`{"name":"Unknown"}`, "Polygon", `[[[31.5,-25],[31.6,-25],[31.6,-24.9],[31.5,-25]]]`))

	data, err := loadData(directory)

	require.NoError(t, err)
	assert.Empty(t, data.Map.WaterBodies[0].Name)
}

func TestLoadReportsInvalidValues(t *testing.T) {
	testCases := []struct{ name, file, oldText, newText, expected string }{
		{"null license", datasetFile, `"CC0-1.0"`, "null", `: sources[1] "Reports": license is null`},
		{"no attribution", datasetFile, `"Visitors"`, `""`, `: sources[1] "Reports": attribution is required`},
		{"absent source path", datasetFile, "records/reports.csv", "records/old.csv", `: sources[1] "Reports": path "records/old.csv" does not exist`},
		{"unknown dataset key", datasetFile, "isSample", "sample", `: json: unknown field "sample"`},
		{"no author", creditsFile, "Ben Lens", "", ":3: author is required"},
		{"no media license", creditsFile, "CC BY 4.0", " ", ":2: license is required"},
		{"unknown species", creditsFile, "Felis leo", "Panthera tigris", `:3: scientific_name "Panthera tigris" is not in the guide`},
		{"duplicate file", creditsFile, "lion-a.jpg", "lion-b.jpg", `:3: duplicate file "photos/lion-b.jpg", also on line 2`},
		{"file outside media", creditsFile, "photos/lion-a.jpg", "../lion-a.jpg", `:3: file "../lion-a.jpg" must match`},
		{"no duration", creditsFile, ",4.5", ",", `:4: duration_sec "" is not a positive number`},
		{"duration that is not a number", creditsFile, ",4.5", ",NaN", `:4: duration_sec "NaN" is not a positive number`},
		{"second sound", creditsFile, "4.5\n", "4.5\nsounds/cub.mp3,Panthera leo,,Dee,CC0,,2\n", `:5: species "lion" already has a sound on line 4`},
		{"wrong geometry type", roadsFile, "LineString", "MultiPoint", ": features[0]: geometry is a MultiPoint, expected a LineString"},
		{"one-point line", roadsFile, "[31.51,-24.99],", "", ": features[0]: a LineString needs at least 2 positions"},
		{"projected coordinates", roadsFile, "[31.51,-24.99]", "[350000,7230000]", ": features[0]: coordinates near"},
		{"open ring", "map/boundary.geojson", ",[31.5,-25]]]", "]]", ": features[0]: a Polygon needs closed rings"},
		{"unknown vegetation group", "map/vegetation.geojson", `"mopane"`, `"tundra"`, `: features[0]: group "tundra" is not one of`},
		{"malformed GeoJSON", "map/rivers.geojson", "}}]}", "", ": unexpected end of JSON input"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			directory := buildfixture.WriteParkData(t)
			directory.ReplaceText(testCase.file, testCase.oldText, testCase.newText)

			_, err := loadData(directory)

			require.ErrorContains(t, err, testCase.file+testCase.expected)
		})
	}
}

func TestLoadReportsUnlistedFiles(t *testing.T) {
	expectedByFile := map[string]string{
		"records/extra.csv":      "no source in dataset.json lists",
		"map/stream.geojson":     "file is not one of",
		"media/photos/extra.jpg": "file has no row in media/credits.csv",
	}
	for file, expected := range expectedByFile {
		t.Run(file, func(t *testing.T) {
			directory := buildfixture.WriteParkData(t)
			directory.WriteFile(file, "")

			_, err := loadData(directory)

			require.ErrorContains(t, err, file+": "+expected)
		})
	}
}

func TestLoadReportsMissingRequiredFiles(t *testing.T) {
	_, err := loadData(buildfixture.NewDirectory(t))

	for _, file := range []string{datasetFile, creditsFile, roadsFile, "map/boundary.geojson", "map/rivers.geojson"} {
		require.ErrorContains(t, err, file+": no such file or directory")
	}
}

func TestLoadIgnoresHiddenFiles(t *testing.T) {
	directory := buildfixture.WriteParkData(t)
	directory.WriteFile("records/.DS_Store", "")

	_, err := loadData(directory)

	require.NoError(t, err)
}
