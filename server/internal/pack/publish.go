package pack

import (
	"encoding/json"
	"fmt"
	"io/fs"
	"maps"
	"os"
	"path/filepath"
	"regexp"
	"slices"

	"veldmark/server/internal/manifest"
)

// hashedEntryPattern matches the content-addressed file or directory at the start of a manifest
// path. Pruning removes nothing else from the output directory.
var hashedEntryPattern = regexp.MustCompile(fmt.Sprintf(`^(map|content|media)/[0-9a-f]{%d}(\.\w+)?`, shortHashLength))

// publishPack moves the staged files to the output directory, replaces the manifest atomically, and
// removes the files that neither the new nor the previous manifest lists.
func (s *stagingArea) publishPack(isSample bool, counts manifest.Counts) (manifest.Manifest, error) {
	current, err := s.stageManifest(isSample, counts)
	if err != nil {
		return manifest.Manifest{}, err
	}
	for _, file := range current.Files {
		if s.isPublished(file) {
			continue
		}
		if err := s.moveToOutput(file.Path); err != nil {
			return manifest.Manifest{}, err
		}
	}

	// Publishing the same version again, or over an unreadable manifest, does not show which other
	// files a phone may still be downloading.
	previous, err := manifest.Read(s.outputDirectory)
	canPrune := err == nil && previous.Version != current.Version
	if err := s.moveToOutput(manifest.FileName); err != nil {
		return manifest.Manifest{}, err
	}
	if canPrune {
		if err := pruneFiles(s.outputDirectory, slices.Concat(current.Files, previous.Files)); err != nil {
			return manifest.Manifest{}, fmt.Errorf("remove old files after publishing version %s: %w", current.Version, err)
		}
	}
	return current, nil
}

// stageManifest writes the manifest of the staged files. Its version is the hash of its other fields.
func (s *stagingArea) stageManifest(isSample bool, counts manifest.Counts) (manifest.Manifest, error) {
	staged := manifest.Manifest{FormatVersion: manifest.FormatVersion, IsSample: isSample, Counts: counts}
	for _, path := range slices.Sorted(maps.Keys(s.filesByPath)) {
		staged.Files = append(staged.Files, s.filesByPath[path])
	}
	staged.Version = computeShortHash(fmt.Append(nil, staged))
	data, err := json.Marshal(staged)
	if err != nil {
		return manifest.Manifest{}, fmt.Errorf("encode manifest: %w", err)
	}
	return staged, os.WriteFile(filepath.Join(s.directory, manifest.FileName), data, fileMode)
}

// isPublished reports whether the output directory has an undamaged copy of file. Such a copy is
// kept, so that its modification time stays valid for HTTP caches.
func (s *stagingArea) isPublished(file manifest.File) bool {
	data, err := os.ReadFile(filepath.Join(s.outputDirectory, file.Path))
	return err == nil && computeHash(data) == file.SHA256
}

func (s *stagingArea) moveToOutput(packPath string) error {
	outputPath := filepath.Join(s.outputDirectory, packPath)
	if err := os.MkdirAll(filepath.Dir(outputPath), directoryMode); err != nil {
		return err
	}
	return os.Rename(filepath.Join(s.directory, packPath), outputPath)
}

func pruneFiles(outputDirectory string, retainedFiles []manifest.File) error {
	isRetained := map[string]bool{}
	for _, file := range retainedFiles {
		isRetained[hashedEntryPattern.FindString(file.Path)] = true
	}
	entries, err := fs.Glob(os.DirFS(outputDirectory), "*/*")
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if hashedEntryPattern.FindString(entry) != entry || isRetained[entry] {
			continue
		}
		if err := os.RemoveAll(filepath.Join(outputDirectory, entry)); err != nil {
			return err
		}
	}
	return nil
}
