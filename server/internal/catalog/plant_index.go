package catalog

import (
	"context"
	"errors"
	"image"
	"log/slog"
	"sync/atomic"

	"veldmark/server/internal/plantmatch"
)

// ErrNoPlantIndex means that no pack's photos have been indexed yet.
var ErrNoPlantIndex = errors.New("the plant index is not ready")

// PlantIndex matches photos against the most recently indexed pack. It is safe for concurrent use.
type PlantIndex struct {
	logger *slog.Logger
	index  atomic.Pointer[plantmatch.Index]
}

// NewPlantIndex returns an index that is not ready until Rebuild succeeds.
func NewPlantIndex(logger *slog.Logger) *PlantIndex {
	return &PlantIndex{logger: logger}
}

// Rebuild indexes the photos of pack. Until it succeeds, matches use the previous index.
func (plantIndex *PlantIndex) Rebuild(ctx context.Context, pack *Pack) {
	index, err := plantmatch.BuildIndex(ctx, pack.Photos)
	if ctx.Err() != nil {
		return
	}
	if err != nil {
		plantIndex.logger.ErrorContext(ctx, "plant index not built", "version", pack.Manifest.Version, "error", err)
		return
	}
	plantIndex.index.Store(index)
	plantIndex.logger.InfoContext(ctx, "plant index built", "version", pack.Manifest.Version, "photoCount", len(pack.Photos))
}

// MatchPhotos ranks plant species for photos, or returns ErrNoPlantIndex.
func (plantIndex *PlantIndex) MatchPhotos(_ context.Context, photos []image.Image) ([]plantmatch.Match, error) {
	index := plantIndex.index.Load()
	if index == nil {
		return nil, ErrNoPlantIndex
	}
	return index.MatchPhotos(photos), nil
}
