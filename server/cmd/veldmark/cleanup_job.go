package main

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/observation"
	"veldmark/server/internal/sighting"
)

const (
	cleanupInterval = 10 * time.Minute
	cleanupTimeout  = time.Minute
)

// scheduleCleanup runs deleteObsoleteRows every cleanupInterval until ctx is done.
func scheduleCleanup(ctx context.Context, deps dependencies, packs *catalog.Watcher, logger *slog.Logger) {
	scheduler := cron.New()
	scheduler.Schedule(cron.Every(cleanupInterval), cron.FuncJob(func() {
		if deletedCount, err := deleteObsoleteRows(ctx, deps, packs); err != nil {
			logger.WarnContext(ctx, "cleanup failed", "error", err)
		} else if deletedCount > 0 {
			logger.InfoContext(ctx, "cleanup finished", "deletedCount", deletedCount)
		}
	}))
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// deleteObsoleteRows deletes expired sightings, and the rows of species that became
// location-sensitive after they were stored.
func deleteObsoleteRows(ctx context.Context, deps dependencies, packs *catalog.Watcher) (int64, error) {
	ctx, cancel := context.WithTimeout(ctx, cleanupTimeout)
	defer cancel()
	sightings := sighting.NewStore(deps.database)
	expiredCount, err := sightings.DeleteExpired(ctx, deps.now())
	if err != nil {
		return 0, err
	}
	pack, err := packs.Current()
	if err != nil {
		return expiredCount, err
	}
	sightingCount, sightingsErr := sightings.DeleteSpecies(ctx, pack.Species.SensitiveIDs())
	observationCount, observationsErr := observation.NewStore(deps.database).DeleteSpecies(ctx, pack.Species.SensitiveIDs())
	return expiredCount + sightingCount + observationCount, errors.Join(sightingsErr, observationsErr)
}
