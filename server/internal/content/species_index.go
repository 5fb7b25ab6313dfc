package content

import "veldmark/server/internal/taxonomy"

// IndexSpecies returns an index of every name of c.Species.
func (c *Content) IndexSpecies() *taxonomy.Index {
	entries := make([]taxonomy.Species, len(c.Species))
	for index, species := range c.Species {
		entries[index] = taxonomy.Species{
			ID:                  species.ID,
			CommonName:          species.CommonName,
			ScientificName:      species.ScientificName,
			AfrikaansName:       species.AfrikaansName,
			OtherNames:          species.OtherNames,
			ScientificSynonyms:  species.ScientificSynonyms,
			IsLocationSensitive: species.IsLocationSensitive,
		}
	}
	return taxonomy.NewIndex(entries)
}
