package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSplitBySpeciesAlternatesSortedIDs(t *testing.T) {
	photos := []labelledPhoto{{SpeciesID: "baobab"}, {SpeciesID: "marula"}, {SpeciesID: "aloe"}, {SpeciesID: "baobab"}}

	tuning, _ := splitBySpecies(photos, false)
	heldOut, _ := splitBySpecies(photos, true)

	assert.Equal(t, []labelledPhoto{{SpeciesID: "marula"}, {SpeciesID: "aloe"}}, tuning)
	assert.Equal(t, []labelledPhoto{{SpeciesID: "baobab"}, {SpeciesID: "baobab"}}, heldOut)
}
