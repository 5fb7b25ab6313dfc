package httpapi_test

import (
	"errors"
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/httpapi"
)

const (
	uploadsPerMinute  = 20
	concurrentUploads = 16
)

var loopbackProxy = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}

func TestIdentifyReturnsMatches(t *testing.T) {
	t.Parallel()
	received := startServer(t, httpapi.Options{PlantMatcher: newFakeMatcher()}).postPhotos([][]byte{encodeJPEG(t, 8, 8)})

	assert.JSONEq(t, `[{"speciesId": "baobab", "score": 0.62}, {"speciesId": "marula", "score": 0.1}]`, string(received.body))
}

func TestIdentifyIsUnavailableWithoutIndex(t *testing.T) {
	t.Parallel()
	matcher := newFakeMatcher()
	matcher.err = catalog.ErrNoPlantIndex
	server := startServer(t, httpapi.Options{PlantMatcher: matcher})

	assertErrorResponse(t, server.postPhotos([][]byte{encodeJPEG(t, 8, 8)}), http.StatusServiceUnavailable, "the plant index is not ready")
}

func TestUnexpectedErrorIsNotDisclosed(t *testing.T) {
	t.Parallel()
	matcher := newFakeMatcher()
	matcher.err = errors.New("open /srv/pack: permission denied")

	received := startServer(t, httpapi.Options{PlantMatcher: matcher}).postPhotos([][]byte{encodeJPEG(t, 8, 8)})

	assert.Equal(t, http.StatusInternalServerError, received.status)
	assert.JSONEq(t, `{"message": "internal server error"}`, string(received.body))
}

// exhaustRateLimit returns a server that has accepted its last upload from clientAddress.
func exhaustRateLimit(t *testing.T, trustedProxies []netip.Prefix, clientAddress string) *testServer {
	t.Helper()
	server := startServer(t, httpapi.Options{PlantMatcher: newFakeMatcher(), TrustedProxies: trustedProxies})
	for range uploadsPerMinute {
		require.Equal(t, http.StatusOK, server.postPhotoFrom(clientAddress).status)
	}
	return server
}

func (server *testServer) postPhotoFrom(forwardedFor string) response {
	server.t.Helper()
	return server.postPhotos([][]byte{encodeJPEG(server.t, 8, 8)}, "X-Forwarded-For: "+forwardedFor)
}

func TestRateLimitIgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	received := exhaustRateLimit(t, nil, "192.0.2.1").postPhotoFrom("192.0.2.2")

	assertErrorResponse(t, received, http.StatusTooManyRequests, "20 requests per minute")
	assert.NotEmpty(t, received.header.Get("Retry-After"))
}

func TestRateLimitSeparatesClientsBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	server := exhaustRateLimit(t, loopbackProxy, "192.0.2.1")

	assert.Equal(t, http.StatusOK, server.postPhotoFrom("192.0.2.2").status)
	assert.Equal(t, http.StatusTooManyRequests, server.postPhotoFrom("192.0.2.3, 192.0.2.1").status)
}

func TestRateLimitCountsIPv6SubnetAsOneClient(t *testing.T) {
	t.Parallel()
	server := exhaustRateLimit(t, loopbackProxy, "2001:db8::1")

	assert.Equal(t, http.StatusTooManyRequests, server.postPhotoFrom("2001:db8::2").status)
}

func TestRateLimitExemptsPackFiles(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusOK, exhaustRateLimit(t, nil, "192.0.2.1").get(tilesPath).status)
}

func TestUploadBeyondConcurrencyLimitIsRefused(t *testing.T) {
	t.Parallel()
	matcher := newBlockedMatcher()
	server := startServer(t, httpapi.Options{PlantMatcher: matcher})
	responses := make(chan response)
	for range concurrentUploads + 1 {
		go func() { responses <- server.postPhotos([][]byte{encodeJPEG(t, 8, 8)}) }()
	}

	firstResponse := <-responses
	close(matcher.release)

	assertErrorResponse(t, firstResponse, http.StatusServiceUnavailable, "already handling 16 uploads")
	for range concurrentUploads {
		assert.Equal(t, http.StatusOK, (<-responses).status)
	}
}
