package content

import (
	"fmt"

	"veldmark/server/internal/taxonomy"
	"veldmark/server/internal/validation"
)

// checkSensitivity rejects content that would publish a position of a location-sensitive species.
func (c *Content) checkSensitivity(report *validation.Report) {
	speciesIndex := c.IndexSpecies()
	for _, species := range c.Species {
		if speciesIndex.IsProtected(species.ID) && !species.IsLocationSensitive {
			report.Addf(species.LocateKey("isLocationSensitive"), "isLocationSensitive must be true for the protected species %q", species.ID)
		}
	}
	for _, note := range c.FieldNotes {
		for _, id := range note.SpeciesIDs {
			if speciesIndex.IsLocationSensitive(id) {
				report.Addf(note.LocateKey("speciesIds"), "speciesIds has the location-sensitive species %q", id)
			}
		}
	}
	c.checkSensitiveMentions(speciesIndex, report)
}

// checkSensitiveMentions checks the text of every entry that has a position.
func (c *Content) checkSensitiveMentions(speciesIndex *taxonomy.Index, report *validation.Report) {
	checkText := func(origin Origin, keyPath, text string) {
		if mention, isMentioned := speciesIndex.FindSensitiveMention(text); isMentioned {
			report.Addf(origin.LocateKey(keyPath), "%s mentions a location-sensitive species: %q", keyPath, mention)
		}
	}
	for _, note := range c.FieldNotes {
		checkText(note.Origin, "id", note.ID)
		checkText(note.Origin, "title", note.Title)
		checkText(note.Origin, "body", note.Body)
	}
	for _, place := range c.Places {
		checkText(place.Origin, "id", place.ID)
		checkText(place.Origin, "name", place.Name)
		checkText(place.Origin, "label", place.Label)
		checkText(place.Origin, "accessNote", place.AccessNote)
		checkText(place.Origin, "nameMeaning.text", place.NameMeaning.Text)
		checkText(place.Origin, "nameMeaning.source", place.NameMeaning.Source)
		checkText(place.Origin, "history.text", place.History.Text)
		checkText(place.Origin, "history.source", place.History.Source)
		for index, name := range place.OtherNames {
			checkText(place.Origin, fmt.Sprintf("otherNames[%d]", index), name)
		}
	}
	for _, pride := range c.Prides {
		checkText(pride.Origin, "id", pride.ID)
		checkText(pride.Origin, "name", pride.Name)
		checkText(pride.Origin, "notes", pride.Notes)
		checkText(pride.Origin, "source", pride.Source)
	}
}
