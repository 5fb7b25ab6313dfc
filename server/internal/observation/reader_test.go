package observation_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/catalog/catalogtest"
	"veldmark/server/internal/observation"
)

const darwinCoreHeader = "occurrenceID,scientificName,decimalLatitude,decimalLongitude,eventDate"

func makeReadOptions(t *testing.T) observation.ReadOptions {
	t.Helper()
	pack := catalogtest.Load(t)
	return observation.ReadOptions{Source: "survey", Species: pack.Species, MapArea: pack.MapArea}
}

func readRecords(t *testing.T, lines ...string) ([]observation.Observation, observation.SkipCounts, error) {
	t.Helper()
	var records []observation.Observation
	skipCounts, err := observation.ReadRecords(strings.NewReader(strings.Join(lines, "\n")), makeReadOptions(t),
		func(record observation.Observation) error {
			records = append(records, record)
			return nil
		})
	return records, skipCounts, err
}

func TestReadRecordsAcceptsEachFormat(t *testing.T) {
	expected := observation.Observation{
		ID: "survey:7", SpeciesID: "leopard", Lat: -24.5, Lon: 31.5,
		ObservedOn: time.Date(2024, 11, 26, 0, 0, 0, 0, time.UTC), Source: "survey",
	}
	for name, lines := range map[string][]string{
		"Darwin Core":   {darwinCoreHeader, "7,Panthera pardus,-24.5,31.5,2024-11-26"},
		"id with point": {darwinCoreHeader, "7.0,Panthera pardus,-24.5,31.5,2024-11-26"},
		"synonym":       {darwinCoreHeader, `7,"Felis pardus Linnaeus, 1758",-24.5,31.5,2024-11-26`},
		"date interval": {darwinCoreHeader, "7,Panthera pardus,-24.5,31.5,2024-11-26T06:00/2024-11-30"},
		"decimal comma": {strings.ReplaceAll(darwinCoreHeader, ",", ";"), "7;Panthera pardus;-24,5;31,5;26/11/2024"},
		"GBIF": {
			"gbifID\toccurrenceID\tspecies\tscientificName\tlocality\tdecimalLatitude\tdecimalLongitude\teventDate",
			"7\turn:x\tPanthera pardus\tLeopardus varius Gray\t\"Satara\t-24.5\t31.5\t2024-11-26T06:10",
		},
		"iNaturalist": {
			"id,observed_on,latitude,longitude,public_positional_accuracy,coordinates_obscured,scientific_name",
			"7,2024-11-26,-24.5,31.5,1000.0,False,Panthera pardus pardus",
		},
	} {
		t.Run(name, func(t *testing.T) {
			records, _, err := readRecords(t, lines...)
			require.NoError(t, err)
			assert.Equal(t, []observation.Observation{expected}, records)
		})
	}
}

func TestReadRecordsCountsEachSkipReason(t *testing.T) {
	const lionRow = "1,Panthera leo,-24.5,31.5,2024-11-26,"
	for _, testCase := range []struct {
		extraColumn, row string
		expected         observation.SkipReason
	}{
		{"coordinates_obscured", lionRow + "True", observation.SkipObscured},
		{"taxon_geoprivacy", lionRow + "obscured", observation.SkipObscured},
		{"informationWithheld", lionRow + "Coordinate uncertainty increased", observation.SkipObscured},
		{"coordinateUncertaintyInMeters", lionRow + "1001", observation.SkipInaccurate},
		{"captive_cultivated", lionRow + "TRUE", observation.SkipCaptive},
		{"basisOfRecord", lionRow + "LIVING_SPECIMEN", observation.SkipCaptive},
		{"occurrenceStatus", lionRow + "ABSENT", observation.SkipAbsent},
		{"individualCount", lionRow + "0", observation.SkipAbsent},
		{"", "1,Panthera leo,-33.9,18.4,2024-11-26", observation.SkipOutsideMap},
		{"", "1,Panthera leo,-24.35,30.95,2024-11-26", observation.SkipOutsideMap},
		{"", "1,Panthera leo,,NA,2024-11-26", observation.SkipIncomplete},
		{"", "1,Panthera leo,-24.5,31.5,2024-11", observation.SkipIncomplete},
		{"", "1,Panthera,-24.5,31.5,2024-11-26", observation.SkipNotInGuide},
	} {
		records, skipCounts, err := readRecords(t, darwinCoreHeader+","+testCase.extraColumn, testCase.row)
		require.NoError(t, err)
		assert.Empty(t, records, testCase.row)
		assert.Equal(t, observation.SkipCounts{testCase.expected: 1}, skipCounts, testCase.row)
	}
}

func TestReadRecordsWithholdsSensitiveSpeciesInAnyNameColumn(t *testing.T) {
	_, skipCounts, err := readRecords(t, darwinCoreHeader+",verbatimScientificName",
		"1,Panthera leo,-24.5,31.5,2024-11-26,Diceros bicornis",
		"2,Diceros bicornis,-24.5,31.5,2024-11-26,Panthera leo",
		"3,Diceros sp.,-24.5,31.5,2024-11-26,Panthera leo")

	require.NoError(t, err)
	assert.Equal(t, observation.SkipCounts{observation.SkipLocationSensitive: 3}, skipCounts)
}

func TestReadRecordsDerivesIDsThatIgnoreRowOrder(t *testing.T) {
	const firstRow, secondRow = ",Panthera leo,-24.5,31.5,2024-11-26", ",Panthera leo,-24.6,31.5,2024-11-26"
	original, _, err := readRecords(t, darwinCoreHeader, firstRow, secondRow)
	require.NoError(t, err)
	reordered, _, err := readRecords(t, darwinCoreHeader, secondRow, firstRow)
	require.NoError(t, err)

	assert.NotEqual(t, original[0].ID, original[1].ID)
	assert.ElementsMatch(t, original, reordered)
}

func TestReadRecordsNamesMalformedRow(t *testing.T) {
	for row, expected := range map[string]string{
		"1,Panthera leo,-24.5,31.5,03/04/2024": `row 2: "03/04/2024" is ambiguous`,
		"1,Panthera leo,-24.5,east,2024-11-26": `row 2: longitude "east" is not a decimal number`,
	} {
		_, _, err := readRecords(t, darwinCoreHeader, row)
		assert.ErrorContains(t, err, expected)
	}
}

func TestReadRecordsStopsAfter100MalformedRows(t *testing.T) {
	_, _, err := readRecords(t, darwinCoreHeader, strings.Repeat("1,Panthera leo,south,31.5,2024-11-26\n", 150))

	require.ErrorContains(t, err, "reading stopped after 100 malformed rows")
	assert.Equal(t, 100, strings.Count(err.Error(), "is not a decimal number"))
}

func TestReadRecordsTreatsMissingBooleanAsFalse(t *testing.T) {
	records, _, err := readRecords(t, darwinCoreHeader+",coordinates_obscured,captive_cultivated", "1,Panthera leo,-24.5,31.5,2024-11-26,NA,NA")

	require.NoError(t, err)
	assert.Len(t, records, 1)
}

func TestReadRecordsUsesOccurrenceIDIfGBIFIDIsMissing(t *testing.T) {
	records, _, err := readRecords(t, "gbifID,"+darwinCoreHeader, "NA,r7,Panthera leo,-24.5,31.5,2024-11-26")

	require.NoError(t, err)
	assert.Equal(t, "survey:r7", records[0].ID)
}
