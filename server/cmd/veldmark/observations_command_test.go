package main

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/catalog/catalogtest"
)

const (
	observationsHeader = "occurrenceID,scientificName,decimalLatitude,decimalLongitude,eventDate"
	lionObservationRow = "r1,Panthera leo,-24.5,31.5,2024-11-26"
)

func TestObservationsImportPrefixesIDsWithFileName(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)

	cli.mustRun("observations", "import",
		cli.writeFile("census.csv", observationsHeader, lionObservationRow),
		cli.writeFile("survey.csv", observationsHeader, lionObservationRow))

	var ids []string
	require.NoError(t, cli.database.ORM.Table("observations").Pluck("id", &ids).Error)
	assert.ElementsMatch(t, []string{"census:r1", "survey:r1"}, ids)
}

func TestObservationsImportRecognisesRenamedFileBySource(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)
	cli.mustRun("observations", "import", cli.writeFile("survey.csv", observationsHeader, lionObservationRow))

	output := cli.mustRun("observations", "import", "--source", "survey", cli.writeFile("copy.csv", observationsHeader, lionObservationRow))

	assert.Contains(t, output, "0 added, 1 already present")
}

func TestObservationsImportWithholdsRhinos(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)
	lines := []string{observationsHeader, lionObservationRow}
	for index, name := range catalogtest.RhinoNames {
		lines = append(lines, fmt.Sprintf("%d,%s,-24.5,31.5,2024-11-26", index, name))
	}

	output := cli.mustRun("observations", "import", cli.writeFile("survey.csv", lines...))

	assert.Contains(t, output, fmt.Sprintf("(%d location-sensitive)", len(catalogtest.RhinoNames)))
	assert.Equal(t, []string{"lion"}, cli.listSpeciesIDs("observations"))
}

func TestObservationsImportNamesEveryMalformedRow(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(t)

	_, err := cli.run("observations", "import", cli.writeFile("survey.csv", observationsHeader,
		"r2,Panthera leo,-24,5,31,5,2024-11-26", lionObservationRow, "r3,Panthera leo,south,31.5,2024-11-26"))

	require.ErrorContains(t, err, "row 2: has 7 values")
	require.ErrorContains(t, err, `row 4: latitude "south"`)
}
