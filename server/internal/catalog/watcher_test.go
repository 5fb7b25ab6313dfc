package catalog_test

import (
	"context"
	"log/slog"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/catalog/catalogtest"
	"veldmark/server/internal/manifest"
)

func newWatcher(t *testing.T) (watcher *catalog.Watcher, packDirectory string) {
	t.Helper()
	packDirectory = t.TempDir()
	catalogtest.Publish(t, packDirectory, "v1")
	return catalog.NewWatcher(t.Context(), packDirectory, slog.New(slog.DiscardHandler)), packDirectory
}

func TestWatcherKeepsPackIfNewOneIsUnusable(t *testing.T) {
	for name, manifestText := range map[string]string{
		"truncated manifest": `{"version": "v2", "form`,
		"unknown format":     `{"version": "v2", "formatVersion": 2, "files": [{"path": "content/v1.db"}]}`,
		"missing database":   `{"version": "v2", "formatVersion": 1, "files": [{"path": "content/v2.db"}]}`,
	} {
		t.Run(name, func(t *testing.T) {
			watcher, packDirectory := newWatcher(t)
			require.NoError(t, os.WriteFile(filepath.Join(packDirectory, manifest.FileName), []byte(manifestText), 0o644))

			watcher.Refresh(t.Context())

			pack, err := watcher.Current()
			require.NoError(t, err)
			assert.Equal(t, "v1", pack.Manifest.Version)
		})
	}
}

func TestRunReportsEachPublishedPack(t *testing.T) {
	watcher, packDirectory := newWatcher(t)
	versions := make(chan string, 2)
	go watcher.Run(t.Context(), func(_ context.Context, pack *catalog.Pack) { versions <- pack.Manifest.Version })
	receiveVersion := func() string {
		select {
		case version := <-versions:
			return version
		case <-time.After(10 * time.Second):
			return "timeout"
		}
	}
	require.Equal(t, "v1", receiveVersion())

	catalogtest.Publish(t, packDirectory, "v2")

	assert.Equal(t, "v2", receiveVersion())
}
