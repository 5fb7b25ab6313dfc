package sighting

import (
	"github.com/paulmach/orb"

	"veldmark/server/internal/catalog"
)

// RedactSightings omits the sightings of location-sensitive species, and replaces place names that
// mention one. Stored sightings need it, because a new pack can make a species location-sensitive.
func RedactSightings(sightings []Sighting, pack *catalog.Pack) []Sighting {
	var redacted []Sighting
	for _, sighting := range sightings {
		if pack.Species.IsLocationSensitive(sighting.SpeciesID) {
			continue
		}
		if _, isMentioned := pack.Species.FindSensitiveMention(sighting.PlaceName); isMentioned {
			sighting.PlaceName = pack.Gazetteer.DescribePosition(orb.Point{sighting.Lon, sighting.Lat})
		}
		redacted = append(redacted, sighting)
	}
	return redacted
}

// redactReport clears each published free-text value that mentions a location-sensitive species, so
// that parseReport derives it.
func redactReport(report Report, pack *catalog.Pack) Report {
	if _, isMentioned := pack.Species.FindSensitiveMention(report.PlaceName); isMentioned {
		report.PlaceName = ""
	}
	if _, isMentioned := pack.Species.FindSensitiveMention(report.ID); isMentioned {
		report.ID = ""
	}
	return report
}
