package pack

import (
	"context"
	"crypto/sha256"
	"fmt"
	"path"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/buildfixture"
	"veldmark/server/internal/manifest"
)

func (f *fixture) assertFilesMatch(published manifest.Manifest) {
	f.t.Helper()
	for _, file := range published.Files {
		data := []byte(f.output.ReadFile(file.Path))
		assert.Len(f.t, data, int(file.Size), file.Path)
		assert.Equal(f.t, file.SHA256, fmt.Sprintf("%x", sha256.Sum256(data)), file.Path)
	}
}

func TestManifestDescribesPublishedFiles(t *testing.T) {
	f := newFixture(t)
	f.buildPack()

	published, err := manifest.Read(f.output.Path)

	require.NoError(t, err)
	assert.Equal(t, manifest.FormatVersion, published.FormatVersion)
	assert.Equal(t, buildfixture.Counts, published.Counts)
	assert.True(t, published.IsSample)
	f.assertFilesMatch(published)
}

func TestMapFilesShareOneDirectory(t *testing.T) {
	published := newFixture(t).buildPack()

	patternByGroup := map[string]string{
		manifest.GroupMap:     "^" + path.Dir(findPath(published, "/tiles.mbtiles")) + "/",
		manifest.GroupContent: `^(content/\w{16}\.db|media/\w{16}\.(jpg|mp3))$`,
	}
	for _, file := range published.Files {
		assert.Regexp(t, patternByGroup[file.Group], file.Path)
	}
}

func TestEqualInputsGiveIdenticalManifests(t *testing.T) {
	first, second := newFixture(t).buildPack(), newFixture(t).buildPack()

	assert.Equal(t, first, second)
}

func TestOutputDirectoryMayHaveURLDelimiters(t *testing.T) {
	f := newFixture(t)
	f.output.Path = filepath.Join(f.output.Path, "a pack #1?")
	f.options.OutputDirectory = f.output.Path

	f.assertFilesMatch(f.buildPack())
}

func TestSpeciesTextChangesOnlyContentDatabase(t *testing.T) {
	f := newFixture(t)
	first := f.buildPack()
	f.editSpeciesText()

	second := f.buildPack()

	changed := slices.DeleteFunc(second.Files, func(file manifest.File) bool { return slices.Contains(first.Files, file) })
	require.Len(t, changed, 1)
	assert.Equal(t, ".db", path.Ext(changed[0].Path))
	assert.NotEqual(t, first.Version, second.Version)
}

func TestPublishingKeepsOnlyCurrentAndPreviousFiles(t *testing.T) {
	f := newFixture(t)
	manifests := make([]manifest.Manifest, 3)

	for index := range manifests {
		f.editSpeciesText()
		f.content.AppendText("map-assets/sprite.json", " ")
		f.data.AppendText("media/sounds/lion.mp3", "\x00")
		manifests[index] = f.buildPack()
	}

	f.assertFilesMatch(manifests[2])
	f.assertFilesMatch(manifests[1])
	assert.NoFileExists(t, filepath.Join(f.output.Path, findPath(manifests[0], ".db")))
	assert.NoFileExists(t, filepath.Join(f.output.Path, findPath(manifests[0], ".mp3")))
	assert.NoDirExists(t, filepath.Join(f.output.Path, path.Dir(findPath(manifests[0], ".mbtiles"))))
}

func TestRepublishingSameVersionKeepsPreviousFiles(t *testing.T) {
	f := newFixture(t)
	previous := f.buildPack()
	f.editSpeciesText()
	f.buildPack()

	f.buildPack()

	f.assertFilesMatch(previous)
}

func TestPublishingKeepsUnrelatedFiles(t *testing.T) {
	f := newFixture(t)
	f.output.WriteFile("media/notes.txt", "unrelated")
	f.buildPack()
	f.editSpeciesText()

	f.buildPack()

	assert.Equal(t, "unrelated", f.output.ReadFile("media/notes.txt"))
}

func TestPublishingRepairsDamagedFile(t *testing.T) {
	f := newFixture(t)
	f.output.WriteFile(findPath(f.buildPack(), ".jpg"), "damaged")

	f.assertFilesMatch(f.buildPack())
}

func TestInvalidInputPublishesNothing(t *testing.T) {
	f := newFixture(t)
	f.options.ExpectedCounts.Photos++

	_, err := Build(t.Context(), f.options)

	require.Error(t, err)
	entries, err := filepath.Glob(filepath.Join(f.output.Path, "*"))
	require.NoError(t, err)
	assert.Equal(t, []string{filepath.Join(f.output.Path, lockFileName)}, entries)
}

func TestCancelledBuildKeepsPublishedManifest(t *testing.T) {
	f := newFixture(t)
	previous := f.buildPack()
	f.editSpeciesText()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := Build(ctx, f.options)

	require.ErrorIs(t, err, context.Canceled)
	assert.Contains(t, f.output.ReadFile(manifest.FileName), previous.Version)
}

func TestConcurrentBuildIsRefused(t *testing.T) {
	f := newFixture(t)
	staging, err := openStagingArea(f.output.Path)
	require.NoError(t, err)
	defer func() { require.NoError(t, staging.Close()) }()

	_, err = Build(t.Context(), f.options)

	require.ErrorContains(t, err, "another build is writing to")
}
