package content_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/buildfixture"
	"veldmark/server/internal/content"
	"veldmark/server/internal/validation"
)

const (
	catsFile      = "species/mammals/cats.yaml"
	rhinosFile    = "species/mammals/rhinos.yaml"
	familiesFile  = "families/mammals.yaml"
	placesFile    = "places/camps.yaml"
	notesFile     = "field-notes/south.yaml"
	pridesFile    = "prides.yaml"
	gateTimesFile = "gate-times.yaml"
)

func loadContent(directory string) (*content.Content, error) {
	var report validation.Report
	loaded := content.Load(directory, &report)
	return loaded, report.Err()
}

func TestLoadTrimsBlockScalars(t *testing.T) {
	loaded, err := loadContent(buildfixture.WriteContent(t).Path)

	require.NoError(t, err)
	assert.Equal(t, "Hunts zebra.", loaded.Species[0].Feeding)
}

func TestLoadAcceptsPlantWithoutActivity(t *testing.T) {
	directory := buildfixture.WriteContent(t)
	directory.ReplaceText(catsFile, "category: mammal", "category: plant")
	directory.ReplaceText(catsFile, "  activity: both\n", "")

	_, err := loadContent(directory.Path)

	require.NoError(t, err)
}

func TestLoadAcceptsSensitiveNameInsideLongerWord(t *testing.T) {
	directory := buildfixture.WriteContent(t)
	directory.ReplaceText(placesFile, "N’wanetsi Camp", "Renosterpan")

	_, err := loadContent(directory.Path)

	require.NoError(t, err)
}

func TestLoadRecognisesProtectedSpeciesByScientificName(t *testing.T) {
	for _, name := range []string{"Ceratotherium simum", "Diceros bicornis", "Smutsia temminckii", "Warburgia salutaris", "Adenium swazicum"} {
		directory := buildfixture.WriteContent(t)
		directory.ReplaceText(catsFile, "Panthera leo", name)

		_, err := loadContent(directory.Path)

		assert.ErrorContains(t, err, catsFile+":1: isLocationSensitive must be true", name)
	}
}

func TestLoadReportsErrorWithFileAndLine(t *testing.T) {
	testCases := []struct{ name, file, oldText, newText, expected string }{
		{"syntax error", catsFile, "Lives in prides.", "Social: lives in prides.", ":16: mapping values are not allowed"},
		{"second document", familiesFile, "- { name: Rhino", "---\n- { name: Rhino", ": file has more than one YAML document"},
		{"unknown key", catsFile, "afrikaansName", "afrikaans", `:4: unknown key "afrikaans"`},
		{"unknown nested key", placesFile, "language", "tongue", `:9: unknown key "tongue"`},
		{"wrong type", placesFile, "lat: -24.99", "lat: south", ":4: cannot unmarshal !!str `south` into float64"},
		{"missing section", catsFile, "  habitat: Open plains.\n", "", ":1: habitat is required"},
		{"blank section", catsFile, "Open plains.", "' '", ":17: habitat is required"},
		{"no colours", catsFile, "[tan, brown]", "[]", ":10: colours is required"},
		{"unknown colour", catsFile, "[tan, brown]", "\n    - tan\n    - gold", `:12: colours[1] "gold" is not one of: black white`},
		{"unknown habitat", catsFile, "[grassland]", "[desert]", `:11: habitats[0] "desert" is not one of`},
		{"unknown size class", catsFile, "sizeClass: l", "sizeClass: big", `:9: sizeClass "big" is not one of`},
		{"non-adjacent size classes", catsFile, "sizeClass: l", "sizeClass: l\n  otherSizeClass: s", `:10: otherSizeClass "s" is not adjacent`},
		{"unknown activity", catsFile, "activity: both", "activity: dusk", `:12: activity "dusk" is not one of`},
		{"animal without activity", catsFile, "  activity: both\n", "", ":1: activity is required"},
		{"plant with activity", catsFile, "category: mammal", "category: plant", ":12: activity must be omitted for category plant"},
		{"malformed id", catsFile, "id: lion", "id: Lion King", `:1: id "Lion King" must consist of`},
		{"duplicate species id", rhinosFile, "id: white-rhinoceros", "id: lion", `:1: duplicate species id "lion", first defined at`},
		{"synonym of two species", rhinosFile, "Rhinoceros simus", "Felis leo", `:5: duplicate scientific name "felis leo"`},
		{"broken family link", catsFile, "family: Felidae", "family: Ursidae", `:8: family "Ursidae" is not defined`},
		{"broken species link", catsFile, "[white-rhinoceros]", "[tiger]", `:13: species id "tiger" is not defined`},
		{"species similar to itself", catsFile, "[white-rhinoceros]", "[lion]", ":13: similarSpecies has the species' own id"},
		{"duplicate family", familiesFile, "name: Rhinocerotidae", "name: Felidae", `:2: duplicate family "Felidae"`},
		{"unknown facility", placesFile, "[fuel]", "[casino]", `:6: facilities[0] "casino" is not one of`},
		{"historical place without history", placesFile, "type: camp", "type: historical", ":1: history is required for type historical"},
		{"meaning without source", placesFile, "    source: https://example.org/names\n", "", ":8: nameMeaning.source is required"},
		{"history without source", placesFile, "facilities: [fuel]", "history: { text: Old. }", ":6: history.source is required"},
		{"broken place link", notesFile, "placeId: nwanetsi", "placeId: nowhere", `:7: place id "nowhere" is not defined`},
		{"note on unknown species", notesFile, "[lion]", "[tiger]", `:8: species id "tiger" is not defined`},
		{"note on sensitive species", notesFile, "[lion]", "[white-rhinoceros]", ":8: speciesIds has the location-sensitive species"},
		{"protected species without flag", rhinosFile, "  isLocationSensitive: true\n", "", ":1: isLocationSensitive must be true"},
		{"protected species with false flag", rhinosFile, "Sensitive: true", "Sensitive: false", ":12: isLocationSensitive must be true"},
		{"sensitive note title", notesFile, "Lions on", "Rhinos on", `:2: title mentions a location-sensitive species: "rhinos"`},
		{"sensitive note body", notesFile, "under trees", "for a pangolin", ":3: body mentions a location-sensitive species"},
		{"sensitive place name", placesFile, "N’wanetsi Camp", "Rhino Camp", ":2: name mentions a location-sensitive species"},
		{"sensitive name meaning", placesFile, "Shining water", "Rhino wallow", ":8: nameMeaning.text mentions a location-sensitive species"},
		{"sensitive pride notes", pridesFile, "Twelve lions", "Hunts rhino calves", ":3: notes mentions a location-sensitive species"},
		{"negative radius", notesFile, "radiusM: 800", "radiusM: -1", ":6: radiusM -1 must be greater than 0"},
		{"pride without anchors", pridesFile, "\n    - { name: Bridge, lat: -24.97, lon: 31.53 }", " []", ":6: anchors is required"},
		{"malformed date", pridesFile, "2023-05-01", "May 2023", `:5: updatedAt "May 2023" is not a date`},
		{"malformed time", gateTimesFile, "'05:30'", "'5:30'", `:1: entranceOpens "5:30" is not a time`},
		{"missing month", gateTimesFile, "[4, 5,", "[5,", ": month 4 is not defined"},
		{"duplicate month", gateTimesFile, "[4, 5,", "[3, 4, 5,", ":2: duplicate month 3"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			directory := buildfixture.WriteContent(t)
			directory.ReplaceText(testCase.file, testCase.oldText, testCase.newText)

			_, err := loadContent(directory.Path)

			require.ErrorContains(t, err, testCase.file+testCase.expected)
		})
	}
}

func TestLoadReportsDuplicateIDs(t *testing.T) {
	expectedByFile := map[string]string{
		placesFile: `duplicate place id "nwanetsi"`,
		notesFile:  `duplicate field note id "plains"`,
		pridesFile: `duplicate pride id "river"`,
	}
	for file, expected := range expectedByFile {
		t.Run(file, func(t *testing.T) {
			directory := buildfixture.WriteContent(t)
			directory.AppendText(file, directory.ReadFile(file))

			_, err := loadContent(directory.Path)

			require.ErrorContains(t, err, expected)
		})
	}
}

func TestLoadReportsMissingDirectory(t *testing.T) {
	directory := buildfixture.WriteContent(t)
	directory.RemovePath("field-notes")

	_, err := loadContent(directory.Path)

	require.ErrorContains(t, err, "field-notes: no such file or directory")
}
