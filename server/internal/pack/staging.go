package pack

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"maps"
	"os"
	"path"
	"path/filepath"
	"slices"
	"sync"

	"github.com/gofrs/flock"

	"veldmark/server/internal/manifest"
)

const (
	// shortHashLength is the number of hexadecimal SHA-256 digits in a path or version.
	shortHashLength = 16
	lockFileName    = ".build.lock"
	stagingName     = ".staging"
	// A web server that runs as another user must be able to read a pack.
	directoryMode = 0o755
	fileMode      = 0o644
)

// stagingArea holds the files of a pack until it is published. It lies inside the output directory,
// so that moving a file there is an atomic rename, and it locks that directory against other builds.
type stagingArea struct {
	outputDirectory string
	directory       string
	lock            *flock.Flock

	filesMutex  sync.Mutex
	filesByPath map[string]manifest.File
}

func openStagingArea(outputDirectory string) (*stagingArea, error) {
	if err := os.MkdirAll(outputDirectory, directoryMode); err != nil {
		return nil, fmt.Errorf("create output directory: %w", err)
	}
	staging := &stagingArea{
		outputDirectory: outputDirectory,
		directory:       filepath.Join(outputDirectory, stagingName),
		lock:            flock.New(filepath.Join(outputDirectory, lockFileName)),
		filesByPath:     map[string]manifest.File{},
	}
	isLocked, err := staging.lock.TryLock()
	if err != nil {
		return nil, fmt.Errorf("lock output directory: %w", err)
	}
	if !isLocked {
		return nil, fmt.Errorf("another build is writing to %s", outputDirectory)
	}
	// A killed build leaves its staging directory behind.
	if err := errors.Join(os.RemoveAll(staging.directory), os.Mkdir(staging.directory, directoryMode)); err != nil {
		return nil, errors.Join(err, staging.Close())
	}
	return staging, nil
}

// Close removes the unpublished files and releases the lock.
func (s *stagingArea) Close() error {
	return errors.Join(os.RemoveAll(s.directory), s.lock.Unlock())
}

// addMedia stages a photo, thumbnail or sound and returns its manifest path. It is safe for
// concurrent use.
func (s *stagingArea) addMedia(data []byte, extension string) (string, error) {
	packPath := "media/" + computeShortHash(data) + extension
	return packPath, s.addFile(packPath, manifest.GroupContent, data)
}

// addContentDatabase stages the file that writeDatabase creates.
func (s *stagingArea) addContentDatabase(writeDatabase func(path string) error) error {
	data, err := s.generateFile("content.db", writeDatabase)
	if err != nil {
		return err
	}
	return s.addFile("content/"+computeShortHash(data)+".db", manifest.GroupContent, data)
}

// addMap stages assets and the file that writeTiles creates, in a directory named by their hash.
func (s *stagingArea) addMap(assets map[string][]byte, writeTiles func(path string) error) error {
	const tilesName = "tiles.mbtiles"
	tiles, err := s.generateFile(tilesName, writeTiles)
	if err != nil {
		return err
	}
	files := map[string][]byte{tilesName: tiles}
	maps.Copy(files, assets)

	var listing []byte
	for _, name := range slices.Sorted(maps.Keys(files)) {
		listing = fmt.Appendln(listing, computeHash(files[name]), name)
	}
	for name, data := range files {
		if err := s.addFile(path.Join("map", computeShortHash(listing), name), manifest.GroupMap, data); err != nil {
			return err
		}
	}
	return nil
}

// generateFile returns the content of the temporary file that writeFile creates.
func (s *stagingArea) generateFile(name string, writeFile func(path string) error) ([]byte, error) {
	temporaryPath := filepath.Join(s.directory, name)
	if err := writeFile(temporaryPath); err != nil {
		return nil, err
	}
	return os.ReadFile(temporaryPath)
}

func (s *stagingArea) addFile(packPath, group string, data []byte) error {
	file := manifest.File{Path: packPath, Size: int64(len(data)), SHA256: computeHash(data), Group: group}
	s.filesMutex.Lock()
	_, isStaged := s.filesByPath[packPath]
	s.filesByPath[packPath] = file
	s.filesMutex.Unlock()
	if isStaged {
		return nil
	}
	stagedPath := filepath.Join(s.directory, packPath)
	if err := os.MkdirAll(filepath.Dir(stagedPath), directoryMode); err != nil {
		return err
	}
	return os.WriteFile(stagedPath, data, fileMode)
}

func computeHash(data []byte) string {
	return fmt.Sprintf("%x", sha256.Sum256(data))
}

func computeShortHash(data []byte) string {
	return computeHash(data)[:shortHashLength]
}
