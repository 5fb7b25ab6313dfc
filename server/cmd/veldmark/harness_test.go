package main

import (
	"bytes"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"veldmark/server/internal/catalog/catalogtest"
	"veldmark/server/internal/database"
	"veldmark/server/internal/database/databasetest"
)

// testCLI runs commands against a published pack and a migrated database, at 12:00 park time.
type testCLI struct {
	t             *testing.T
	env           environment
	packDirectory string
	database      *database.Database
}

func newTestCLI(t *testing.T) *testCLI {
	t.Helper()
	return newTestCLIForDatabase(t, databasetest.Create(t))
}

func newTestCLIForDatabase(t *testing.T, databaseURL string) *testCLI {
	t.Helper()
	packDirectory := t.TempDir()
	catalogtest.Publish(t, packDirectory, "v1")
	env := environment{
		variables: []string{"DATABASE_URL=" + databaseURL, "PACK_DIR=" + packDirectory, "LISTEN_ADDRESS=127.0.0.1:0"},
		now:       func() time.Time { return time.Date(2026, 4, 23, 10, 0, 0, 0, time.UTC) },
	}
	return &testCLI{t: t, env: env, packDirectory: packDirectory, database: databasetest.Open(t, databaseURL)}
}

func (cli *testCLI) run(arguments ...string) (string, error) {
	var output bytes.Buffer
	command := newRootCommand(cli.env)
	command.SetArgs(arguments)
	command.SetOut(&output)
	err := command.ExecuteContext(cli.t.Context())
	return output.String(), err
}

func (cli *testCLI) mustRun(arguments ...string) string {
	cli.t.Helper()
	output, err := cli.run(arguments...)
	require.NoError(cli.t, err)
	return output
}

func (cli *testCLI) writeFile(name string, lines ...string) string {
	cli.t.Helper()
	filePath := filepath.Join(cli.t.TempDir(), name)
	require.NoError(cli.t, os.WriteFile(filePath, []byte(strings.Join(lines, "\n")), 0o644))
	return filePath
}

func (cli *testCLI) listSpeciesIDs(table string) []string {
	cli.t.Helper()
	var speciesIDs []string
	require.NoError(cli.t, cli.database.ORM.Table(table).Order("species_id").Pluck("species_id", &speciesIDs).Error)
	return speciesIDs
}
