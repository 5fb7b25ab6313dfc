package main

import (
	"fmt"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/catalog/catalogtest"
)

const (
	sightingsHeader = "species,lat,lon,reported_at"
	lionSightingRow = "lion,-24.41,31.8,2026-04-23 06:10"
)

func TestSightingsAddDefaultsToNowAndNearestRoad(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)

	cli.mustRun("sightings", "add", "--id", "d81", "--species", "Panthera leo", "--lat", "-24.41", "--lon", "31.8")

	assert.Equal(t, ""+
		"ID   PARK TIME         SPECIES  LAT        LON       PLACE\n"+
		"d81  2026-04-23 12:00  lion     -24.41000  31.80000  S100 near Satara\n", cli.mustRun("sightings", "list"))
}

func TestSightingsDeleteRemovesOneSighting(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)
	cli.mustRun("sightings", "add", "--id", "d81", "--species", "lion", "--lat", "-24.41", "--lon", "31.8")
	cli.mustRun("sightings", "add", "--id", "d82", "--species", "leopard", "--lat", "-24.41", "--lon", "31.8")

	cli.mustRun("sightings", "delete", "d81")

	assert.Equal(t, []string{"leopard"}, cli.listSpeciesIDs("sightings"))
}

func TestSightingsImportAddsNothingTheSecondTime(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)
	filePath := cli.writeFile("today.csv", "\ufeffSightings board;;;\r", "Species;Lat;Lon;Reported At\r", ";;;\r",
		"Lion;-24,41;31,8;2026/04/23 06:10\r")

	assert.Contains(t, cli.mustRun("sightings", "import", filePath), "1 added, 0 already present")
	assert.Contains(t, cli.mustRun("sightings", "import", filePath), "0 added, 1 already present")
}

func TestSightingsImportIsAllOrNothing(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)

	_, err := cli.run("sightings", "import", cli.writeFile("today.csv", sightingsHeader, lionSightingRow, "Tiger,-24.41,31.8,2026-04-23 06:10"))

	require.ErrorContains(t, err, `row 3: unknown species "Tiger"`)
	assert.Empty(t, cli.listSpeciesIDs("sightings"))
}

func TestSightingsImportWithholdsRhinos(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)
	lines := []string{sightingsHeader, lionSightingRow}
	for _, name := range catalogtest.RhinoNames {
		lines = append(lines, name+",-24.41,31.8,2026-04-23 06:10")
	}

	output := cli.mustRun("sightings", "import", cli.writeFile("today.csv", lines...))

	assert.Contains(t, output, fmt.Sprintf("%d withheld", len(catalogtest.RhinoNames)))
	assert.Equal(t, []string{"lion"}, cli.listSpeciesIDs("sightings"))
}

func TestSightingsAddWithholdsRhinos(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)

	for _, name := range catalogtest.RhinoNames {
		assert.Contains(t, cli.mustRun("sightings", "add", "--species", name, "--lat", "-24.41", "--lon", "31.8"), "1 withheld")
	}

	assert.Empty(t, cli.listSpeciesIDs("sightings"))
}

func TestSightingsAddReportsReplacedPlaceName(t *testing.T) {
	t.Parallel()
	output := newTestCLI(t).mustRun("sightings", "add", "--species", "lion", "--lat", "-24.41", "--lon", "31.8", "--place-name", "beside a rhino")

	assert.Contains(t, output, "1 with a place name or id replaced")
}

func TestSightingsListOmitsSpeciesThatBecameSensitive(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)
	cli.mustRun("sightings", "add", "--species", "lion", "--lat", "-24.41", "--lon", "31.8")

	catalogtest.Publish(t, cli.packDirectory, "v2", catalogtest.MakeLionSensitive)

	assert.NotContains(t, cli.mustRun("sightings", "list"), "-24.41")
}

func TestSightingsListReplacesPlaceNameThatBecameSensitive(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)
	cli.mustRun("sightings", "add", "--species", "leopard", "--lat", "-24.41", "--lon", "31.8", "--place-name", "above two lions")

	catalogtest.Publish(t, cli.packDirectory, "v2", catalogtest.MakeLionSensitive)

	assert.Contains(t, cli.mustRun("sightings", "list"), "S100 near Satara")
}

func TestSightingsImportNeedsPack(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)
	require.NoError(t, os.RemoveAll(cli.packDirectory))

	_, err := cli.run("sightings", "import", cli.writeFile("today.csv", sightingsHeader, lionSightingRow))

	assert.ErrorContains(t, err, "set PACK_DIR or run veldmark pack build")
}

func TestUnknownSightingsSubcommandFails(t *testing.T) {
	t.Parallel()
	_, err := newTestCLI(t).run("sightings", "remove", "d81")

	assert.ErrorContains(t, err, `unknown command "remove"`)
}
