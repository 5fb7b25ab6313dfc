// Package catalog loads the published pack and follows it when a new one is published.
package catalog

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"path"
	"path/filepath"

	"veldmark/server/internal/geo"
	"veldmark/server/internal/manifest"
	"veldmark/server/internal/plantmatch"
	"veldmark/server/internal/taxonomy"
)

// ErrNoPack means that no usable pack has been published.
var ErrNoPack = errors.New("no pack is published")

// Pack is what the server needs from one published pack. It is immutable.
type Pack struct {
	Manifest manifest.Manifest
	// ManifestJSON is Manifest, encoded once for all responses.
	ManifestJSON []byte
	Species      *taxonomy.Index
	MapArea      *geo.MapArea
	Gazetteer    *Gazetteer
	Photos       []plantmatch.Reference

	// filePaths maps each manifest path to its absolute file path.
	filePaths map[string]string
}

// Load reads the manifest and the content database in packDirectory.
func Load(ctx context.Context, packDirectory string) (*Pack, error) {
	packDirectory, err := filepath.Abs(packDirectory)
	if err != nil {
		return nil, err
	}
	packManifest, err := manifest.Read(packDirectory)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("%w in %s; set PACK_DIR or run veldmark pack build", ErrNoPack, packDirectory)
	}
	if err != nil {
		return nil, err
	}
	if packManifest.FormatVersion != manifest.FormatVersion {
		return nil, fmt.Errorf("pack %s has formatVersion %d, but this program reads formatVersion %d",
			packManifest.Version, packManifest.FormatVersion, manifest.FormatVersion)
	}
	pack := &Pack{Manifest: packManifest, filePaths: make(map[string]string, len(packManifest.Files))}
	if pack.ManifestJSON, err = json.Marshal(packManifest); err != nil {
		return nil, err
	}
	databasePath := ""
	for _, file := range packManifest.Files {
		pack.filePaths[file.Path] = filepath.Join(packDirectory, filepath.FromSlash(file.Path))
		if path.Ext(file.Path) == ".db" {
			databasePath = pack.filePaths[file.Path]
		}
	}
	if databasePath == "" {
		return nil, fmt.Errorf("pack %s lists no content database", packManifest.Version)
	}
	if err := pack.readContentDatabase(ctx, databasePath); err != nil {
		return nil, fmt.Errorf("read content database %s: %w", databasePath, err)
	}
	return pack, nil
}
