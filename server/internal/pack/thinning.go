package pack

import (
	"cmp"
	"maps"
	"slices"

	"veldmark/server/internal/observation"
)

const maxRecordsPerSpecies = 2000

// thinRecords keeps at most limit records of each species, evenly spaced in date order and including
// the oldest and the newest. The result does not depend on the order of records. limit is at least 2.
func thinRecords(records []observation.Observation, limit int) []observation.Observation {
	recordsBySpeciesID := map[string][]*observation.Observation{}
	for index, record := range records {
		recordsBySpeciesID[record.SpeciesID] = append(recordsBySpeciesID[record.SpeciesID], &records[index])
	}
	var thinned []observation.Observation
	for _, speciesID := range slices.Sorted(maps.Keys(recordsBySpeciesID)) {
		speciesRecords := recordsBySpeciesID[speciesID]
		slices.SortFunc(speciesRecords, func(a, b *observation.Observation) int {
			return cmp.Or(a.ObservedOn.Compare(b.ObservedOn), cmp.Compare(a.ID, b.ID))
		})
		for _, record := range sampleIncludingEndpoints(speciesRecords, limit) {
			thinned = append(thinned, *record)
		}
	}
	return thinned
}

func sampleIncludingEndpoints[T any](items []T, limit int) []T {
	if len(items) <= limit {
		return items
	}
	sample := make([]T, limit)
	for index := range sample {
		sample[index] = items[index*(len(items)-1)/(limit-1)]
	}
	return sample
}
