// Package taxonomy resolves species names, as people and data sets write them, to guide species.
package taxonomy

import (
	"regexp"
	"slices"
	"strings"

	"veldmark/server/internal/searchkey"
)

// Species holds the names of one species in the guide.
type Species struct {
	ID                  string
	CommonName          string
	ScientificName      string
	AfrikaansName       string
	OtherNames          []string
	ScientificSynonyms  []string
	IsLocationSensitive bool
}

func (species Species) listPrimaryNames() []string {
	return []string{species.ID, species.CommonName, species.ScientificName}
}

func (species Species) listSecondaryNames() []string {
	return append([]string{species.AfrikaansName}, species.OtherNames...)
}

// listGenera returns the search key of the genus in the scientific name and in each synonym.
func (species Species) listGenera() []string {
	var genera []string
	for _, name := range append([]string{species.ScientificName}, species.ScientificSynonyms...) {
		if words := splitTaxonName(name); len(words) > 0 {
			genera = append(genera, words[0])
		}
	}
	return genera
}

// Index finds species by name. It is safe for concurrent use.
type Index struct {
	primaryNames   nameTable
	secondaryNames nameTable
	acceptedTaxa   nameTable
	synonymTaxa    nameTable
	sensitiveIDs   []string
	protectedIDs   []string
	mentionPattern *regexp.Regexp
}

// nameTable maps a search key to the species that have it.
type nameTable map[string][]Species

const binomialWordCount = 2

var (
	// A parenthesised part of a scientific name is a subgenus or an author.
	parenthesisedPattern = regexp.MustCompile(`\([^)]*\)`)
	hybridPattern        = regexp.MustCompile(`×|\sx\s`)
	rankMarkers          = []string{"subsp", "ssp", "var"}
)

// NewIndex indexes every name of speciesList.
func NewIndex(speciesList []Species) *Index {
	index := &Index{
		primaryNames:   nameTable{},
		secondaryNames: nameTable{},
		acceptedTaxa:   nameTable{},
		synonymTaxa:    nameTable{},
		mentionPattern: compileMentionPattern(listSensitiveNames(speciesList)),
	}
	for _, species := range speciesList {
		for _, name := range species.listPrimaryNames() {
			index.primaryNames.add(searchkey.Normalize(name), species)
		}
		for _, name := range species.listSecondaryNames() {
			index.secondaryNames.add(searchkey.Normalize(name), species)
		}
		index.acceptedTaxa.add(strings.Join(splitTaxonName(species.ScientificName), " "), species)
		for _, name := range species.ScientificSynonyms {
			index.synonymTaxa.add(strings.Join(splitTaxonName(name), " "), species)
		}
		if species.IsLocationSensitive {
			index.sensitiveIDs = append(index.sensitiveIDs, species.ID)
		}
	}
	index.protectedIDs = index.findProtectedIDs()
	return index
}

// Resolve returns the species that name identifies. The name is an id, a common name, or a
// scientific name or synonym with an optional subspecies and authorship.
//
// A name that several species share does not resolve, unless one of them is location-sensitive.
// That species is then the result, so that callers withhold the record.
func (index *Index) Resolve(name string) (Species, bool) {
	candidates := index.FindCandidates(name)
	for _, species := range candidates {
		if species.IsLocationSensitive || len(candidates) == 1 {
			return species, true
		}
	}
	return Species{}, false
}

// FindCandidates returns every species that name can identify. Current names take precedence over
// other names and synonyms.
func (index *Index) FindCandidates(name string) []Species {
	key := searchkey.Normalize(name)
	if candidates := findInTables(key, index.primaryNames, index.secondaryNames); candidates != nil {
		return candidates
	}
	if hybridPattern.MatchString(name) {
		return nil
	}
	// The longest prefix wins, because a subspecies can be a synonym of another species.
	for words := splitTaxonName(name); len(words) >= binomialWordCount; words = words[:len(words)-1] {
		prefix := strings.Join(words, " ")
		if candidates := findInTables(prefix, index.acceptedTaxa, index.synonymTaxa); candidates != nil {
			return candidates
		}
	}
	return nil
}

func (table nameTable) add(key string, species Species) {
	isListed := slices.ContainsFunc(table[key], func(listed Species) bool { return listed.ID == species.ID })
	if key != "" && !isListed {
		table[key] = append(table[key], species)
	}
}

func findInTables(key string, tables ...nameTable) []Species {
	for _, table := range tables {
		if candidates, isFound := table[key]; isFound {
			return candidates
		}
	}
	return nil
}

func splitTaxonName(name string) []string {
	words := strings.Fields(searchkey.Normalize(parenthesisedPattern.ReplaceAllString(name, " ")))
	return slices.DeleteFunc(words, func(word string) bool { return slices.Contains(rankMarkers, word) })
}
