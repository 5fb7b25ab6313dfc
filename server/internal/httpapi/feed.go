package httpapi

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gofiber/fiber/v3"

	"veldmark/server/api"
	"veldmark/server/internal/catalog"
	"veldmark/server/internal/sighting"
)

// feedTTL plus queryTimeout bounds the delay before a change shows in the feed.
const feedTTL = time.Second

// feedCache holds the encoded feed, so that any number of requests cost one query per feedTTL.
type feedCache struct {
	store *sighting.Store
	packs *catalog.Watcher
	now   func() time.Time

	snapshot  atomic.Pointer[feedSnapshot]
	loadMutex sync.Mutex
}

// feedSnapshot also caches a failure, so that requests do not queue for a database that is down.
type feedSnapshot struct {
	body      []byte
	etag      string
	err       error
	expiresAt time.Time
}

func (h *handlers) GetDailySightings(c fiber.Ctx, params api.GetDailySightingsParams) error {
	snapshot := h.feed.getSnapshot(c.Context())
	if snapshot.err != nil {
		return snapshot.err
	}
	c.Set(fiber.HeaderCacheControl, "no-cache")
	c.Set(fiber.HeaderETag, snapshot.etag)
	if params.IfNoneMatch != nil && matchesETag(*params.IfNoneMatch, snapshot.etag) {
		return c.SendStatus(fiber.StatusNotModified)
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSONCharsetUTF8)
	return c.Send(snapshot.body)
}

// matchesETag compares weakly, because a proxy that compresses the feed adds W/ to its ETag.
func matchesETag(ifNoneMatch, etag string) bool {
	return ifNoneMatch == "*" || strings.Contains(ifNoneMatch, etag)
}

func (cache *feedCache) getSnapshot(ctx context.Context) *feedSnapshot {
	if snapshot := cache.snapshot.Load(); cache.isFresh(snapshot) {
		return snapshot
	}
	cache.loadMutex.Lock()
	defer cache.loadMutex.Unlock()
	if snapshot := cache.snapshot.Load(); cache.isFresh(snapshot) {
		return snapshot
	}
	body, err := cache.loadBody(ctx)
	digest := sha256.Sum256(body)
	snapshot := &feedSnapshot{body: body, etag: fmt.Sprintf(`"%x"`, digest[:16]), err: err, expiresAt: cache.now().Add(feedTTL)}
	cache.snapshot.Store(snapshot)
	return snapshot
}

func (cache *feedCache) isFresh(snapshot *feedSnapshot) bool {
	return snapshot != nil && cache.now().Before(snapshot.expiresAt)
}

func (cache *feedCache) loadBody(ctx context.Context) ([]byte, error) {
	pack, err := cache.packs.Current()
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	sightings, err := cache.store.ListRecent(ctx, cache.now())
	if err != nil {
		return nil, err
	}
	items := make([]api.DailySighting, 0, len(sightings))
	for _, entry := range sighting.RedactSightings(sightings, pack) {
		items = append(items, api.DailySighting{
			ID: entry.ID, SpeciesID: entry.SpeciesID, Lat: entry.Lat, Lon: entry.Lon,
			PlaceName: entry.PlaceName, ReportedAt: entry.ReportedAt.UTC(),
		})
	}
	return json.Marshal(api.DailyFeed{Items: items})
}
