package tabular_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/tabular"
)

var defaultLocation = time.FixedZone("", 2*60*60)

func TestParseDateAcceptsUnambiguousForms(t *testing.T) {
	for text, expected := range map[string]string{
		"2026-04-03":                "2026-04-03",
		"2026-04-03T00:30:00+02:00": "2026-04-03",
		"2026/04/03 06:10":          "2026-04-03",
		"03.04.2026":                "2026-04-03",
		"3 Oct 2026":                "2026-10-03",
		"August 3, 2026":            "2026-08-03",
		"31/01/2026":                "2026-01-31",
		"1/31/2026":                 "2026-01-31",
		"04/04/2026":                "2026-04-04",
	} {
		date, err := tabular.ParseDate(text)
		require.NoError(t, err)
		assert.Equal(t, expected, date.Format(time.DateOnly), text)
	}
}

func TestParseTimeAcceptsOffsetsAndLocalTimes(t *testing.T) {
	for _, text := range []string{
		"2026-04-23T14:10:00Z", "2026-04-23T14:10:00.000Z", "2026-04-23 14:10 UTC", "2026-04-23 17:10:00 +0300",
		"2026-04-23 16:10:00+02", "2026-04-23T16:10", "2026/04/23  16:10:00", "4/23/2026 4:10 pm", "23 Apr 2026, 16:10",
	} {
		parsed, err := tabular.ParseTime(text, defaultLocation)
		require.NoError(t, err)
		assert.Equal(t, "2026-04-23T14:10:00Z", parsed.UTC().Format(time.RFC3339), text)
	}
}

func TestParseTimeNamesCauseOfError(t *testing.T) {
	for text, expected := range map[string]string{
		"03/04/2026 06:10": "is ambiguous (3 April or 4 March)",
		"2026-02-30 06:10": "is not a date",
		"23/04/26 06:10":   "is not a date",
		"46135.25":         "is not a date",
		"2026-04-23":       "has no valid time of day",
		"2026-04-23 25:00": "has no valid time of day",
	} {
		_, err := tabular.ParseTime(text, defaultLocation)
		assert.ErrorContains(t, err, expected, text)
	}
}
