package content_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/searchkey"
)

const repositoryContentDirectory = "../../../content"

func TestRepositorySpeciesShareNoText(t *testing.T) {
	loaded, err := loadContent(repositoryContentDirectory)
	require.NoError(t, err)

	speciesIDByText := map[string]string{}
	for _, species := range loaded.Species {
		for _, text := range []string{species.Feeding, species.Behaviour, species.Habitat, species.FieldNotes} {
			key := searchkey.Normalize(text)
			if otherID, exists := speciesIDByText[key]; exists {
				t.Errorf("species %s and %s share the text %q", otherID, species.ID, text)
			}
			speciesIDByText[key] = species.ID
		}
	}
}

func TestRepositoryMarksPoachedSpeciesAsLocationSensitive(t *testing.T) {
	loaded, err := loadContent(repositoryContentDirectory)
	require.NoError(t, err)

	var sensitiveNames []string
	for _, species := range loaded.Species {
		if species.IsLocationSensitive {
			sensitiveNames = append(sensitiveNames, species.ScientificName)
		}
	}
	assert.Subset(t, sensitiveNames, []string{
		"Ceratotherium simum", "Diceros bicornis", "Smutsia temminckii", "Warburgia salutaris", "Adenium swazicum",
	})
}
