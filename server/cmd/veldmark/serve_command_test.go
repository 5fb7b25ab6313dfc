package main

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/api"
	"veldmark/server/internal/catalog/catalogtest"
)

// startServeCommand runs veldmark serve until the test ends and returns its URL.
func startServeCommand(t *testing.T, cli *testCLI) string {
	t.Helper()
	logReader, logWriter := io.Pipe()
	command := newRootCommand(cli.env)
	command.SetArgs([]string{"serve"})
	command.SetErr(logWriter)
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() {
		defer logWriter.Close()
		result <- command.ExecuteContext(ctx)
	}()
	t.Cleanup(func() {
		cancel()
		assert.NoError(t, <-result)
	})
	defer logReader.Close()
	var logEntry struct{ Address string }
	for logs := json.NewDecoder(logReader); logEntry.Address == ""; {
		require.NoError(t, logs.Decode(&logEntry))
	}
	return "http://" + logEntry.Address
}

// identifyPhoto returns the ids of the matched species.
func identifyPhoto(t require.TestingT, serverURL string, photo []byte) []string {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("photos", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(photo)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	response, err := http.Post(serverURL+"/identify/plant", form.FormDataContentType(), &body)
	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusOK, response.StatusCode)
	var matches []api.PlantMatch
	require.NoError(t, json.NewDecoder(response.Body).Decode(&matches))
	var speciesIDs []string
	for _, match := range matches {
		speciesIDs = append(speciesIDs, match.SpeciesID)
	}
	return speciesIDs
}

func TestServeIndexesPhotosOfEachPublishedPack(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)
	photo, err := os.ReadFile(filepath.Join(cli.packDirectory, "media/baobab.jpg"))
	require.NoError(t, err)
	serverURL := startServeCommand(t, cli)
	waitForMatch := func(speciesID string) {
		require.EventuallyWithT(t, func(t *assert.CollectT) {
			assert.Contains(t, identifyPhoto(t, serverURL, photo), speciesID)
		}, 15*time.Second, time.Second)
	}
	waitForMatch("baobab")

	catalogtest.Publish(t, cli.packDirectory, "v2",
		"UPDATE species SET id = 'african-baobab' WHERE id = 'baobab';",
		"UPDATE photos SET species_id = 'african-baobab' WHERE id = 'baobab';")

	waitForMatch("african-baobab")
}
