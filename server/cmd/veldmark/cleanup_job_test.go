package main

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/catalog/catalogtest"
)

func runCleanup(t *testing.T, cli *testCLI, elapsed time.Duration) {
	t.Helper()
	deps := dependencies{database: cli.database, now: func() time.Time { return cli.env.now().Add(elapsed) }}
	_, err := deleteObsoleteRows(t.Context(), deps, catalog.NewWatcher(t.Context(), cli.packDirectory, slog.New(slog.DiscardHandler)))
	require.NoError(t, err)
}

func TestCleanupDeletesExpiredSightings(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)
	cli.mustRun("sightings", "import", cli.writeFile("today.csv", sightingsHeader, lionSightingRow, "leopard,-24.41,31.8,2026-04-21 06:10"))

	runCleanup(t, cli, 24*time.Hour)

	assert.Equal(t, []string{"lion"}, cli.listSpeciesIDs("sightings"))
}

func TestCleanupDeletesSpeciesThatBecameSensitive(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)
	cli.mustRun("sightings", "import", cli.writeFile("today.csv", sightingsHeader, lionSightingRow))
	cli.mustRun("observations", "import",
		cli.writeFile("survey.csv", observationsHeader, lionObservationRow, "r2,Panthera pardus,-24.5,31.5,2024-11-26"))
	catalogtest.Publish(t, cli.packDirectory, "v2", catalogtest.MakeLionSensitive)

	runCleanup(t, cli, 0)

	assert.Empty(t, cli.listSpeciesIDs("sightings"))
	assert.Equal(t, []string{"leopard"}, cli.listSpeciesIDs("observations"))
}
