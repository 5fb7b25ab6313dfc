package pack

import (
	"database/sql"
	"io"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"veldmark/server/internal/buildfixture"
	"veldmark/server/internal/manifest"
)

type fixture struct {
	t                     *testing.T
	content, data, output buildfixture.Directory
	options               Options
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	content, data, output := buildfixture.WriteContent(t), buildfixture.WriteParkData(t), buildfixture.NewDirectory(t)
	return &fixture{t, content, data, output, Options{
		ContentDirectory: content.Path,
		DataDirectory:    data.Path,
		OutputDirectory:  output.Path,
		ExpectedCounts:   buildfixture.Counts,
		ProgressOutput:   io.Discard,
	}}
}

func (f *fixture) buildPack() manifest.Manifest {
	f.t.Helper()
	result, err := Build(f.t.Context(), f.options)
	require.NoError(f.t, err)
	return result.Manifest
}

func (f *fixture) editSpeciesText() {
	f.content.ReplaceText("species/mammals/cats.yaml", "Hunts", "Hunts and scavenges")
}

// queryValue returns the single value that query selects from the published content database.
func (f *fixture) queryValue(query string) string {
	f.t.Helper()
	published, err := manifest.Read(f.output.Path)
	require.NoError(f.t, err)
	database, err := sql.Open("sqlite", filepath.Join(f.output.Path, findPath(published, ".db")))
	require.NoError(f.t, err)
	defer func() { require.NoError(f.t, database.Close()) }()
	var value string
	require.NoError(f.t, database.QueryRowContext(f.t.Context(), query).Scan(&value))
	return value
}

func findPath(published manifest.Manifest, suffix string) string {
	index := slices.IndexFunc(published.Files, func(file manifest.File) bool { return strings.HasSuffix(file.Path, suffix) })
	return published.Files[index].Path
}
