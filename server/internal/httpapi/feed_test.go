package httpapi_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"veldmark/server/api"
	"veldmark/server/internal/catalog/catalogtest"
	"veldmark/server/internal/httpapi"
	"veldmark/server/internal/sighting"
)

const (
	feedPath     = "/sightings/daily"
	maxFeedDelay = 5 * time.Second
)

func makeLionSighting(id string, age time.Duration) *sighting.Sighting {
	return &sighting.Sighting{ID: id, SpeciesID: "lion", Lat: -24.99, Lon: 31.59, PlaceName: "Satara", ReportedAt: startTime.Add(-age)}
}

func TestFeedListsLast72Hours(t *testing.T) {
	t.Parallel()
	server := startServerWithDatabase(t)
	server.insertRow(makeLionSighting("recent", 2*time.Hour))
	server.insertRow(makeLionSighting("expired", 80*time.Hour))

	received := server.get(feedPath)

	assert.JSONEq(t, `{"items": [{"id": "recent", "speciesId": "lion", "lat": -24.99, "lon": 31.59,
		"placeName": "Satara", "reportedAt": "2026-04-23T08:00:00Z"}]}`, string(received.body))
	assert.Equal(t, "no-cache", received.header.Get("Cache-Control"))
}

func TestFeedAnswersMatchingETagWith304(t *testing.T) {
	t.Parallel()
	server := startServerWithDatabase(t)
	etag := server.get(feedPath).header.Get("ETag")

	for _, ifNoneMatch := range []string{etag, "W/" + etag, `"other", ` + etag} {
		received := server.get(feedPath, "If-None-Match: "+ifNoneMatch, "Cache-Control: no-cache")
		assert.Equal(t, http.StatusNotModified, received.status, ifNoneMatch)
		assert.Equal(t, etag, received.header.Get("ETag"))
	}
}

func TestFeedShowsChangeWithinFiveSeconds(t *testing.T) {
	t.Parallel()
	server := startServerWithDatabase(t)
	etag := server.get(feedPath).header.Get("ETag")
	server.insertRow(makeLionSighting("new", 0))

	server.advanceClock(maxFeedDelay)

	assert.Len(t, decodeBody[api.DailyFeed](t, server.get(feedPath, "If-None-Match: "+etag), http.StatusOK).Items, 1)
}

func TestInstancesAgreeOnETag(t *testing.T) {
	t.Parallel()
	first := startServerWithDatabase(t)
	second := startServer(t, httpapi.Options{Database: first.database})
	first.insertRow(makeLionSighting("shared", 0))

	second.advanceClock(time.Hour)

	assert.Equal(t, http.StatusNotModified, second.get(feedPath, "If-None-Match: "+first.get(feedPath).header.Get("ETag")).status)
}

func TestConcurrentFeedRequestsShareOneQuery(t *testing.T) {
	t.Parallel()
	server := startServerWithDatabase(t)
	var queryCount atomic.Int64
	require.NoError(t, server.database.ORM.Callback().Query().Register("count", func(*gorm.DB) { queryCount.Add(1) }))

	var clients sync.WaitGroup
	for range 20 {
		clients.Go(func() { assert.Equal(t, http.StatusOK, server.get(feedPath).status) })
	}
	clients.Wait()

	assert.EqualValues(t, 1, queryCount.Load())
}

func TestFeedOmitsSpeciesThatBecameSensitive(t *testing.T) {
	t.Parallel()
	server := startServerWithDatabase(t)
	server.insertRow(makeLionSighting("stored", 0))

	catalogtest.Publish(t, server.packDirectory, "v2", catalogtest.MakeLionSensitive)
	server.get(manifestPath)

	assert.JSONEq(t, `{"items": []}`, string(server.get(feedPath).body))
}
