package sighting

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/paulmach/orb"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/geo"
	"veldmark/server/internal/tabular"
	"veldmark/server/internal/taxonomy"
)

// Limits on one report.
const (
	maxIDBytes         = 64
	maxPlaceNameLength = 120
)

// maxClockSkew allows for a reporter's clock that is ahead of this host's.
const maxClockSkew = time.Minute

// Report is a sighting as the operator wrote it. ID and PlaceName may be empty.
type Report struct {
	ID         string
	Species    string
	Lat        string
	Lon        string
	PlaceName  string
	ReportedAt string
}

// parseReport returns the sighting, or every cause for refusing report.
func parseReport(report Report, pack *catalog.Pack, now time.Time) (Sighting, error) {
	speciesID, speciesErr := resolveSpeciesID(report.Species, pack.Species)
	position, positionErr := parsePosition(report, pack.MapArea)
	reportedAt, timeErr := parseReportedAt(report.ReportedAt, now)
	placeName, placeNameErr := parsePlaceName(report.PlaceName)
	if err := errors.Join(speciesErr, positionErr, timeErr, placeNameErr, tabular.ValidateID(report.ID, maxIDBytes)); err != nil {
		return Sighting{}, err
	}
	sighting := Sighting{
		ID: report.ID, SpeciesID: speciesID, Lat: position.Lat(), Lon: position.Lon(),
		PlaceName: placeName, ReportedAt: reportedAt,
	}
	if sighting.PlaceName == "" {
		sighting.PlaceName = pack.Gazetteer.DescribePosition(position)
	}
	if sighting.ID == "" {
		sighting.ID = deriveID(sighting)
	}
	return sighting, nil
}

func resolveSpeciesID(name string, index *taxonomy.Index) (string, error) {
	var candidateIDs []string
	for _, candidate := range index.FindCandidates(name) {
		candidateIDs = append(candidateIDs, candidate.ID)
	}
	switch len(candidateIDs) {
	case 0:
		return "", fmt.Errorf("unknown species %s", tabular.QuoteValue(name))
	case 1:
		return candidateIDs[0], nil
	default:
		return "", fmt.Errorf("species %s is ambiguous; write %s", tabular.QuoteValue(name), strings.Join(candidateIDs, " or "))
	}
}

func parsePosition(report Report, mapArea *geo.MapArea) (orb.Point, error) {
	position, err := tabular.ParsePosition(report.Lat, report.Lon)
	if err == nil && !mapArea.Contains(position) {
		err = fmt.Errorf("position %g, %g is outside the map (more than %d km outside the park boundary)",
			position.Lat(), position.Lon(), geo.MapMarginM/1000)
	}
	return position, err
}

func parseReportedAt(text string, now time.Time) (time.Time, error) {
	reportedAt, err := tabular.ParseTime(text, ParkTime)
	if err != nil {
		return time.Time{}, err
	}
	if reportedAt.After(now.Add(maxClockSkew)) {
		return time.Time{}, fmt.Errorf("time %s is in the future; it is %s in the park",
			tabular.QuoteValue(text), now.In(ParkTime).Format(time.DateTime))
	}
	return reportedAt.UTC().Truncate(time.Second), nil
}

func parsePlaceName(text string) (string, error) {
	placeName := strings.Join(strings.Fields(text), " ")
	switch {
	case utf8.RuneCountInString(placeName) > maxPlaceNameLength:
		return "", fmt.Errorf("place name %s is longer than %d characters", tabular.QuoteValue(text), maxPlaceNameLength)
	case strings.ContainsFunc(placeName, unicode.IsControl):
		return "", fmt.Errorf("place name %s contains a control character", tabular.QuoteValue(text))
	default:
		return placeName, nil
	}
}

// deriveID gives equal reports equal ids, so that importing a file twice adds nothing.
func deriveID(sighting Sighting) string {
	digest := sha256.Sum256(fmt.Appendln(nil, sighting.SpeciesID, sighting.Lat, sighting.Lon, sighting.ReportedAt.Unix()))
	return fmt.Sprintf("s%x", digest[:6])
}
