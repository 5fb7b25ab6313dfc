package observation

import (
	"cmp"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strings"
	"time"

	"veldmark/server/internal/geo"
	"veldmark/server/internal/tabular"
	"veldmark/server/internal/taxonomy"
)

// Together these limits keep an observation id short enough for a page cursor.
const (
	MaxSourceBytes   = 100
	MaxRecordIDBytes = 250
)

const (
	maxCachedNameCount = 50_000
	maxRowErrorCount   = 100
)

var (
	partialDatePattern  = regexp.MustCompile(`^\d{4}(-\d{2})?(/\d{4}(-\d{2})?|/\d{2})?$`)
	dateIntervalPattern = regexp.MustCompile(`^(\d{4}-\d{2}-\d{2})[^/]*/`)
	// Data frame libraries write the integers of a column with empty cells as 12.0.
	integerWithPointPattern = regexp.MustCompile(`^(\d+)[.,]0+$`)
)

// ReadOptions configures ReadRecords.
type ReadOptions struct {
	// Source names the data set and prefixes each id. See DeriveSource.
	Source  string
	Species *taxonomy.Index
	MapArea *geo.MapArea
}

// ReadRecords streams a Darwin Core file, a GBIF download or an iNaturalist export, and calls yield
// for each usable record. A record id that the file repeats is yielded each time.
//
// After a malformed row it yields nothing more, and its error joins a *tabular.RowError for each
// such row, up to maxRowErrorCount. An error from yield stops it at once.
func ReadRecords(reader io.Reader, options ReadOptions, yield func(Observation) error) (SkipCounts, error) {
	if options.Source == "" || len(options.Source) > MaxSourceBytes {
		return nil, fmt.Errorf("source %s must have 1 to %d bytes", tabular.QuoteValue(options.Source), MaxSourceBytes)
	}
	table, err := tabular.NewReader(reader, recordColumns)
	if err != nil {
		return nil, err
	}
	parser := recordParser{options: options, speciesByName: map[string]taxonomy.Species{}}
	skipCounts := SkipCounts{}
	var rowErrors []error
	for len(rowErrors) < maxRowErrorCount {
		record, skipReason, err := parser.readRecord(table)
		_, isRowError := errors.AsType[*tabular.RowError](err)
		switch {
		case errors.Is(err, io.EOF):
			return skipCounts, errors.Join(rowErrors...)
		case isRowError:
			rowErrors = append(rowErrors, err)
		case err != nil:
			return nil, errors.Join(append(rowErrors, err)...)
		case skipReason != notSkipped:
			skipCounts[skipReason]++
		case len(rowErrors) == 0:
			if err := yield(record); err != nil {
				return nil, err
			}
		}
	}
	return nil, errors.Join(append(rowErrors, fmt.Errorf("reading stopped after %d malformed rows", maxRowErrorCount))...)
}

type recordParser struct {
	options ReadOptions
	// speciesByName caches resolved names. The species of an unknown name has an empty ID, and
	// can still be location-sensitive.
	speciesByName map[string]taxonomy.Species
}

// readRecord parses the next row of table, or returns io.EOF after the last one.
func (parser recordParser) readRecord(table *tabular.Reader) (Observation, SkipReason, error) {
	row, err := table.Read()
	if err != nil {
		return Observation{}, notSkipped, err
	}
	record, skipReason, err := parser.parseRow(row)
	if err != nil {
		return Observation{}, notSkipped, &tabular.RowError{RowNumber: row.Number, Cause: err}
	}
	return record, skipReason, nil
}

func (parser recordParser) parseRow(row tabular.Row) (Observation, SkipReason, error) {
	species := parser.findSpecies(row)
	if species.IsLocationSensitive {
		return Observation{}, SkipLocationSensitive, nil
	}
	if skipReason, err := checkQuality(row); skipReason != notSkipped || err != nil {
		return Observation{}, skipReason, err
	}
	if isIncomplete(row) {
		return Observation{}, SkipIncomplete, nil
	}
	position, err := tabular.ParsePosition(row.Value(columnLatitude), row.Value(columnLongitude))
	switch {
	case err != nil:
		return Observation{}, notSkipped, err
	case !parser.options.MapArea.Contains(position):
		return Observation{}, SkipOutsideMap, nil
	case species.ID == "":
		return Observation{}, SkipNotInGuide, nil
	}
	record := Observation{SpeciesID: species.ID, Lat: position.Lat(), Lon: position.Lon(), Source: parser.options.Source}
	if record.ObservedOn, err = parseEventDate(row.Value(columnDate)); err != nil {
		return Observation{}, notSkipped, err
	}
	record.ID, err = makeID(row, record)
	return record, notSkipped, err
}

// findSpecies returns the species of the first name in row that the guide knows. A
// location-sensitive species under any of the names takes precedence.
func (parser recordParser) findSpecies(row tabular.Row) taxonomy.Species {
	var found taxonomy.Species
	for _, columnIndex := range []int{columnScientificName, columnAcceptedName, columnVerbatimName} {
		species := parser.resolveName(row.Value(columnIndex))
		if species.IsLocationSensitive {
			return species
		}
		if found.ID == "" {
			found = species
		}
	}
	return found
}

func (parser recordParser) resolveName(name string) taxonomy.Species {
	species, isCached := parser.speciesByName[name]
	if !isCached {
		species, _ = parser.options.Species.Resolve(name)
		species.IsLocationSensitive = parser.options.Species.IsSensitiveName(name)
		if len(parser.speciesByName) < maxCachedNameCount {
			parser.speciesByName[strings.Clone(name)] = species
		}
	}
	return species
}

func isIncomplete(row tabular.Row) bool {
	return isMissing(row.Value(columnLatitude)) || isMissing(row.Value(columnLongitude)) ||
		isMissing(row.Value(columnDate)) || partialDatePattern.MatchString(row.Value(columnDate))
}

// parseEventDate returns the date in text, or the first day of an ISO 8601 interval.
func parseEventDate(text string) (time.Time, error) {
	if match := dateIntervalPattern.FindStringSubmatch(text); match != nil {
		text = match[1]
	}
	return tabular.ParseDate(text)
}

// makeID derives the id from the record's values if the row has none, so that it stays the same
// when rows are reordered.
func makeID(row tabular.Row, record Observation) (string, error) {
	recordID := cmp.Or(getOptionalValue(row, columnGBIFID), getOptionalValue(row, columnOccurrenceID), getOptionalValue(row, columnID))
	if err := tabular.ValidateID(recordID, MaxRecordIDBytes); err != nil {
		return "", err
	}
	if recordID == "" {
		digest := sha256.Sum256(fmt.Appendln(nil, record.SpeciesID, record.Lat, record.Lon, record.ObservedOn.Unix()))
		recordID = fmt.Sprintf("%x", digest[:10])
	}
	return record.Source + ":" + trimZeroFraction(recordID), nil
}

func trimZeroFraction(text string) string {
	if match := integerWithPointPattern.FindStringSubmatch(text); match != nil {
		return match[1]
	}
	return text
}
