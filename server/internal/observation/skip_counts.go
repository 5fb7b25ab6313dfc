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

// String summarises the counts, such as "356 skipped (2 captive, 354 obscured)".
func (counts SkipCounts) String() string {
	if len(counts) == 0 {
		return "0 skipped"
	}
	totalCount := 0
	var descriptions []string
	for _, reason := range slices.Sorted(maps.Keys(counts)) {
		totalCount += counts[reason]
		descriptions = append(descriptions, fmt.Sprintf("%d %s", counts[reason], reason))
	}
	return fmt.Sprintf("%d skipped (%s)", totalCount, strings.Join(descriptions, ", "))
}
