package manifest_test

import (
	"io/fs"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/manifest"
)

func readManifest(t *testing.T, text string) (manifest.Manifest, error) {
	t.Helper()
	packDirectory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(packDirectory, manifest.FileName), []byte(text), 0o644))
	return manifest.Read(packDirectory)
}

func TestReadDecodesEveryField(t *testing.T) {
	actual, err := readManifest(t, `{"version": "v1", "formatVersion": 1, "isSample": true,
		"counts": {"species": 3, "photos": 2, "sounds": 1},
		"files": [{"path": "media/a.jpg", "size": 9, "sha256": "ab", "group": "content"}]}`)

	require.NoError(t, err)
	assert.Equal(t, manifest.Manifest{
		Version: "v1", FormatVersion: 1, IsSample: true,
		Counts: manifest.Counts{Species: 3, Photos: 2, Sounds: 1},
		Files:  []manifest.File{{Path: "media/a.jpg", Size: 9, SHA256: "ab", Group: manifest.GroupContent}},
	}, actual)
}

func TestReadRefusesPathOutsidePackDirectory(t *testing.T) {
	for _, path := range []string{"../a.jpg", "/a.jpg", "media/../../a.jpg"} {
		_, err := readManifest(t, `{"files": [{"path": "`+path+`"}]}`)
		assert.ErrorContains(t, err, "is not inside the pack directory", path)
	}
}

func TestReadReportsMissingManifest(t *testing.T) {
	_, err := manifest.Read(t.TempDir())

	assert.ErrorIs(t, err, fs.ErrNotExist)
}
