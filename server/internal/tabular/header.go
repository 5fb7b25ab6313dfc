package tabular

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"veldmark/server/internal/searchkey"
)

// maxHeaderLine is the last line on which a header is recognised.
const maxHeaderLine = 20

const missingCellIndex = -1

var delimiters = []rune{',', ';', '\t'}

// Column describes one column that a caller reads.
type Column struct {
	// Names are the accepted headers, in order of preference. Case, spaces and punctuation are ignored.
	Names      []string
	IsRequired bool
}

type header struct {
	lineNumber  int
	delimiter   rune
	cellCount   int
	cellIndexes []int
}

func findHeader(lines *bufio.Reader, columns []Column) (header, error) {
	fewestMissingNames := listMissingNames(nil, columns)
	for lineNumber := 1; lineNumber <= maxHeaderLine; lineNumber++ {
		line, err := lines.ReadString('\n')
		if err != nil && !errors.Is(err, io.EOF) {
			return header{}, err
		}
		if line == "" && lineNumber == 1 {
			return header{}, errors.New("the file is empty")
		}
		if strings.Contains(strings.TrimSpace(line), "\r") {
			return header{}, errors.New(`lines end with a bare carriage return; save the file as "CSV UTF-8"`)
		}
		for _, delimiter := range delimiters {
			keys := splitHeaderKeys(line, delimiter)
			missingNames := listMissingNames(keys, columns)
			if len(missingNames) == 0 {
				return newHeader(lineNumber, delimiter, keys, columns)
			}
			if len(missingNames) < len(fewestMissingNames) {
				fewestMissingNames = missingNames
			}
		}
	}
	return header{}, fmt.Errorf("no complete header in the first %d lines; missing columns: %s",
		maxHeaderLine, strings.Join(fewestMissingNames, ", "))
}

func newHeader(lineNumber int, delimiter rune, keys []string, columns []Column) (header, error) {
	cellIndexes := make([]int, len(columns))
	for columnIndex, column := range columns {
		cellIndex := findCellIndex(keys, column)
		if cellIndex != missingCellIndex && slices.Contains(keys[cellIndex+1:], keys[cellIndex]) {
			return header{}, fmt.Errorf("row %d: column %s appears more than once", lineNumber, column.Names[0])
		}
		cellIndexes[columnIndex] = cellIndex
	}
	return header{lineNumber: lineNumber, delimiter: delimiter, cellCount: len(keys), cellIndexes: cellIndexes}, nil
}

func splitHeaderKeys(line string, delimiter rune) []string {
	cells, _, err := newRecordReader(bufio.NewReader(strings.NewReader(line)), delimiter).readRecord()
	if err != nil {
		return nil
	}
	for cellIndex, cell := range cells {
		cells[cellIndex] = makeHeaderKey(cell)
	}
	return cells
}

func listMissingNames(keys []string, columns []Column) []string {
	var missingNames []string
	for _, column := range columns {
		if column.IsRequired && findCellIndex(keys, column) == missingCellIndex {
			missingNames = append(missingNames, column.Names[0])
		}
	}
	return missingNames
}

func findCellIndex(keys []string, column Column) int {
	for _, name := range column.Names {
		if cellIndex := slices.Index(keys, makeHeaderKey(name)); cellIndex >= 0 {
			return cellIndex
		}
	}
	return missingCellIndex
}

func makeHeaderKey(name string) string {
	return strings.ReplaceAll(searchkey.Normalize(name), " ", "")
}
