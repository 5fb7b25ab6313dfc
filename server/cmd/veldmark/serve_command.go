package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
	"github.com/spf13/cobra"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/httpapi"
	"veldmark/server/internal/observation"
	"veldmark/server/internal/sighting"
)

const (
	cleanupInterval = 10 * time.Minute
	cleanupTimeout  = time.Minute
)

func newServeCommand(env environment) *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and the pack in PACK_DIR on LISTEN_ADDRESS",
		Args:  cobra.NoArgs,
		RunE:  env.withDependencies(runServer),
	}
}

func runServer(command *cobra.Command, _ []string, deps dependencies) error {
	logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: deps.settings.LogLevel}))
	var background sync.WaitGroup
	defer background.Wait()
	ctx, cancel := context.WithCancel(command.Context())
	defer cancel()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", deps.settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	packs := catalog.NewWatcher(ctx, deps.settings.PackDirectory, logger)
	plantIndex := catalog.NewPlantIndex(logger)
	background.Go(func() { packs.Run(ctx, plantIndex.Rebuild) })
	background.Go(func() { scheduleCleanup(ctx, deps, packs, logger) })

	server := httpapi.NewServer(httpapi.Options{
		Packs:          packs,
		Database:       deps.database,
		PlantMatcher:   plantIndex,
		TrustedProxies: deps.settings.TrustedProxies,
		Now:            deps.now,
		Logger:         logger,
	})
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	defer logger.InfoContext(ctx, "stopped")
	return server.Serve(ctx, listener)
}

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
