package taxonomy

import (
	"regexp"
	"slices"
	"strings"

	"veldmark/server/internal/searchkey"
)

// protectedSpecies are location-sensitive in every pack, because they are poached.
var protectedSpecies = []struct {
	id, scientificName string
	// informalNames occur in free text, but are too vague to be names in the guide.
	informalNames []string
}{
	{"white-rhinoceros", "Ceratotherium simum", rhinocerosNames},
	{"black-rhinoceros", "Diceros bicornis", rhinocerosNames},
	{"ground-pangolin", "Smutsia temminckii", []string{"pangolin", "Manidae", "ietermagô"}},
	{"pepper-bark-tree", "Warburgia salutaris", []string{"pepper-bark", "peperbas", "peperbasbome"}},
	{"summer-impala-lily", "Adenium swazicum", nil},
}

var rhinocerosNames = []string{"rhino", "rhinoceros", "Rhinocerotidae", "renoster"}

// IsLocationSensitive reports whether the locations of speciesID are withheld.
func (index *Index) IsLocationSensitive(speciesID string) bool {
	return slices.Contains(index.sensitiveIDs, speciesID)
}

// SensitiveIDs returns the ids of the location-sensitive species.
func (index *Index) SensitiveIDs() []string {
	return slices.Clone(index.sensitiveIDs)
}

// IsProtected reports whether speciesID must be location-sensitive, whatever its flag says.
func (index *Index) IsProtected(speciesID string) bool {
	return slices.Contains(index.protectedIDs, speciesID)
}

// IsSensitiveName reports whether name, the species of a record, can denote a location-sensitive
// species. Unlike Resolve, it recognises a name that is not in the guide, such as "rhino".
func (index *Index) IsSensitiveName(name string) bool {
	if species, isResolved := index.Resolve(name); isResolved {
		return species.IsLocationSensitive
	}
	_, isMentioned := index.FindSensitiveMention(name)
	return isMentioned
}

// FindSensitiveMention returns the search key of the first name of a location-sensitive species in
// text. It matches whole words, singular or plural, so "rhinos" matches and "Renosterpan" does not.
func (index *Index) FindSensitiveMention(text string) (string, bool) {
	match := index.mentionPattern.FindStringSubmatch(searchkey.Normalize(text))
	if match == nil {
		return "", false
	}
	return match[1], true
}

func (index *Index) findProtectedIDs() []string {
	var ids []string
	for _, protected := range protectedSpecies {
		for _, species := range slices.Concat(index.FindCandidates(protected.id), index.FindCandidates(protected.scientificName)) {
			ids = append(ids, species.ID)
		}
	}
	return ids
}

// listSensitiveNames returns the informal names of protectedSpecies, every name of the
// location-sensitive species in speciesList, and each genus that has no other kind of species.
func listSensitiveNames(speciesList []Species) []string {
	var names, sensitiveGenera []string
	for _, protected := range protectedSpecies {
		names = append(names, protected.informalNames...)
	}
	isPublicGenus := map[string]bool{}
	for _, species := range speciesList {
		if species.IsLocationSensitive {
			names = slices.Concat(names, species.listPrimaryNames(), species.listSecondaryNames(), species.ScientificSynonyms)
			sensitiveGenera = append(sensitiveGenera, species.listGenera()...)
			continue
		}
		for _, genus := range species.listGenera() {
			isPublicGenus[genus] = true
		}
	}
	return append(names, slices.DeleteFunc(sensitiveGenera, func(genus string) bool { return isPublicGenus[genus] })...)
}

// compileMentionPattern returns a pattern for search keys whose first group is one of names or its
// plural. A search key has no metacharacters.
func compileMentionPattern(names []string) *regexp.Regexp {
	var forms []string
	for _, name := range names {
		key := searchkey.Normalize(name)
		if key == "" {
			continue
		}
		forms = append(forms, key, key+"s", key+"es")
		if stem, endsInY := strings.CutSuffix(key, "y"); endsInY {
			forms = append(forms, stem+"ies")
		}
	}
	return regexp.MustCompile(`(?:^|[^a-z])(` + strings.Join(forms, "|") + `)(?:$|[^a-z])`)
}
