// Package sighting validates and stores the entries of the daily feed.
package sighting

import "time"

// MaxAge is how long a sighting stays in the feed.
const MaxAge = 72 * time.Hour

// ParkTime is the park's time zone, which has no daylight saving.
var ParkTime = time.FixedZone("SAST", 2*60*60)

// Sighting is one entry of the daily feed.
type Sighting struct {
	ID         string
	SpeciesID  string
	Lat        float64
	Lon        float64
	PlaceName  string
	ReportedAt time.Time
}

// isSameReport ignores PlaceName, because a derived name changes with the pack.
func (sighting Sighting) isSameReport(other Sighting) bool {
	return sighting.SpeciesID == other.SpeciesID && sighting.Lat == other.Lat && sighting.Lon == other.Lon &&
		sighting.ReportedAt.Equal(other.ReportedAt)
}
