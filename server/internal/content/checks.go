package content

import (
	"fmt"
	"slices"
	"strings"

	"github.com/paulmach/orb"

	"veldmark/server/internal/validation"
)

// CheckPositions reports every place, field note and pride anchor for which isOnMap returns false.
func (c *Content) CheckPositions(isOnMap func(orb.Point) bool, report *validation.Report) {
	checkPosition := func(position Position, location validation.Location) {
		if position.Lat == 0 || position.Lon == 0 {
			report.Addf(location, "lat and lon are required")
		} else if !isOnMap(position.Point()) {
			report.Addf(location, "lat %v, lon %v is outside the park map", position.Lat, position.Lon)
		}
	}
	for _, place := range c.Places {
		checkPosition(place.Position, place.LocateKey("lat"))
	}
	for _, note := range c.FieldNotes {
		checkPosition(note.Position, note.LocateKey("lat"))
	}
	for _, pride := range c.Prides {
		for index, anchor := range pride.Anchors {
			checkPosition(anchor.Position, pride.LocateKey(fmt.Sprintf("anchors[%d]", index)))
		}
	}
}

// CheckLabels reports every name that the map can show and for which checkLabel returns an error.
func (c *Content) CheckLabels(checkLabel func(string) error, report *validation.Report) {
	checkName := func(name string, location validation.Location) {
		if err := checkLabel(name); err != nil {
			report.Addf(location, "%v", err)
		}
	}
	for _, place := range c.Places {
		checkName(place.Name, place.LocateKey("name"))
	}
	for _, note := range c.FieldNotes {
		checkName(note.Title, note.LocateKey("title"))
	}
	for _, pride := range c.Prides {
		checkName(pride.Name, pride.LocateKey("name"))
	}
	for _, species := range c.Species {
		checkName(species.CommonName, species.LocateKey("commonName"))
	}
}

// keySet holds the locations of unique keys, and reports duplicates and references to unknown keys.
// It ignores the zero key, which checkFields reports.
type keySet[K comparable] struct {
	description string
	locations   map[K]validation.Location
	report      *validation.Report
}

func newKeySet[K comparable](description string, report *validation.Report) keySet[K] {
	return keySet[K]{description, map[K]validation.Location{}, report}
}

func (s keySet[K]) addKey(key K, location validation.Location) {
	var zero K
	if first, exists := s.locations[key]; exists {
		s.report.Addf(location, "duplicate %s %#v, first defined at %s", s.description, key, first)
	} else if key != zero {
		s.locations[key] = location
	}
}

func (s keySet[K]) checkReference(key K, location validation.Location) {
	var zero K
	if _, exists := s.locations[key]; !exists && key != zero {
		s.report.Addf(location, "%s %#v is not defined", s.description, key)
	}
}

func (c *Content) checkReferences(report *validation.Report) {
	familyNames := newKeySet[string]("family", report)
	for _, family := range c.Families {
		familyNames.addKey(family.Name, family.LocateKey("name"))
	}
	speciesIDs := newKeySet[string]("species id", report)
	for _, species := range c.Species {
		speciesIDs.addKey(species.ID, species.LocateKey("id"))
	}
	placeIDs := newKeySet[string]("place id", report)
	for _, place := range c.Places {
		placeIDs.addKey(place.ID, place.LocateKey("id"))
	}
	prideIDs := newKeySet[string]("pride id", report)
	for _, pride := range c.Prides {
		prideIDs.addKey(pride.ID, pride.LocateKey("id"))
	}

	for _, species := range c.Species {
		familyNames.checkReference(species.Family, species.LocateKey("family"))
		for _, id := range species.SimilarSpeciesIDs {
			speciesIDs.checkReference(id, species.LocateKey("similarSpecies"))
			if id == species.ID {
				report.Addf(species.LocateKey("similarSpecies"), "similarSpecies has the species' own id %q", id)
			}
		}
	}
	c.checkFieldNotes(speciesIDs, placeIDs, report)
}

func (c *Content) checkFieldNotes(speciesIDs, placeIDs keySet[string], report *validation.Report) {
	noteIDs := newKeySet[string]("field note id", report)
	for _, note := range c.FieldNotes {
		noteIDs.addKey(note.ID, note.LocateKey("id"))
		placeIDs.checkReference(note.PlaceID, note.LocateKey("placeId"))
		for _, id := range note.SpeciesIDs {
			speciesIDs.checkReference(id, note.LocateKey("speciesIds"))
		}
	}
}

// checkScientificNames rejects a name that would resolve media and records to two species.
func (c *Content) checkScientificNames(report *validation.Report) {
	names := newKeySet[string]("scientific name", report)
	for _, species := range c.Species {
		names.addKey(strings.ToLower(species.ScientificName), species.LocateKey("scientificName"))
		for _, synonym := range species.ScientificSynonyms {
			names.addKey(strings.ToLower(synonym), species.LocateKey("scientificSynonyms"))
		}
	}
}

var adjacentSizeClasses = map[string][]string{
	"xs": {"s"}, "s": {"xs", "m"}, "m": {"s", "l"}, "l": {"m", "xl"}, "xl": {"l"},
}

func (c *Content) checkSizeClasses(report *validation.Report) {
	for _, species := range c.Species {
		if species.OtherSizeClass != "" && !slices.Contains(adjacentSizeClasses[species.SizeClass], species.OtherSizeClass) {
			report.Addf(species.LocateKey("otherSizeClass"),
				"otherSizeClass %q is not adjacent to sizeClass %q", species.OtherSizeClass, species.SizeClass)
		}
	}
}

// checkMonths requires exactly one entry for each month in the gate times file at path.
func (c *Content) checkMonths(path string, report *validation.Report) {
	if len(c.GateTimes) == 0 {
		report.Addf(validation.Location{Path: path}, "gate times are required for months 1 to 12")
		return
	}
	months := newKeySet[int]("month", report)
	for _, times := range c.GateTimes {
		for _, month := range times.Months {
			months.addKey(month, times.LocateKey("months"))
		}
	}
	for month := 1; month <= 12; month++ {
		months.checkReference(month, validation.Location{Path: path})
	}
}
