package tabular

import (
	"fmt"
	"regexp"
	"strings"
	"time"
)

var (
	timeOfDayPattern = regexp.MustCompile(`(?:T|,? )(\d{1,2}:\d{2}.*)$`)

	dateLayouts = []string{
		"2006-1-2", "2006/1/2", "2006.1.2", "2.1.2006",
		"2/1/2006", "1/2/2006", "2-1-2006", "1-2-2006",
		"2 Jan 2006", "2 January 2006", "2-Jan-2006", "Jan 2, 2006", "January 2, 2006",
	}
	clockLayouts  = []string{"15:04:05", "15:04", "3:04:05PM", "3:04PM"}
	offsetLayouts = []string{"", "Z07:00", "Z0700", "Z07"}
	clockReplacer = strings.NewReplacer(" ", "", "UTC", "Z")
)

// ParseDate returns the calendar date in text, at midnight UTC. It ignores a time of day, and
// refuses a date whose day and month can be exchanged, such as 03/04/2026.
func ParseDate(text string) (time.Time, error) {
	// Bulk exports use ISO 8601, which needs none of the slower matching below.
	isoDateText, _, _ := strings.Cut(text, "T")
	if date, err := time.Parse(time.DateOnly, isoDateText); err == nil {
		return date, nil
	}
	dateText, _ := splitTimeOfDay(text)
	var candidateDates []time.Time
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, dateText); err == nil {
			candidateDates = append(candidateDates, date)
		}
	}
	switch {
	case len(candidateDates) == 0:
		return time.Time{}, fmt.Errorf("%s is not a date; write the date as YYYY-MM-DD", QuoteValue(text))
	case len(candidateDates) > 1 && !candidateDates[0].Equal(candidateDates[1]):
		return time.Time{}, fmt.Errorf("%s is ambiguous (%s or %s); write the date as YYYY-MM-DD",
			QuoteValue(text), candidateDates[0].Format("2 January"), candidateDates[1].Format("2 January"))
	default:
		return candidateDates[0], nil
	}
}

// ParseTime parses a date with a time of day. A time without an offset is in defaultLocation.
func ParseTime(text string, defaultLocation *time.Location) (time.Time, error) {
	date, err := ParseDate(text)
	if err != nil {
		return time.Time{}, err
	}
	_, clockText := splitTimeOfDay(text)
	normalized := date.Format(time.DateOnly) + " " + clockReplacer.Replace(clockText)
	for _, clockLayout := range clockLayouts {
		for _, offsetLayout := range offsetLayouts {
			layout := time.DateOnly + " " + clockLayout + offsetLayout
			if parsed, err := time.ParseInLocation(layout, normalized, defaultLocation); err == nil {
				return parsed, nil
			}
		}
	}
	return time.Time{}, fmt.Errorf("%s has no valid time of day; write YYYY-MM-DD HH:MM", QuoteValue(text))
}

func splitTimeOfDay(text string) (dateText, clockText string) {
	text = strings.ToUpper(strings.Join(strings.Fields(text), " "))
	match := timeOfDayPattern.FindStringSubmatch(text)
	if match == nil {
		return text, ""
	}
	return strings.TrimSuffix(text, match[0]), match[1]
}
