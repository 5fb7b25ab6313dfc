package catalog

import (
	"context"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"sync"
	"sync/atomic"
	"time"

	"veldmark/server/internal/manifest"
)

const pollInterval = time.Second

// Watcher holds the newest usable pack of a pack directory. It is safe for concurrent use.
//
// It polls, because file system events do not reach other hosts that mount the directory.
type Watcher struct {
	packDirectory string
	logger        *slog.Logger
	changes       chan struct{}
	current       atomic.Pointer[Pack]
	previous      atomic.Pointer[Pack]

	refreshMutex       sync.Mutex
	loadedManifestInfo fs.FileInfo
	lastFailure        string
}

// NewWatcher loads the pack in packDirectory, if there is one.
func NewWatcher(ctx context.Context, packDirectory string, logger *slog.Logger) *Watcher {
	watcher := &Watcher{packDirectory: packDirectory, logger: logger, changes: make(chan struct{}, 1)}
	watcher.Refresh(ctx)
	return watcher
}

// Current returns the published pack, or ErrNoPack.
func (watcher *Watcher) Current() (*Pack, error) {
	if pack := watcher.current.Load(); pack != nil {
		return pack, nil
	}
	return nil, ErrNoPack
}

// FindFile returns the file path for a path in the current or the previous manifest. The previous
// manifest counts so that a download in progress can finish.
func (watcher *Watcher) FindFile(ctx context.Context, manifestPath string) (string, bool) {
	if filePath, isFound := watcher.findLoadedFile(manifestPath); isFound {
		return filePath, true
	}
	// Another instance may have served a manifest that this one has not polled yet.
	watcher.Refresh(ctx)
	return watcher.findLoadedFile(manifestPath)
}

func (watcher *Watcher) findLoadedFile(manifestPath string) (string, bool) {
	for _, pack := range []*Pack{watcher.current.Load(), watcher.previous.Load()} {
		if pack == nil {
			continue
		}
		if filePath, isFound := pack.filePaths[manifestPath]; isFound {
			return filePath, true
		}
	}
	return "", false
}

// Run polls until ctx is done. It calls onPublish for the current pack and then for each newer
// one, one call at a time. Polling continues during a call.
func (watcher *Watcher) Run(ctx context.Context, onPublish func(context.Context, *Pack)) {
	var poller sync.WaitGroup
	defer poller.Wait()
	poller.Go(func() { watcher.pollManifest(ctx) })
	for {
		select {
		case <-ctx.Done():
			return
		case <-watcher.changes:
			onPublish(ctx, watcher.current.Load())
		}
	}
}

func (watcher *Watcher) pollManifest(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(pollInterval):
			watcher.Refresh(ctx)
		}
	}
}

// Refresh loads the pack if the manifest file has changed. On failure the current pack stays.
func (watcher *Watcher) Refresh(ctx context.Context) {
	watcher.refreshMutex.Lock()
	defer watcher.refreshMutex.Unlock()
	manifestInfo, err := os.Stat(filepath.Join(watcher.packDirectory, manifest.FileName))
	if err == nil && isUnchanged(watcher.loadedManifestInfo, manifestInfo) {
		return
	}
	pack, err := Load(ctx, watcher.packDirectory)
	if err != nil {
		if err.Error() != watcher.lastFailure {
			watcher.logger.WarnContext(ctx, "pack not loaded", "error", err)
		}
		watcher.lastFailure = err.Error()
		return
	}
	watcher.loadedManifestInfo, watcher.lastFailure = manifestInfo, ""
	watcher.activatePack(ctx, pack)
}

func (watcher *Watcher) activatePack(ctx context.Context, pack *Pack) {
	replaced := watcher.current.Load()
	if replaced != nil && replaced.Manifest.Version == pack.Manifest.Version {
		watcher.current.Store(pack)
		return
	}
	watcher.previous.Store(replaced)
	watcher.current.Store(pack)
	watcher.logger.InfoContext(ctx, "pack loaded", "version", pack.Manifest.Version, "fileCount", len(pack.Manifest.Files))
	select {
	case watcher.changes <- struct{}{}:
	default:
	}
}

func isUnchanged(before, after fs.FileInfo) bool {
	return before != nil && os.SameFile(before, after) &&
		before.ModTime().Equal(after.ModTime()) && before.Size() == after.Size()
}
