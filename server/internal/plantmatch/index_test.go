package plantmatch_test

import (
	"context"
	"image"
	"image/color"
	"io/fs"
	"os"
	"path/filepath"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/plantmatch"
)

func TestBuildIndexRejectsMissingFile(t *testing.T) {
	reference := plantmatch.Reference{SpeciesID: "grass", FilePath: filepath.Join(t.TempDir(), "missing.jpg"), IsPlant: true}

	_, err := plantmatch.BuildIndex(t.Context(), []plantmatch.Reference{reference})

	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestBuildIndexNamesCorruptFile(t *testing.T) {
	reference := writeReference(t, grass, grass.generatePhoto(0))
	require.NoError(t, os.Truncate(reference.FilePath, 100))

	_, err := plantmatch.BuildIndex(t.Context(), []plantmatch.Reference{reference})

	assert.ErrorContains(t, err, reference.FilePath)
}

func TestBuildIndexStopsWhenCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := plantmatch.BuildIndex(ctx, []plantmatch.Reference{writeReference(t, grass, grass.generatePhoto(0))})

	assert.ErrorIs(t, err, context.Canceled)
}

func TestIndexWithoutPlantsMatchesNothing(t *testing.T) {
	index := buildTestIndex(t, animal)

	assert.Empty(t, index.MatchPhotos([]image.Image{grass.generatePhoto(querySeed)}))
}

func TestIdenticalFlatReferencesScoreEqually(t *testing.T) {
	illustration := imaging.PasteCenter(imaging.New(200, 200, color.White), imaging.New(60, 60, color.Black))
	references := []plantmatch.Reference{writeReference(t, grass, illustration), writeReference(t, fern, illustration)}
	index, err := plantmatch.BuildIndex(t.Context(), references)
	require.NoError(t, err)

	matches := index.MatchPhotos([]image.Image{illustration})

	require.Len(t, matches, 2)
	assert.Positive(t, matches[0].Score)
	assert.InDelta(t, matches[0].Score, matches[1].Score, 1e-9)
}
