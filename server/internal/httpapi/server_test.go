package httpapi_test

import (
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/database/databasetest"
	"veldmark/server/internal/httpapi"
)

func TestServerRecoversFromDatabaseOutages(t *testing.T) {
	t.Parallel()
	proxy := databasetest.StartProxy(t, databasetest.Create(t))
	proxy.SetDown(true)
	server := startServer(t, httpapi.Options{Database: databasetest.Open(t, proxy.URL)})

	// The first outage precedes startup; the second one closes pooled connections.
	for range 2 {
		proxy.SetDown(true)
		server.advanceClock(maxFeedDelay)
		assertErrorResponse(t, server.get(feedPath), http.StatusServiceUnavailable, "the database is unavailable")
		assertErrorResponse(t, server.get("/observations?speciesId=lion"), http.StatusServiceUnavailable, "the database is unavailable")
		assert.JSONEq(t, `{"isDatabaseReachable": false, "packVersion": "v1"}`, string(server.get("/healthz").body))
		assert.Equal(t, http.StatusOK, server.get(tilesPath).status)

		proxy.SetDown(false)
		server.advanceClock(maxFeedDelay)
		assert.Equal(t, http.StatusOK, server.get(feedPath).status)
		assert.JSONEq(t, `{"isDatabaseReachable": true, "packVersion": "v1"}`, string(server.get("/healthz").body))
	}
}

func TestServerRunsWithoutPack(t *testing.T) {
	t.Parallel()
	server := startServer(t, httpapi.Options{Packs: catalog.NewWatcher(t.Context(), t.TempDir(), slog.New(slog.DiscardHandler))})

	assert.JSONEq(t, `{"isDatabaseReachable": false, "packVersion": null}`, string(server.get("/healthz").body))
	assertErrorResponse(t, server.get(manifestPath), http.StatusServiceUnavailable, "no pack is published")
}

func TestShutdownWaitsForRequestInProgress(t *testing.T) {
	t.Parallel()
	matcher := newBlockedMatcher()
	server := startServer(t, httpapi.Options{PlantMatcher: matcher})
	status := make(chan int, 1)
	go func() { status <- server.postPhotos([][]byte{encodeJPEG(t, 8, 8)}).status }()
	<-matcher.calls

	stopResult := make(chan error, 1)
	go func() { stopResult <- server.stop() }()
	require.Eventually(t, func() bool { return !isListening(server) }, 5*time.Second, 10*time.Millisecond)

	assert.Empty(t, stopResult)
	close(matcher.release)
	assert.Equal(t, http.StatusOK, <-status)
	assert.NoError(t, <-stopResult)
}

func isListening(server *testServer) bool {
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.url, "http://"))
	if err == nil {
		connection.Close()
	}
	return err == nil
}
