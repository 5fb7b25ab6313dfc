package main

import (
	"net"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/database"
	"veldmark/server/internal/database/databasetest"
)

func TestMigrateCreatesDatabaseOnlyOnRequest(t *testing.T) {
	t.Parallel()
	cli := newTestCLIForDatabase(t, databasetest.ReserveURL(t))

	_, err := cli.run("migrate")
	require.ErrorContains(t, err, "does not exist")

	cli.mustRun("migrate", "--create-database")
	assert.Empty(t, cli.listSpeciesIDs("sightings"))
}

func TestRepeatedMigrateKeepsRows(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)
	cli.mustRun("sightings", "import", cli.writeFile("today.csv", sightingsHeader, lionSightingRow))

	cli.mustRun("migrate", "--create-database")

	assert.Equal(t, []string{"lion"}, cli.listSpeciesIDs("sightings"))
}

func TestUnmigratedDatabaseErrorNamesMigrate(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.ReserveURL(t)
	require.NoError(t, database.CreateIfMissing(t.Context(), databaseURL))

	_, err := newTestCLIForDatabase(t, databaseURL).run("sightings", "list")

	assert.ErrorContains(t, err, "run veldmark migrate")
}

func TestMigrateReportsClosedPortInOneLine(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())

	_, err = newTestCLIForDatabase(t, "postgres://"+listener.Addr().String()+"/veldmark").run("migrate", "--create-database")

	require.Error(t, err)
	assert.Regexp(t, `^cannot connect to PostgreSQL at DATABASE_URL: .*connection refused$`, err.Error())
}

func TestMigrateReportsMissingRoleInOneLine(t *testing.T) {
	t.Parallel()
	databaseURL, err := url.Parse(databasetest.ReserveURL(t))
	require.NoError(t, err)
	databaseURL.User = url.User("veldmark_missing_role")

	_, err = newTestCLIForDatabase(t, databaseURL.String()).run("migrate", "--create-database")

	require.Error(t, err)
	assert.Regexp(t, `^cannot connect to PostgreSQL at DATABASE_URL: [^:\n]*"veldmark_missing_role".*$`, err.Error())
}
