// Package tabular streams delimited text files as spreadsheets and data portals save them.
package tabular

import (
	"bufio"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// MaxRowBytes bounds the memory that one row needs, such as a row with an unclosed quote.
const MaxRowBytes = 1 << 20

const bufferBytes = 64 << 10

// Reader reads the data rows of one table.
type Reader struct {
	rowLimit *io.LimitedReader
	records  recordReader
	header   header
}

// Row is one data row. It is valid until the next call of Reader.Read.
type Row struct {
	// Number is the line on which the row starts, from 1.
	Number int
	cells  []string
	header *header
}

// RowError is an error in one row. Reading can continue after it.
type RowError struct {
	RowNumber int
	Cause     error
}

// Error puts the row number before each line of the cause, which can be several joined errors.
func (rowError *RowError) Error() string {
	prefix := fmt.Sprintf("row %d: ", rowError.RowNumber)
	return prefix + strings.ReplaceAll(rowError.Cause.Error(), "\n", "\n"+prefix)
}

func (rowError *RowError) Unwrap() error {
	return rowError.Cause
}

// NewReader reads source up to its header: the first line that names every required column,
// separated by commas, semicolons or tabs.
func NewReader(source io.Reader, columns []Column) (*Reader, error) {
	text := transform.NewReader(source, transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator))
	rowLimit := &io.LimitedReader{R: text, N: MaxRowBytes}
	lines := bufio.NewReaderSize(rowLimit, bufferBytes)
	tableHeader, err := findHeader(lines, columns)
	if err != nil {
		return nil, describeReadError(err)
	}
	return &Reader{
		rowLimit: rowLimit,
		records:  newRecordReader(lines, tableHeader.delimiter),
		header:   tableHeader,
	}, nil
}

// Read returns the next row that has a value, or io.EOF after the last one.
func (reader *Reader) Read() (Row, error) {
	for {
		reader.rowLimit.N = MaxRowBytes + bufferBytes
		cells, lineNumber, err := reader.records.readRecord()
		rowNumber := reader.header.lineNumber + lineNumber
		switch {
		case reader.rowLimit.N == 0:
			return Row{}, fmt.Errorf("row %d: longer than %d bytes; check for an unclosed quote", rowNumber, MaxRowBytes)
		case errors.Is(err, csv.ErrQuote), errors.Is(err, csv.ErrBareQuote):
			return Row{}, &RowError{rowNumber, errors.New(
				`unbalanced quote; enclose the value in quotes and write each quote in it as ""`)}
		case err != nil:
			return Row{}, describeReadError(err)
		}
		cells = trimEmptyCells(cells)
		if len(cells) > reader.header.cellCount {
			return Row{}, &RowError{rowNumber, fmt.Errorf(
				"has %d values but the header has %d; quote any value that contains %q",
				len(cells), reader.header.cellCount, reader.header.delimiter)}
		}
		if len(cells) > 0 {
			return Row{Number: rowNumber, cells: cells, header: &reader.header}, nil
		}
	}
}

// Value returns the trimmed value of a column, or "" if the file lacks the column. columnIndex is
// an index into the columns that NewReader received.
func (row Row) Value(columnIndex int) string {
	cellIndex := row.header.cellIndexes[columnIndex]
	if cellIndex == missingCellIndex || cellIndex >= len(row.cells) {
		return ""
	}
	return strings.TrimSpace(row.cells[cellIndex])
}

func trimEmptyCells(cells []string) []string {
	for len(cells) > 0 && strings.TrimSpace(cells[len(cells)-1]) == "" {
		cells = cells[:len(cells)-1]
	}
	return cells
}

func describeReadError(err error) error {
	if errors.Is(err, encoding.ErrInvalidUTF8) {
		return errors.New(`the file is not UTF-8 text; save it as "CSV UTF-8"`)
	}
	return err
}
