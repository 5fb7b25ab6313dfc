package httpapi_test

import (
	"bytes"
	"image"
	"image/png"
	"io"
	"net/http"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/httpapi"
)

const (
	onePixelWebP = "RIFF\x1a\x00\x00\x00WEBPVP8L\x0d\x00\x00\x00\x2f\x00\x00\x00\x10\x07\x10\x11\x11\x88\x88\xfe\x07\x00"
	// rotateClockwiseEXIF is a JPEG APP1 segment with orientation 6.
	rotateClockwiseEXIF = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01" +
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
)

func getMatchedSizes(t *testing.T, photos ...[]byte) []image.Point {
	t.Helper()
	matcher := newFakeMatcher()
	received := startServer(t, httpapi.Options{PlantMatcher: matcher}).postPhotos(photos)
	require.Equal(t, http.StatusOK, received.status, "%s", received.body)
	return <-matcher.calls
}

func TestPhotoFormatIsDetectedFromBytes(t *testing.T) {
	t.Parallel()
	var encodedPNG bytes.Buffer
	require.NoError(t, png.Encode(&encodedPNG, image.NewGray(image.Rect(0, 0, 3, 2))))

	sizes := getMatchedSizes(t, encodeJPEG(t, 40, 30), encodedPNG.Bytes(), []byte(onePixelWebP))

	assert.Equal(t, []image.Point{{40, 30}, {3, 2}, {1, 1}}, sizes)
}

func TestEXIFOrientationIsApplied(t *testing.T) {
	t.Parallel()
	photo := slices.Insert(encodeJPEG(t, 40, 30), 2, []byte(rotateClockwiseEXIF)...)

	assert.Equal(t, []image.Point{{30, 40}}, getMatchedSizes(t, photo))
}

func TestLargePhotoIsScaledDown(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []image.Point{{1024, 32}}, getMatchedSizes(t, encodeJPEG(t, 3200, 100)))
}

func TestInvalidPhotosAreRefused(t *testing.T) {
	t.Parallel()
	server := startServer(t, httpapi.Options{})
	photo := encodeJPEG(t, 400, 300)
	for _, testCase := range []struct {
		photos          [][]byte
		expectedStatus  int
		expectedMessage string
	}{
		{nil, http.StatusBadRequest, "photos must have 1 to 5 files, not 0"},
		{slices.Repeat([][]byte{photo}, 6), http.StatusBadRequest, "photos must have 1 to 5 files, not 6"},
		{[][]byte{photo, []byte("GIF89a")}, http.StatusUnsupportedMediaType, "photo 2 is not a JPEG, PNG or WebP image"},
		{[][]byte{photo[:20]}, http.StatusBadRequest, "photo 1 has a corrupt header"},
		{[][]byte{photo[:1000]}, http.StatusBadRequest, "photo 1 is corrupt or truncated"},
	} {
		assertErrorResponse(t, server.postPhotos(testCase.photos), testCase.expectedStatus, testCase.expectedMessage)
	}
}

func TestPixelLimitAppliesBeforeDecoding(t *testing.T) {
	t.Parallel()
	headerOnly := encodeJPEG(t, 4001, 4000)[:1000]

	received := startServer(t, httpapi.Options{}).postPhotos([][]byte{headerOnly})

	assertErrorResponse(t, received, http.StatusRequestEntityTooLarge, "photo 1 has 4001 × 4000 pixels")
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	body, contentTypeHeader := encodeForm(t, [][]byte{make([]byte, 10<<20)})
	for name, reader := range map[string]io.Reader{
		"declared length": bytes.NewReader(body.Bytes()),
		"chunked":         io.MultiReader(bytes.NewReader(body.Bytes())),
	} {
		t.Run(name, func(t *testing.T) {
			received := startServer(t, httpapi.Options{}).sendRequest(http.MethodPost, identifyPath, reader, contentTypeHeader)
			assertErrorResponse(t, received, http.StatusRequestEntityTooLarge, "the request body exceeds 10 MiB")
		})
	}
}

func TestBodyMustBeMultipart(t *testing.T) {
	t.Parallel()
	received := startServer(t, httpapi.Options{}).
		sendRequest(http.MethodPost, identifyPath, strings.NewReader("{}"), "Content-Type: application/json")

	assertErrorResponse(t, received, http.StatusBadRequest, "multipart/form-data")
}

func TestUploadNeedsNoTemporaryFile(t *testing.T) {
	server := startServer(t, httpapi.Options{PlantMatcher: newFakeMatcher()})
	t.Setenv("TMPDIR", filepath.Join(t.TempDir(), "missing"))
	paddedPhoto := append(encodeJPEG(t, 8, 8), make([]byte, 9<<20)...)

	assert.Equal(t, http.StatusOK, server.postPhotos([][]byte{paddedPhoto}).status)
}
