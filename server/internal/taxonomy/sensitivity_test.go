package taxonomy_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"veldmark/server/internal/taxonomy"
)

var sensitivityIndex = taxonomy.NewIndex([]taxonomy.Species{
	{
		ID: "white-rhinoceros", CommonName: "White Rhinoceros", ScientificName: "Ceratotherium simum",
		AfrikaansName: "Witrenoster", IsLocationSensitive: true,
	},
	{ID: "summer-impala-lily", CommonName: "Summer Impala Lily", ScientificName: "Adenium swazicum", IsLocationSensitive: true},
	{ID: "impala-lily", CommonName: "Impala Lily", ScientificName: "Adenium multiflorum"},
	{ID: "rhinoceros-beetle", CommonName: "Rhinoceros Beetle", ScientificName: "Oryctes boas"},
})

func TestFindSensitiveMentionMatchesWholeWords(t *testing.T) {
	for text, expected := range map[string]string{
		"with two rhinos at Transport Dam": "rhinos",
		"RHINO/lion":                       "rhino",
		"a rhino’s midden":                 "rhinos",
		"2rhinoceroses":                    "rhinoceroses",
		"twee witrenosters":                "witrenosters",
		"near Ceratotherium":               "ceratotherium",
		"Pangolin!":                        "pangolin",
		"under a pepper-bark":              "pepper bark",
		"among summer impala lilies":       "summer impala lilies",
	} {
		mention, _ := sensitivityIndex.FindSensitiveMention(text)
		assert.Equal(t, expected, mention, text)
	}
}

func TestFindSensitiveMentionIgnoresOtherNames(t *testing.T) {
	for _, text := range []string{"", "Renosterpan", "Rhinopomastus", "White River", "impala lilies in summer", "Adenium multiflorum"} {
		_, isMentioned := sensitivityIndex.FindSensitiveMention(text)
		assert.False(t, isMentioned, text)
	}
}

func TestIsSensitiveNameRecognisesNamesOutsideGuide(t *testing.T) {
	for _, name := range []string{"rhino", "Rhinoceros", "pangolin", "Ceratotherium sp."} {
		assert.True(t, sensitivityIndex.IsSensitiveName(name), name)
	}
}

func TestIsSensitiveNameIgnoresNameOfAnotherGuideSpecies(t *testing.T) {
	assert.False(t, sensitivityIndex.IsSensitiveName("Rhinoceros Beetle"))
}
