package tabular

import (
	"bufio"
	"encoding/csv"
	"errors"
	"io"
	"strings"
)

type recordReader interface {
	// readRecord returns the next record and the line on which it starts, from 1.
	readRecord() (cells []string, lineNumber int, err error)
}

func newRecordReader(lines *bufio.Reader, delimiter rune) recordReader {
	if delimiter == '\t' {
		return &tsvRecordReader{lines: lines}
	}
	records := csv.NewReader(lines)
	records.Comma = delimiter
	records.FieldsPerRecord = -1
	records.TrimLeadingSpace = true
	records.ReuseRecord = true
	return csvRecordReader{records}
}

type csvRecordReader struct {
	records *csv.Reader
}

func (reader csvRecordReader) readRecord() ([]string, int, error) {
	cells, err := reader.records.Read()
	if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
		return nil, parseError.StartLine, parseError.Err
	}
	if err != nil {
		return nil, 0, err
	}
	lineNumber, _ := reader.records.FieldPos(0)
	return cells, lineNumber, nil
}

// tsvRecordReader reads one record per line. GBIF does not escape quotes in its tab-separated
// files, so a CSV parser would merge the rows that follow a value with an opening quote.
type tsvRecordReader struct {
	lines      *bufio.Reader
	lineNumber int
	cells      []string
}

func (reader *tsvRecordReader) readRecord() ([]string, int, error) {
	reader.lineNumber++
	line, err := reader.lines.ReadString('\n')
	if err != nil && (line == "" || !errors.Is(err, io.EOF)) {
		return nil, reader.lineNumber, err
	}
	reader.cells = reader.cells[:0]
	for cell := range strings.SplitSeq(strings.TrimRight(line, "\r\n"), "\t") {
		reader.cells = append(reader.cells, unquoteCell(cell))
	}
	return reader.cells, reader.lineNumber, nil
}

func unquoteCell(cell string) string {
	if len(cell) < 2 || cell[0] != '"' || cell[len(cell)-1] != '"' {
		return cell
	}
	return strings.ReplaceAll(cell[1:len(cell)-1], `""`, `"`)
}
