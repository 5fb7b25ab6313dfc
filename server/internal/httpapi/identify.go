package httpapi

import (
	"context"
	"image"
	"mime/multipart"
	"net/netip"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/limiter"

	"veldmark/server/api"
	"veldmark/server/internal/plantmatch"
)

const (
	maxUploadsPerMinute = 20
	// Uploads and matches are limited separately, so that a slow upload delays no match.
	maxConcurrentUploads = 16
	maxConcurrentMatches = 2
	// matchWaitTimeout bounds the wait for a match slot and for the index after startup.
	matchWaitTimeout = 15 * time.Second
	// ipv6ClientBits is the prefix length that a network assigns to one subscriber.
	ipv6ClientBits = 64
)

// PlantMatcher ranks plant species for photos of one plant, most probable first.
type PlantMatcher interface {
	MatchPhotos(ctx context.Context, photos []image.Image) ([]plantmatch.Match, error)
}

func newUploadRateLimiter() fiber.Handler {
	return limiter.New(limiter.Config{
		Max:          maxUploadsPerMinute,
		Expiration:   time.Minute,
		KeyGenerator: getClientKey,
		LimitReached: func(fiber.Ctx) error {
			return newHTTPError(fiber.StatusTooManyRequests, "a client may send %d requests per minute", maxUploadsPerMinute)
		},
	})
}

func getClientKey(c fiber.Ctx) string {
	// Fiber has validated the address.
	address, _ := netip.ParseAddr(c.IP())
	if address = address.Unmap(); address.Is6() {
		return netip.PrefixFrom(address, ipv6ClientBits).Masked().String()
	}
	return address.String()
}

func (h *handlers) IdentifyPlant(c fiber.Ctx) error {
	if _, err := h.Packs.Current(); err != nil {
		return err
	}
	if !h.uploadSlots.TryAcquire(1) {
		c.Set(fiber.HeaderRetryAfter, "5")
		return newHTTPError(fiber.StatusServiceUnavailable, "the server is already handling %d uploads", maxConcurrentUploads)
	}
	defer h.uploadSlots.Release(1)
	files, err := readPhotoFiles(c)
	if err != nil {
		return err
	}
	matches, err := h.matchFiles(c.Context(), files)
	if err != nil {
		return err
	}
	response := make([]api.PlantMatch, len(matches))
	for index, match := range matches {
		response[index] = api.PlantMatch{SpeciesID: match.SpeciesID, Score: match.Score}
	}
	return c.JSON(response)
}

func (h *handlers) matchFiles(ctx context.Context, files []*multipart.FileHeader) ([]plantmatch.Match, error) {
	ctx, cancel := context.WithTimeout(ctx, matchWaitTimeout)
	defer cancel()
	if err := h.matchSlots.Acquire(ctx, 1); err != nil {
		return nil, newHTTPError(fiber.StatusServiceUnavailable, "matching did not start within %s", matchWaitTimeout)
	}
	defer h.matchSlots.Release(1)
	photos := make([]image.Image, len(files))
	for index, file := range files {
		photo, err := decodePhoto(file, index+1)
		if err != nil {
			return nil, err
		}
		photos[index] = photo
	}
	return h.PlantMatcher.MatchPhotos(ctx, photos)
}
