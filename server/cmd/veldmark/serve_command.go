package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"sync"

	"github.com/spf13/cobra"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/httpapi"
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
