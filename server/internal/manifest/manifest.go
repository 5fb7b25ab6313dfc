// Package manifest defines and reads the manifest of a pack.
package manifest

import (
	"encoding/json"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

// FormatVersion is the pack format that this program writes and reads.
const FormatVersion = 1

// FileName is the name of the manifest in a pack directory.
const FileName = "manifest.json"

// The values of File.Group.
const (
	GroupMap     = "map"
	GroupContent = "content"
)

// Manifest lists the files of one pack version.
type Manifest struct {
	Version       string `json:"version"`
	FormatVersion int    `json:"formatVersion"`
	IsSample      bool   `json:"isSample"`
	Counts        Counts `json:"counts"`
	Files         []File `json:"files"`
}

// Counts holds the totals that the app checks before it activates a pack.
type Counts struct {
	Species int `json:"species"`
	Photos  int `json:"photos"`
	Sounds  int `json:"sounds"`
}

// File describes one pack file. Path is slash-separated and relative to the pack directory.
type File struct {
	Path   string `json:"path"`
	Size   int64  `json:"size"`
	SHA256 string `json:"sha256"`
	Group  string `json:"group"`
}

// Read returns the manifest in packDirectory. The error wraps fs.ErrNotExist if there is none.
func Read(packDirectory string) (Manifest, error) {
	manifestPath := filepath.Join(packDirectory, FileName)
	data, err := os.ReadFile(manifestPath)
	if err != nil {
		return Manifest{}, fmt.Errorf("read manifest: %w", err)
	}
	var manifest Manifest
	if err := json.Unmarshal(data, &manifest); err != nil {
		return Manifest{}, fmt.Errorf("parse %s: %w", manifestPath, err)
	}
	for _, file := range manifest.Files {
		if !fs.ValidPath(file.Path) {
			return Manifest{}, fmt.Errorf("%s: path %q is not inside the pack directory", manifestPath, file.Path)
		}
	}
	return manifest, nil
}
