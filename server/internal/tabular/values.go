package tabular

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"github.com/paulmach/orb"
)

var (
	decimalReplacer       = strings.NewReplacer(",", ".", "−", "-")
	commaThousandsPattern = regexp.MustCompile(`^[1-9]\d{0,2},\d{3}$`)
	roundedNumberPattern  = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+\d+$`)
)

// ParsePosition parses a latitude and a longitude in decimal degrees.
func ParsePosition(latText, lonText string) (orb.Point, error) {
	lat, err := parseDecimal(latText)
	if err != nil {
		return orb.Point{}, fmt.Errorf("latitude %w", err)
	}
	lon, err := parseDecimal(lonText)
	if err != nil {
		return orb.Point{}, fmt.Errorf("longitude %w", err)
	}
	return orb.Point{lon, lat}, nil
}

// parseDecimal parses a number with a decimal point or a decimal comma.
func parseDecimal(text string) (float64, error) {
	normalized := decimalReplacer.Replace(text)
	value, err := strconv.ParseFloat(normalized, 64)
	// ParseFloat also accepts NaN, infinities and hexadecimal numbers.
	if err != nil || strings.Trim(normalized, "0123456789.+-eE") != "" {
		return 0, fmt.Errorf("%s is not a decimal number", QuoteValue(text))
	}
	return value, nil
}

// ParseQuantity parses a number of any magnitude. It refuses one whose comma is ambiguous.
func ParseQuantity(text string) (float64, error) {
	if commaThousandsPattern.MatchString(text) {
		return 0, fmt.Errorf("%q is ambiguous; write %s or %s",
			text, strings.ReplaceAll(text, ",", ""), strings.ReplaceAll(text, ",", "."))
	}
	return parseDecimal(text)
}

// ParseBoolean parses a flag. An empty value is false.
func ParseBoolean(text string) (bool, error) {
	switch strings.ToLower(text) {
	case "true", "t", "yes", "1":
		return true, nil
	case "false", "f", "no", "0", "":
		return false, nil
	default:
		return false, fmt.Errorf("%s is not true or false", QuoteValue(text))
	}
}

// ValidateID refuses an id that is too long or not printable. It also refuses a long number that a
// spreadsheet has rounded, such as 4.51E+09, because distinct rows would then count as duplicates.
func ValidateID(id string, maxBytes int) error {
	switch {
	case len(id) > maxBytes:
		return fmt.Errorf("id %s is longer than %d bytes", QuoteValue(id), maxBytes)
	case strings.ContainsFunc(id, unicode.IsControl):
		return fmt.Errorf("id %s contains a control character", QuoteValue(id))
	case roundedNumberPattern.MatchString(id):
		return fmt.Errorf("id %s was rounded by a spreadsheet; format the column as text", QuoteValue(id))
	default:
		return nil
	}
}

// QuoteValue formats a value for an error message: shortened, with control characters escaped.
func QuoteValue(text string) string {
	const maxQuotedLength = 80
	if characters := []rune(text); len(characters) > maxQuotedLength {
		text = string(characters[:maxQuotedLength]) + "…"
	}
	return strconv.Quote(text)
}
