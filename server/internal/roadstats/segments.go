package roadstats

import (
	"github.com/paulmach/orb"

	"veldmark/server/internal/geo"
	"veldmark/server/internal/observation"
)

// SinceYear is the first year whose records are counted.
const SinceYear = 2013

const maxRecordDistanceM = 500

// Segment is one kilometre of a road, or the shorter end of one of its parts.
type Segment struct {
	// ID is unique among all segments and starts at 1.
	ID      int
	RoadRef string
	// KmIndex starts at 1 for each road.
	KmIndex int
	Line    orb.LineString
	Counts  Counts
	// Bin is the quantile of the segment's total, from 0 (fewest records) to 4.
	Bin int
}

// Counts holds the number of records of each counted species.
type Counts struct {
	Lion, Leopard, Cheetah, Buffalo, WildDog int
}

// Total returns the sum over all species.
func (c *Counts) Total() int {
	return c.Lion + c.Leopard + c.Cheetah + c.Buffalo + c.WildDog
}

// addRecord counts one record of speciesID. It ignores a species that has no field.
func (c *Counts) addRecord(speciesID string) {
	switch speciesID {
	case "lion":
		c.Lion++
	case "leopard":
		c.Leopard++
	case "cheetah":
		c.Cheetah++
	case "african-buffalo":
		c.Buffalo++
	case "african-wild-dog":
		c.WildDog++
	}
}

// BuildSegments cuts roads into segments and counts each record for the nearest one within 500 m.
func BuildSegments(roads []Road, records []observation.Observation) []Segment {
	segments := cutRoads(roads)
	countRecords(segments, records)

	totals := make([]int, len(segments))
	for index, segment := range segments {
		totals[index] = segment.Counts.Total()
	}
	limits := computeBinLimits(totals)
	for index, total := range totals {
		segments[index].Bin = findBin(limits, total)
	}
	return segments
}

func cutRoads(roads []Road) []Segment {
	var segments []Segment
	for _, road := range roads {
		var lines []orb.LineString
		for _, part := range road.Parts {
			lines = append(lines, cutLine(part)...)
		}
		for index, line := range lines {
			segments = append(segments, Segment{ID: len(segments) + 1, RoadRef: road.Ref, KmIndex: index + 1, Line: line})
		}
	}
	return segments
}

func countRecords(segments []Segment, records []observation.Observation) {
	lines := make([]orb.LineString, len(segments))
	for index, segment := range segments {
		lines[index] = segment.Line
	}
	lineIndex := geo.NewLineIndex(lines)
	for _, record := range records {
		if record.ObservedOn.Year() < SinceYear {
			continue
		}
		if match, found := lineIndex.FindNearest(orb.Point{record.Lon, record.Lat}, maxRecordDistanceM); found {
			segments[match.Index].Counts.addRecord(record.SpeciesID)
		}
	}
}
