package pack

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"veldmark/server/internal/observation"
)

func newRecords(speciesID string, years ...int) []observation.Observation {
	records := make([]observation.Observation, len(years))
	for index, year := range years {
		records[index] = observation.Observation{
			ID: speciesID + strconv.Itoa(index), SpeciesID: speciesID, ObservedOn: time.Date(year, 1, 1, 0, 0, 0, 0, time.UTC),
		}
	}
	return records
}

func TestThinRecordsSpansOldestToNewest(t *testing.T) {
	records := newRecords("lion", 2017, 2016, 2015, 2014, 2013)

	assert.Equal(t, []observation.Observation{records[4], records[2], records[0]}, thinRecords(records, 3))
}

func TestThinRecordsKeepsAllRecordsOfRareSpecies(t *testing.T) {
	rareRecords := newRecords("serval", 2014, 2015)

	thinned := thinRecords(append(newRecords("lion", 2013, 2014, 2015, 2016), rareRecords...), 3)

	assert.Subset(t, thinned, rareRecords)
}

func TestThinRecordsIgnoresInputOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		records := newRecords("lion", rapid.SliceOf(rapid.IntRange(2013, 2016)).Draw(t, "years")...)
		shuffled := rapid.Permutation(records).Draw(t, "shuffled")

		require.Equal(t, thinRecords(records, 3), thinRecords(shuffled, 3))
	})
}
