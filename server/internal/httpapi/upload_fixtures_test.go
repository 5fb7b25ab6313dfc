package httpapi_test

import (
	"bytes"
	"context"
	"image"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"veldmark/server/internal/buildfixture"
	"veldmark/server/internal/plantmatch"
)

const identifyPath = "/identify/plant"

// fakeMatcher returns fixed scores, and sends the photo sizes of each call to calls.
type fakeMatcher struct {
	calls   chan []image.Point
	release chan struct{}
	err     error
}

// newBlockedMatcher returns a matcher whose calls wait until release is closed.
func newBlockedMatcher() *fakeMatcher {
	return &fakeMatcher{calls: make(chan []image.Point, 100), release: make(chan struct{})}
}

func newFakeMatcher() *fakeMatcher {
	matcher := newBlockedMatcher()
	close(matcher.release)
	return matcher
}

func (matcher *fakeMatcher) MatchPhotos(_ context.Context, photos []image.Image) ([]plantmatch.Match, error) {
	sizes := make([]image.Point, len(photos))
	for index, photo := range photos {
		sizes[index] = photo.Bounds().Size()
	}
	matcher.calls <- sizes
	<-matcher.release
	return []plantmatch.Match{{SpeciesID: "baobab", Score: 0.62}, {SpeciesID: "marula", Score: 0.1}}, matcher.err
}

func encodeJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	return buildfixture.EncodeJPEG(t, image.NewGray(image.Rect(0, 0, width, height)))
}

// encodeForm names every file photo.heic, as Android does after converting a photo to JPEG.
func encodeForm(t *testing.T, photos [][]byte) (body *bytes.Buffer, contentTypeHeader string) {
	t.Helper()
	body = new(bytes.Buffer)
	form := multipart.NewWriter(body)
	for _, photo := range photos {
		part, err := form.CreateFormFile("photos", "photo.heic")
		require.NoError(t, err)
		_, err = part.Write(photo)
		require.NoError(t, err)
	}
	require.NoError(t, form.Close())
	return body, "Content-Type: " + form.FormDataContentType()
}

func (server *testServer) postPhotos(photos [][]byte, headers ...string) response {
	server.t.Helper()
	body, contentTypeHeader := encodeForm(server.t, photos)
	return server.sendRequest(http.MethodPost, identifyPath, body, append(headers, contentTypeHeader)...)
}
