package catalog_test

import (
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/catalog/catalogtest"
	"veldmark/server/internal/plantmatch"
)

func TestLoadListsEveryPhotoAsReference(t *testing.T) {
	packDirectory := filepath.Join(t.TempDir(), "pack #1 at 100%")
	catalogtest.Publish(t, packDirectory, "v1")

	pack, err := catalog.Load(t.Context(), packDirectory)

	require.NoError(t, err)
	assert.Equal(t, []plantmatch.Reference{
		{SpeciesID: "baobab", FilePath: filepath.Join(packDirectory, "media/baobab.jpg"), IsPlant: true},
		{SpeciesID: "lion", FilePath: filepath.Join(packDirectory, "media/lion.jpg")},
		{SpeciesID: "marula", FilePath: filepath.Join(packDirectory, "media/marula.jpg"), IsPlant: true},
	}, pack.Photos)
}

func TestDescribePosition(t *testing.T) {
	gazetteer := catalogtest.Load(t).Gazetteer
	for expected, position := range map[string]orb.Point{
		"S100 near Satara":             {31.8, -24.41},
		"S100 near Gudzani Dam":        {31.92, -24.412},
		"Near Satara":                  {31.78, -24.37},
		"S100, 17 km from Gudzani Dam": {32.1, -24.41},
		"21 km from Satara":            {31.78, -24.2},
	} {
		assert.Equal(t, expected, gazetteer.DescribePosition(position))
	}
}

func TestDescribePositionPrefersCampWithin5KmToNearerPicnicSite(t *testing.T) {
	gazetteer := catalogtest.Load(t).Gazetteer

	assert.Equal(t, "Near Satara", gazetteer.DescribePosition(orb.Point{31.75, -24.39}), "3 km from the camp")
	assert.Equal(t, "Near Satara Day Visitors’ Area", gazetteer.DescribePosition(orb.Point{31.72, -24.39}), "6 km from the camp")
}
