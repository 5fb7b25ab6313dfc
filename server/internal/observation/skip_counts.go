package observation

import (
	"fmt"
	"maps"
	"slices"
	"strings"
)

// SkipReason is the reason that a well-formed record is not used.
type SkipReason string

// The reasons for skipping a record. A record counts under one reason only.
const (
	SkipLocationSensitive SkipReason = "location-sensitive"
	SkipObscured          SkipReason = "obscured"
	SkipInaccurate        SkipReason = "less accurate than 1 km"
	SkipCaptive           SkipReason = "captive"
	SkipAbsent            SkipReason = "absent"
	SkipIncomplete        SkipReason = "without a position or a full date"
	SkipOutsideMap        SkipReason = "outside the map"
	SkipNotInGuide        SkipReason = "not in the guide"

	notSkipped SkipReason = ""
)

// SkipCounts holds the number of skipped records for each reason.
type SkipCounts map[SkipReason]int

// Total returns the number of skipped records.
func (counts SkipCounts) Total() int {
	total := 0
	for _, count := range counts {
		total += count
	}
	return total
}

// String lists the counts, such as "2 captive, 354 obscured".
func (counts SkipCounts) String() string {
	var descriptions []string
	for _, reason := range slices.Sorted(maps.Keys(counts)) {
		descriptions = append(descriptions, fmt.Sprintf("%d %s", counts[reason], reason))
	}
	return strings.Join(descriptions, ", ")
}
