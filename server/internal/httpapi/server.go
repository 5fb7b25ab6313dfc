// Package httpapi serves the API that api/openapi.yaml describes, and the pack's files.
package httpapi

import (
	"context"
	"log/slog"
	"net"
	"net/netip"
	"time"

	"github.com/gofiber/fiber/v3"
	recovery "github.com/gofiber/fiber/v3/middleware/recover"
	"golang.org/x/sync/semaphore"

	"veldmark/server/api"
	"veldmark/server/internal/catalog"
	"veldmark/server/internal/database"
	"veldmark/server/internal/observation"
	"veldmark/server/internal/sighting"
)

const (
	queryTimeout = 3 * time.Second
	// The read and write timeouts allow an upload and the largest pack file on a weak signal.
	readTimeout     = 90 * time.Second
	writeTimeout    = 15 * time.Minute
	idleTimeout     = 75 * time.Second
	shutdownTimeout = 10 * time.Second
	// maxHeaderBytes leaves room for the headers and cookies that a proxy forwards.
	maxHeaderBytes = 16 << 10
	// writeBufferBytes lets a thumbnail or a typical feed leave in one system call with its headers.
	writeBufferBytes = 32 << 10
)

// Options holds the dependencies of a Server.
type Options struct {
	Packs        *catalog.Watcher
	Database     *database.Database
	PlantMatcher PlantMatcher
	// TrustedProxies are the peers whose X-Forwarded-For header identifies the client.
	TrustedProxies []netip.Prefix
	Now            func() time.Time
	Logger         *slog.Logger
}

// Server is the HTTP server.
type Server struct {
	app *fiber.App
}

// handlers implements api.ServerInterface.
type handlers struct {
	Options
	feed         *feedCache
	observations *observation.Store
	uploadSlots  *semaphore.Weighted
	matchSlots   *semaphore.Weighted
}

// NewServer registers every route.
func NewServer(options Options) *Server {
	routes := &handlers{
		Options:      options,
		feed:         &feedCache{store: sighting.NewStore(options.Database), packs: options.Packs, now: options.Now},
		observations: observation.NewStore(options.Database),
		uploadSlots:  semaphore.NewWeighted(maxConcurrentUploads),
		matchSlots:   semaphore.NewWeighted(maxConcurrentMatches),
	}
	proxyRanges := make([]string, len(options.TrustedProxies))
	for index, prefix := range options.TrustedProxies {
		proxyRanges[index] = prefix.String()
	}
	app := fiber.New(fiber.Config{
		ErrorHandler:    routes.handleError,
		CaseSensitive:   true,
		UnescapePath:    true,
		ReadTimeout:     readTimeout,
		WriteTimeout:    writeTimeout,
		IdleTimeout:     idleTimeout,
		ReadBufferSize:  maxHeaderBytes,
		WriteBufferSize: writeBufferBytes,
		// Streaming lets a handler refuse an upload before it is buffered.
		BodyLimit:                    maxUploadBytes,
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,

		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: proxyRanges},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
	})
	if options.Logger.Enabled(context.Background(), slog.LevelDebug) {
		app.Use(routes.logRequest)
	}
	app.Use(recovery.New(recovery.Config{EnableStackTrace: true}))
	app.Post("/identify/plant", newUploadRateLimiter())
	api.RegisterHandlers(app, routes)
	app.Get("/pack/*", routes.getPackFile)
	return &Server{app: app}
}

// Serve accepts connections until ctx is done, then lets requests in progress finish.
func (server *Server) Serve(ctx context.Context, listener net.Listener) error {
	return server.app.Listener(listener, fiber.ListenConfig{
		GracefulContext:       ctx,
		ShutdownTimeout:       shutdownTimeout,
		DisableStartupMessage: true,
	})
}

func (h *handlers) logRequest(c fiber.Ctx) error {
	startedAt := h.Now()
	err := c.Next()
	status := c.Response().StatusCode()
	if err != nil {
		status, _ = mapError(err)
	}
	h.Logger.Debug("request", "method", c.Method(), "path", c.Path(), "status", status, "duration", h.Now().Sub(startedAt))
	return err
}
