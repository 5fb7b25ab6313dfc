package tabular_test

import (
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"veldmark/server/internal/tabular"
)

var columns = []tabular.Column{
	{Names: []string{"place_name"}, IsRequired: true},
	{Names: []string{"lat", "latitude"}, IsRequired: true},
	{Names: []string{"note"}},
}

func readRows(text string) ([][3]string, error) {
	reader, err := tabular.NewReader(strings.NewReader(text), columns)
	if err != nil {
		return nil, err
	}
	var rows [][3]string
	for {
		row, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return nil, err
		}
		rows = append(rows, [3]string{row.Value(0), row.Value(1), row.Value(2)})
	}
}

func TestReaderAcceptsSpreadsheetForms(t *testing.T) {
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("place_name\tlat\r\nSatara\t24\r\n")
	require.NoError(t, err)
	for name, text := range map[string]string{
		"no final newline":       "place_name,lat\nSatara,24",
		"byte order mark":        "\ufeffplace_name,lat\nSatara,24\n",
		"UTF-16":                 utf16Text,
		"CRLF":                   "place_name,lat\r\nSatara,24\r\n",
		"semicolons":             "sep=;\nplace_name;lat\nSatara;24\n",
		"quoted tabs":            "\"place_name\"\t\"lat\"\n\"Satara\"\t\"24\"\n",
		"header case and spaces": " Place Name , LATITUDE\nSatara,24\n",
		"title":                  "Today's \"board\", by lat\n\n,,\nplace_name,lat\nSatara,24\n",
		"empty rows":             "place_name,lat\n\n , \nSatara,24\n,,,,\n",
		"padded values":          "place_name,lat\n Satara\u00a0, \"24\",\n",
		"other columns":          "remarks,lat,place_name\nseen twice,24,Satara\n",
		"omitted last value":     "place_name,lat,note\nSatara,24\n",
	} {
		t.Run(name, func(t *testing.T) {
			rows, err := readRows(text)
			require.NoError(t, err)
			assert.Equal(t, [][3]string{{"Satara", "24", ""}}, rows)
		})
	}
}

func TestReaderKeepsRowsAfterUnescapedQuoteInTabSeparatedFile(t *testing.T) {
	rows, err := readRows("place_name\tlat\n\"Satara\t24\nOrpen\t25\n")

	require.NoError(t, err)
	assert.Equal(t, [][3]string{{`"Satara`, "24", ""}, {"Orpen", "25", ""}}, rows)
}

func TestReaderNamesCauseOfError(t *testing.T) {
	for expected, text := range map[string]string{
		"the file is empty":                        "",
		"missing columns: lat":                     "Title\nplace_name,lon\n",
		"row 1: column lat appears more than once": "place_name,lat,Lat\n",
		"not UTF-8":                                "place_name,lat\nHi\xebna,24\n",
		"bare carriage return":                     "place_name,lat\rSatara,24\r",
		"row 5: has 3 values but the header has 2": "Title\nplace_name,lat\nOrpen,25\n\nSatara,24,39\n",
		"row 2: unbalanced quote":                  "place_name,lat\n\"Satara,24\nOrpen,25\n",
		"row 2: longer than 1048576 bytes":         "place_name,lat\n\"" + strings.Repeat("Satara,24\n", 200_000),
	} {
		_, err := readRows(text)
		assert.ErrorContains(t, err, expected)
	}
}

func TestReaderLimitsRowsAndNotFiles(t *testing.T) {
	const rowCount = tabular.MaxRowBytes / 4

	rows, err := readRows("place_name,lat\n" + strings.Repeat("Satara,24\n", rowCount))

	require.NoError(t, err)
	assert.Len(t, rows, rowCount)
}
