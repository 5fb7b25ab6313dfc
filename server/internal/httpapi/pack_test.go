package httpapi_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/api"
	"veldmark/server/internal/catalog/catalogtest"
	"veldmark/server/internal/httpapi"
)

const manifestPath = "/pack/manifest.json"

var tilesPath = "/pack/" + catalogtest.TilesPath("v1")

func TestManifestMustBeRevalidated(t *testing.T) {
	t.Parallel()
	received := startServer(t, httpapi.Options{}).get(manifestPath)

	assert.Equal(t, "v1", decodeBody[api.PackManifest](t, received, http.StatusOK).Version)
	assert.Equal(t, "no-cache", received.header.Get("Cache-Control"))
}

func TestEveryManifestFileIsServedAsImmutable(t *testing.T) {
	t.Parallel()
	server := startServer(t, httpapi.Options{})
	files := decodeBody[api.PackManifest](t, server.get(manifestPath), http.StatusOK).Files

	require.NotEmpty(t, files)
	for _, file := range files {
		received := server.get("/pack/" + file.Path)
		assert.Equal(t, file.Sha256, fmt.Sprintf("%x", sha256.Sum256(received.body)), file.Path)
		assert.Equal(t, "public, max-age=31536000, immutable", received.header.Get("Cache-Control"))
	}
}

func TestPackPathMayBePercentEncoded(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusOK, startServer(t, httpapi.Options{}).get("/pack/map/v1/sprite%402x.json").status)
}

func TestPackFileHonoursRange(t *testing.T) {
	t.Parallel()
	server := startServer(t, httpapi.Options{})
	for byteRange, expected := range map[string][2]int{"3-20004": {3, 20004}, "49995-": {49995, 49999}, "49000-60000": {49000, 49999}} {
		received := server.get(tilesPath, "Range: bytes="+byteRange)

		assert.Equal(t, http.StatusPartialContent, received.status)
		assert.Equal(t, fmt.Sprintf("bytes %d-%d/50000", expected[0], expected[1]), received.header.Get("Content-Range"))
		assert.Equal(t, catalogtest.Tiles[expected[0]:expected[1]+1], received.body)
	}
}

func TestRangeBeyondFileIsRefused(t *testing.T) {
	t.Parallel()
	received := startServer(t, httpapi.Options{}).get(tilesPath, "Range: bytes=50000-")

	assertErrorResponse(t, received, http.StatusRequestedRangeNotSatisfiable, "Range")
	assert.Equal(t, "bytes */50000", received.header.Get("Content-Range"))
}

func TestOnlyPublishedFilesAreServed(t *testing.T) {
	t.Parallel()
	server := startServer(t, httpapi.Options{})
	for _, name := range []string{"notes.txt", "media/unlisted.jpg", "../outside.txt"} {
		require.NoError(t, os.WriteFile(filepath.Join(server.packDirectory, name), []byte("private"), 0o644))
	}

	for _, path := range []string{"notes.txt", "media/unlisted.jpg", "media", "media/", "", "../outside.txt", "..%2Foutside.txt", "%00"} {
		assert.Contains(t, []int{http.StatusBadRequest, http.StatusNotFound}, server.get("/pack/"+path).status, path)
	}
}

func TestMissingFileErrorOmitsPackDirectory(t *testing.T) {
	t.Parallel()
	server := startServer(t, httpapi.Options{})
	require.NoError(t, os.Remove(filepath.Join(server.packDirectory, catalogtest.TilesPath("v1"))))

	received := server.get(tilesPath)

	assert.Equal(t, http.StatusNotFound, received.status)
	assert.NotContains(t, string(received.body), server.packDirectory)
}

func TestNewManifestIsServedWithoutRestart(t *testing.T) {
	t.Parallel()
	server := startServer(t, httpapi.Options{})

	catalogtest.Publish(t, server.packDirectory, "v2")

	assert.Equal(t, "v2", decodeBody[api.PackManifest](t, server.get(manifestPath), http.StatusOK).Version)
}

func TestFilesOfNewAndPreviousPackAreServed(t *testing.T) {
	t.Parallel()
	server := startServer(t, httpapi.Options{})

	catalogtest.Publish(t, server.packDirectory, "v2")

	assert.Equal(t, http.StatusOK, server.get("/pack/"+catalogtest.TilesPath("v2")).status)
	assert.Equal(t, http.StatusOK, server.get(tilesPath).status)
}
