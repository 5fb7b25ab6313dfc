package taxonomy_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"veldmark/server/internal/taxonomy"
)

var index = taxonomy.NewIndex([]taxonomy.Species{
	{ID: "lion", CommonName: "Lion", ScientificName: "Panthera leo", AfrikaansName: "Leeu", OtherNames: []string{"Big Cat", "Big Game"}},
	{
		ID: "leopard", CommonName: "Leopard", ScientificName: "Panthera pardus",
		OtherNames: []string{"Panther", "Big Cat", "Lion"}, ScientificSynonyms: []string{"Felis pardus"},
	},
	{ID: "black-kite", CommonName: "Black Kite", ScientificName: "Milvus migrans"},
	{
		ID: "yellow-billed-kite", CommonName: "Yellow-billed Kite", ScientificName: "Milvus aegyptius",
		ScientificSynonyms: []string{"Milvus migrans parasitus"},
	},
	{
		ID: "black-rhinoceros", CommonName: "Black Rhinoceros", ScientificName: "Diceros bicornis",
		OtherNames: []string{"Big Game"}, IsLocationSensitive: true,
	},
})

func TestResolveFindsSpecies(t *testing.T) {
	for name, expectedID := range map[string]string{
		"black-kite":                           "black-kite",
		" YELLOW BILLED  kite ":                "yellow-billed-kite",
		"Panther":                              "leopard",
		"Lion":                                 "lion",
		"Leeu":                                 "lion",
		"panthera leo":                         "lion",
		"Panthera leo melanochaita":            "lion",
		"Panthera leo (Linnaeus, 1758)":        "lion",
		"Panthera (Leo) leo":                   "lion",
		"Felis pardus Linnaeus, 1758":          "leopard",
		"Milvus migrans migrans":               "black-kite",
		"Milvus migrans ssp. parasitus Daudin": "yellow-billed-kite",
	} {
		species, isFound := index.Resolve(name)
		assert.True(t, isFound, name)
		assert.Equal(t, expectedID, species.ID, name)
	}
}

func TestResolveRefusesUncertainNames(t *testing.T) {
	for _, name := range []string{"", "Panthera", "Panthera sp.", "Panthera cf. leo", "Panthera leo × pardus", "Black Kite nest", "Big Cat"} {
		_, isFound := index.Resolve(name)
		assert.False(t, isFound, name)
	}
}

func TestResolvePrefersSensitiveSpeciesForSharedName(t *testing.T) {
	species, _ := index.Resolve("Big Game")

	assert.True(t, species.IsLocationSensitive)
}
