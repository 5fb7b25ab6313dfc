package sighting_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/catalog/catalogtest"
	"veldmark/server/internal/sighting"
)

// now is 12:00 in the park.
var now = time.Date(2026, 4, 23, 10, 0, 0, 0, time.UTC)

func readBatch(t *testing.T, rows ...string) (sighting.Batch, error) {
	t.Helper()
	text := "species,lat,lon,reported_at,id,place_name\n" + strings.Join(rows, "\n")
	return sighting.ReadBatch(strings.NewReader(text), catalogtest.Load(t), now)
}

func mustReadBatch(t *testing.T, rows ...string) sighting.Batch {
	t.Helper()
	batch, err := readBatch(t, rows...)
	require.NoError(t, err)
	return batch
}

func TestReadBatchReadsTimeWithoutOffsetAsParkTime(t *testing.T) {
	batch := mustReadBatch(t, "lion,-24.41,31.8,2026-04-23 06:10,d81,N’wanetsi road")

	assert.Equal(t, []sighting.Sighting{{
		ID: "d81", SpeciesID: "lion", Lat: -24.41, Lon: 31.8, PlaceName: "N’wanetsi road",
		ReportedAt: time.Date(2026, 4, 23, 4, 10, 0, 0, time.UTC),
	}}, batch.Sightings)
}

func TestReadBatchDerivesPlaceName(t *testing.T) {
	batch := mustReadBatch(t, "lion,-24.41,31.8,2026-04-23 06:10")

	assert.Equal(t, "S100 near Satara", batch.Sightings[0].PlaceName)
}

func TestReadBatchReplacesPlaceNameThatMentionsSensitiveSpecies(t *testing.T) {
	batch := mustReadBatch(t, "lion,-24.41,31.8,2026-04-23 06:10,,with two rhinos at Transport Dam")

	assert.Equal(t, "S100 near Satara", batch.Sightings[0].PlaceName)
	assert.Equal(t, 1, batch.RedactedCount)
}

func TestReadBatchReplacesIDThatMentionsSensitiveSpecies(t *testing.T) {
	batch := mustReadBatch(t, "lion,-24.41,31.8,2026-04-23 06:10,lion-and-rhino", "lion,-24.41,31.8,2026-04-23 06:10")

	assert.Equal(t, batch.Sightings[1].ID, batch.Sightings[0].ID)
}

func TestReadBatchKeepsSensitiveNameInsideLongerWord(t *testing.T) {
	batch := mustReadBatch(t, "lion,-24.41,31.8,2026-04-23 06:10,,Renosterpan")

	assert.Equal(t, "Renosterpan", batch.Sightings[0].PlaceName)
}

func TestReadBatchWithholdsInformalNameOfProtectedSpecies(t *testing.T) {
	batch := mustReadBatch(t, "pangolin,-24.41,31.8,2026-04-23 06:10")

	assert.Equal(t, sighting.Batch{WithheldCount: 1}, batch)
}

func TestReadBatchDerivesOneIDForEverySpellingOfReport(t *testing.T) {
	batch := mustReadBatch(t,
		"lion,-24.41,31.8,2026-04-23 06:10",
		"Panthera leo,-24.410,31.80,2026-04-23T04:10:00Z",
		`Leeu,"-24,41","31,8",23/04/2026 06:10`)

	assert.Equal(t, batch.Sightings[0], batch.Sightings[1])
	assert.Equal(t, batch.Sightings[0], batch.Sightings[2])
}

func TestReadBatchCountsExpiredRows(t *testing.T) {
	batch := mustReadBatch(t, "lion,-24.41,31.8,2026-04-20 12:00", "lion,-24.41,31.8,2026-04-20 11:59")

	assert.Len(t, batch.Sightings, 1)
	assert.Equal(t, 1, batch.ExpiredCount)
}

func TestReadBatchNamesRowAndCauseOfEveryError(t *testing.T) {
	_, err := readBatch(t,
		"lion,-24.41,31.8,2026-04-23 06:10",
		"Tiger,24.41,31.8,2026-04-23 06:10",
		"lion,-24.41,31.8,2026-04-23 12:05",
		"lion,-24,41,31,8,2026-04-23 06:10,d1,Satara",
		"Big Cat,-24.41,31.8,03/04/2026 06:10",
		"lion,-24.41,31.8,2026-04-23 06:10,,"+strings.Repeat("a", 121),
		"lion,-24.41,31.8,2026-04-23 06:10,,\x1b[2J")

	require.Error(t, err)
	expectedLines := []string{
		`^row 3: unknown species "Tiger"`,
		`^row 3: position 24.41, 31.8 is outside the map`,
		`^row 4: time .* is in the future; it is 2026-04-23 12:00:00 in the park`,
		`^row 5: has 8 values`,
		`^row 6: species "Big Cat" is ambiguous; write leopard or lion`,
		`^row 6: "03/04/2026 06:10" is ambiguous`,
		`^row 7: place name .* is longer than 120 characters`,
		`^row 8: place name .* contains a control character`,
	}
	lines := strings.Split(err.Error(), "\n")
	require.Len(t, lines, len(expectedLines))
	for index, expected := range expectedLines {
		assert.Regexp(t, expected, lines[index])
	}
}

func TestReadBatchRejectsPositionFarFromBoundaryInsideBoundingBox(t *testing.T) {
	_, err := readBatch(t, "lion,-24.35,30.95,2026-04-23 06:10")

	assert.EqualError(t, err, "row 2: position -24.35, 30.95 is outside the map (more than 20 km outside the park boundary)")
}

func TestReadBatchRefusesTooManyRows(t *testing.T) {
	_, err := readBatch(t, strings.Repeat("lion,-24.41,31.8,2026-04-23 06:10\n", sighting.MaxImportRowCount+1))

	assert.EqualError(t, err, "the file has more than 5000 rows")
}
