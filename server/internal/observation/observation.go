// Package observation reads, stores and pages long-term species records.
package observation

import (
	"path/filepath"
	"strings"
	"time"
)

// Observation is one record of a species at a position.
type Observation struct {
	// ID is the source and its record id, joined by a colon.
	ID        string
	SpeciesID string
	Lat       float64
	Lon       float64
	// ObservedOn is a calendar date, at midnight UTC.
	ObservedOn time.Time
	Source     string
}

// DeriveSource returns the default source of a record file: its base name without the extension.
func DeriveSource(filePath string) string {
	return strings.TrimSuffix(filepath.Base(filePath), filepath.Ext(filePath))
}
