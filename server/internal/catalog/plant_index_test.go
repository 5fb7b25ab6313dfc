package catalog_test

import (
	"context"
	"image"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/catalog/catalogtest"
	"veldmark/server/internal/plantmatch"
)

var queryPhotos = []image.Image{image.NewGray(image.Rect(0, 0, 96, 96))}

func TestMatchPhotosWaitsForFirstBuild(t *testing.T) {
	pack := catalogtest.Load(t)
	index := catalog.NewPlantIndex(slog.New(slog.DiscardHandler))
	time.AfterFunc(50*time.Millisecond, func() { index.Rebuild(t.Context(), pack) })

	_, err := index.MatchPhotos(t.Context(), queryPhotos)

	assert.NoError(t, err)
}

func TestMatchPhotosStopsWaitingAtDeadline(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), time.Millisecond)
	defer cancel()

	_, err := catalog.NewPlantIndex(slog.New(slog.DiscardHandler)).MatchPhotos(ctx, queryPhotos)

	assert.ErrorIs(t, err, catalog.ErrNoPlantIndex)
}

func TestFailedRebuildKeepsPreviousIndex(t *testing.T) {
	index := catalog.NewPlantIndex(slog.New(slog.DiscardHandler))
	index.Rebuild(t.Context(), catalogtest.Load(t))

	index.Rebuild(t.Context(), &catalog.Pack{Photos: []plantmatch.Reference{{SpeciesID: "baobab", FilePath: "missing.jpg", IsPlant: true}}})

	_, err := index.MatchPhotos(t.Context(), queryPhotos)
	assert.NoError(t, err)
}
