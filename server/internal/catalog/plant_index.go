package catalog

import (
	"context"
	"errors"
	"image"
	"log/slog"
	"sync"
	"sync/atomic"

	"veldmark/server/internal/plantmatch"
)

// ErrNoPlantIndex means that no pack's photos have been indexed yet.
var ErrNoPlantIndex = errors.New("the plant index is not ready")

// PlantIndex matches photos against the most recently indexed pack. It is safe for concurrent use.
type PlantIndex struct {
	logger         *slog.Logger
	index          atomic.Pointer[plantmatch.Index]
	firstBuildDone chan struct{}
	firstBuildOnce sync.Once
}

// NewPlantIndex returns an index that is not ready until Rebuild succeeds.
func NewPlantIndex(logger *slog.Logger) *PlantIndex {
	return &PlantIndex{logger: logger, firstBuildDone: make(chan struct{})}
}

// Rebuild indexes the photos of pack. Until it succeeds, matches use the previous index.
func (plantIndex *PlantIndex) Rebuild(ctx context.Context, pack *Pack) {
	defer plantIndex.firstBuildOnce.Do(func() { close(plantIndex.firstBuildDone) })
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

// MatchPhotos ranks plant species for photos. It waits for the first Rebuild, and returns
// ErrNoPlantIndex if that fails or ctx is done first.
func (plantIndex *PlantIndex) MatchPhotos(ctx context.Context, photos []image.Image) ([]plantmatch.Match, error) {
	select {
	case <-plantIndex.firstBuildDone:
	case <-ctx.Done():
	}
	index := plantIndex.index.Load()
	if index == nil {
		return nil, ErrNoPlantIndex
	}
	return index.MatchPhotos(photos), nil
}
