package tabular_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/tabular"
)

func TestParsePositionAcceptsDecimalForms(t *testing.T) {
	for _, latText := range []string{"-24.392", "-24,392", "−24.392", "-2.4392E+01"} {
		position, err := tabular.ParsePosition(latText, "31,780")
		require.NoError(t, err)
		assert.Equal(t, orb.Point{31.78, -24.392}, position, latText)
	}
}

func TestParsePositionRefusesOtherText(t *testing.T) {
	for _, latText := range []string{"", "NaN", "-Inf", "0x1p4", "24.39 S", "(24.39)", "-24.392,2"} {
		_, err := tabular.ParsePosition(latText, "31.78")
		assert.ErrorContains(t, err, "is not a decimal number", latText)
	}
}

func TestParseQuantityRefusesAmbiguousComma(t *testing.T) {
	_, err := tabular.ParseQuantity("30,258")

	assert.EqualError(t, err, `"30,258" is ambiguous; write 30258 or 30.258`)
}

func TestParseBooleanRefusesUnknownWord(t *testing.T) {
	_, err := tabular.ParseBoolean("WAAR")

	assert.EqualError(t, err, `"WAAR" is not true or false`)
}

func TestValidateIDNamesCause(t *testing.T) {
	for id, expected := range map[string]string{
		"12345678901": "longer than 10 bytes",
		"a\x00b":      "control character",
		"4.51E+09":    "rounded by a spreadsheet",
	} {
		assert.ErrorContains(t, tabular.ValidateID(id, 10), expected)
	}
}
