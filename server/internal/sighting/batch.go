package sighting

import (
	"errors"
	"fmt"
	"io"
	"time"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/tabular"
)

// MaxImportRowCount is the largest number of data rows in one file.
const MaxImportRowCount = 5000

const (
	columnSpecies = iota
	columnLat
	columnLon
	columnReportedAt
	columnID
	columnPlaceName
)

var reportColumns = []tabular.Column{
	columnSpecies:    {Names: []string{"species"}, IsRequired: true},
	columnLat:        {Names: []string{"lat", "latitude"}, IsRequired: true},
	columnLon:        {Names: []string{"lon", "longitude"}, IsRequired: true},
	columnReportedAt: {Names: []string{"reported_at"}, IsRequired: true},
	columnID:         {Names: []string{"id"}},
	columnPlaceName:  {Names: []string{"place_name"}},
}

// Batch holds validated sightings, and counts the reports that are not published.
type Batch struct {
	Sightings []Sighting
	// WithheldCount is the number of reports of location-sensitive species.
	WithheldCount int
	// ExpiredCount is the number of reports older than MaxAge.
	ExpiredCount int
	// RedactedCount is the number of Sightings whose place name or id is derived because the
	// reported one mentions a location-sensitive species.
	RedactedCount int

	// rowNumbers holds the file row of each sighting, or 0 for one that is not from a file.
	rowNumbers []int
}

// NewBatch validates one report.
func NewBatch(report Report, pack *catalog.Pack, now time.Time) (Batch, error) {
	var batch Batch
	err := batch.addReport(report, 0, pack, now)
	return batch, err
}

// ReadBatch validates every row of a file. Its error names the row and cause of every invalid value.
func ReadBatch(reader io.Reader, pack *catalog.Pack, now time.Time) (Batch, error) {
	table, err := tabular.NewReader(reader, reportColumns)
	if err != nil {
		return Batch{}, err
	}
	var batch Batch
	var rowErrors []error
	for range MaxImportRowCount + 1 {
		row, err := table.Read()
		_, isRowError := errors.AsType[*tabular.RowError](err)
		switch {
		case errors.Is(err, io.EOF) && len(rowErrors) > 0:
			return Batch{}, errors.Join(rowErrors...)
		case errors.Is(err, io.EOF):
			return batch, nil
		case isRowError:
			rowErrors = append(rowErrors, err)
		case err != nil:
			return Batch{}, errors.Join(append(rowErrors, err)...)
		default:
			if err := batch.addReport(makeReport(row), row.Number, pack, now); err != nil {
				rowErrors = append(rowErrors, err)
			}
		}
	}
	return Batch{}, fmt.Errorf("the file has more than %d rows", MaxImportRowCount)
}

func makeReport(row tabular.Row) Report {
	return Report{
		ID:         row.Value(columnID),
		Species:    row.Value(columnSpecies),
		Lat:        row.Value(columnLat),
		Lon:        row.Value(columnLon),
		PlaceName:  row.Value(columnPlaceName),
		ReportedAt: row.Value(columnReportedAt),
	}
}

func (batch *Batch) addReport(report Report, rowNumber int, pack *catalog.Pack, now time.Time) error {
	// This check comes first, so that no error message repeats a withheld position.
	if pack.Species.IsSensitiveName(report.Species) {
		batch.WithheldCount++
		return nil
	}
	redacted := redactReport(report, pack)
	sighting, err := parseReport(redacted, pack, now)
	if err != nil {
		return addRowNumber(err, rowNumber)
	}
	if now.Sub(sighting.ReportedAt) > MaxAge {
		batch.ExpiredCount++
		return nil
	}
	if redacted != report {
		batch.RedactedCount++
	}
	batch.Sightings = append(batch.Sightings, sighting)
	batch.rowNumbers = append(batch.rowNumbers, rowNumber)
	return nil
}

func addRowNumber(cause error, rowNumber int) error {
	if rowNumber == 0 {
		return cause
	}
	return &tabular.RowError{RowNumber: rowNumber, Cause: cause}
}
