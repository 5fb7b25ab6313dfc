package observation

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"veldmark/server/internal/tabular"
)

const maxUncertaintyMeters = 1000

// locationRemarkPattern matches a free-text remark that concerns the position, not the observer.
var locationRemarkPattern = regexp.MustCompile(`(?i)coordinat|locat|localit|position|grid|obscur`)

var qualityChecks = []struct {
	reason  SkipReason
	applies func(tabular.Row) (bool, error)
}{
	{SkipObscured, isObscured},
	{SkipInaccurate, isInaccurate},
	{SkipCaptive, isCaptive},
	{SkipAbsent, isAbsent},
}

// checkQuality returns the first reason for which row does not show a wild animal or plant at a
// known position.
func checkQuality(row tabular.Row) (SkipReason, error) {
	for _, check := range qualityChecks {
		if applies, err := check.applies(row); applies || err != nil {
			return check.reason, err
		}
	}
	return notSkipped, nil
}

func isObscured(row tabular.Row) (bool, error) {
	isFlagged, err := tabular.ParseBoolean(getOptionalValue(row, columnIsObscured))
	if err != nil {
		return false, fmt.Errorf("coordinates_obscured %w", err)
	}
	return isFlagged ||
		equalsAny(row.Value(columnGeoprivacy), "obscured", "private") ||
		equalsAny(row.Value(columnTaxonGeoprivacy), "obscured", "private") ||
		locationRemarkPattern.MatchString(row.Value(columnInformationWithheld)) ||
		locationRemarkPattern.MatchString(row.Value(columnDataGeneralizations)), nil
}

// isInaccurate is false for a record of unknown accuracy.
func isInaccurate(row tabular.Row) (bool, error) {
	if isMissing(row.Value(columnAccuracy)) {
		return false, nil
	}
	uncertaintyMeters, err := tabular.ParseQuantity(row.Value(columnAccuracy))
	if err != nil {
		return false, fmt.Errorf("accuracy %w", err)
	}
	return uncertaintyMeters > maxUncertaintyMeters, nil
}

func isCaptive(row tabular.Row) (bool, error) {
	isFlagged, err := tabular.ParseBoolean(getOptionalValue(row, columnIsCaptive))
	if err != nil {
		return false, fmt.Errorf("captive_cultivated %w", err)
	}
	return isFlagged ||
		equalsAny(row.Value(columnEstablishmentMeans), "captive", "cultivated", "managed") ||
		equalsAny(row.Value(columnDegreeOfEstablishment), "captive", "cultivated", "managed") ||
		equalsAny(row.Value(columnBasisOfRecord), "LivingSpecimen", "LIVING_SPECIMEN"), nil
}

func isAbsent(row tabular.Row) (bool, error) {
	return equalsAny(row.Value(columnOccurrenceStatus), "absent", "notDetected") ||
		trimZeroFraction(row.Value(columnIndividualCount)) == "0", nil
}

// getOptionalValue returns the value at columnIndex, or "" if it is a marker for a missing value.
func getOptionalValue(row tabular.Row, columnIndex int) string {
	if value := row.Value(columnIndex); !isMissing(value) {
		return value
	}
	return ""
}

// isMissing recognises an empty value and the markers that R and database exports write for one.
func isMissing(value string) bool {
	return equalsAny(value, "", "NA", "N/A", "NULL")
}

func equalsAny(value string, candidates ...string) bool {
	return slices.ContainsFunc(candidates, func(candidate string) bool { return strings.EqualFold(value, candidate) })
}
