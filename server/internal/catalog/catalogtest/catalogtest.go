// Package catalogtest publishes a small pack for tests. content.sql holds its rows.
package catalogtest

import (
	"bytes"
	"crypto/sha256"
	"database/sql"
	_ "embed" // For go:embed.
	"encoding/json"
	"fmt"
	"image"
	"image/color"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/contentdb"
	"veldmark/server/internal/manifest"
)

// MakeLionSensitive is a statement for Publish.
const MakeLionSensitive = "UPDATE species SET is_location_sensitive = 1 WHERE id = 'lion';"

//go:embed content.sql
var contentRows string

// Tiles is the content of the file at TilesPath.
var Tiles = bytes.Repeat([]byte("0123456789"), 5000)

// RhinoNames holds the forms in which a file can name a rhinoceros.
var RhinoNames = []string{
	"white-rhinoceros", "White Rhinoceros", "white rhino", "Witrenoster",
	"Ceratotherium simum", "Ceratotherium simum simum", "Diceros bicornis minor (Drummond 1876)",
	"rhino", "Rhinoceros", "Ceratotherium sp.",
}

// TilesPath returns the manifest path of the tiles in version.
func TilesPath(version string) string {
	return "map/" + version + "/tiles.mbtiles"
}

// Load returns the test pack.
func Load(t *testing.T) *catalog.Pack {
	t.Helper()
	packDirectory := t.TempDir()
	Publish(t, packDirectory, "v1")
	pack, err := catalog.Load(t.Context(), packDirectory)
	require.NoError(t, err)
	return pack
}

// Publish adds a pack to packDirectory. statements change its content database.
func Publish(t *testing.T, packDirectory, version string, statements ...string) manifest.Manifest {
	t.Helper()
	published := manifest.Manifest{Version: version, FormatVersion: manifest.FormatVersion}
	addFile := func(group, manifestPath string, data []byte) {
		filePath := filepath.Join(packDirectory, manifestPath)
		require.NoError(t, os.MkdirAll(filepath.Dir(filePath), 0o755))
		replaceFile(t, filePath, data)
		published.Files = append(published.Files, manifest.File{
			Path: manifestPath, Size: int64(len(data)), SHA256: fmt.Sprintf("%x", sha256.Sum256(data)), Group: group,
		})
	}
	addFile(manifest.GroupMap, TilesPath(version), Tiles)
	addFile(manifest.GroupMap, "map/"+version+"/sprite@2x.json", []byte("{}"))
	addFile(manifest.GroupContent, "content/"+version+".db", buildContentDatabase(t, statements))
	addFile(manifest.GroupContent, "media/baobab.jpg", encodePhoto(t, color.RGBA{G: 160, A: 255}))
	addFile(manifest.GroupContent, "media/marula.jpg", encodePhoto(t, color.RGBA{R: 200, A: 255}))
	addFile(manifest.GroupContent, "media/lion.jpg", encodePhoto(t, color.RGBA{R: 200, G: 170, B: 110, A: 255}))
	writeManifest(t, packDirectory, published)
	return published
}

// writeManifest replaces the manifest in packDirectory.
func writeManifest(t *testing.T, packDirectory string, published manifest.Manifest) {
	t.Helper()
	data, err := json.Marshal(published)
	require.NoError(t, err)
	replaceFile(t, filepath.Join(packDirectory, manifest.FileName), data)
}

func replaceFile(t *testing.T, filePath string, data []byte) {
	t.Helper()
	require.NoError(t, os.WriteFile(filePath+".tmp", data, 0o644))
	require.NoError(t, os.Rename(filePath+".tmp", filePath))
}

func buildContentDatabase(t *testing.T, statements []string) []byte {
	t.Helper()
	databasePath := filepath.Join(t.TempDir(), "content.db")
	content, err := sql.Open("sqlite", databasePath)
	require.NoError(t, err)
	_, err = content.Exec("BEGIN;\n" + contentdb.Schema + contentRows + strings.Join(statements, "\n") + "\nCOMMIT;")
	require.NoError(t, err)
	require.NoError(t, content.Close())
	data, err := os.ReadFile(databasePath)
	require.NoError(t, err)
	return data
}

// encodePhoto draws stripes, because the plant matcher ignores a photo without detail.
func encodePhoto(t *testing.T, fill color.Color) []byte {
	t.Helper()
	const side, stripeWidth = 96, 4
	photo := imaging.New(side, side, color.Black)
	for x := 0; x < side; x += 2 * stripeWidth {
		photo = imaging.Paste(photo, imaging.New(stripeWidth, side, fill), image.Pt(x, 0))
	}
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, photo, imaging.JPEG))
	return encoded.Bytes()
}
