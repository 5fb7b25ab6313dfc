package parkdata

import (
	"bytes"
	"errors"
	"io"
	"os"
	"path"
	"slices"
	"strings"

	"veldmark/server/internal/tabular"
	"veldmark/server/internal/validation"
)

const (
	creditsFile    = "media/credits.csv"
	photoDirectory = "media/photos"
	soundDirectory = "media/sounds"
)

var creditColumns = []tabular.Column{
	{Names: []string{"file"}, IsRequired: true},
	{Names: []string{"scientific_name"}, IsRequired: true},
	{Names: []string{"author"}, IsRequired: true},
	{Names: []string{"license"}, IsRequired: true},
	{Names: []string{"caption"}},
	{Names: []string{"source_url"}},
	{Names: []string{"duration_sec"}},
}

// MediaFile is a photo or sound with its credit.
type MediaFile struct {
	// ID is the file's base name without its extension.
	ID        string
	Path      string
	SpeciesID string
	Caption   string
	Author    string
	License   string
	SourceURL string
	// DurationSec is 0 for a photo.
	DurationSec float64
}

type creditRow struct {
	values   map[string]string
	location validation.Location
}

// loadMedia returns the photos and sounds in the order of credits.csv.
func (l loader) loadMedia() (photos, sounds []MediaFile) {
	rows, err := readCreditRows(l.resolvePath(creditsFile), l.report)
	if err != nil {
		l.report.AddFileError(l.resolvePath(creditsFile), err)
		return nil, nil
	}
	lineByFile, soundLineBySpeciesID := map[string]int{}, map[string]int{}
	for _, row := range rows {
		file := path.Join("media", row.values["file"])
		switch {
		case lineByFile[file] != 0:
			l.report.Addf(row.location, "duplicate file %q, also on line %d", row.values["file"], lineByFile[file])
		case path.Dir(file) == photoDirectory && path.Ext(file) == ".jpg":
			photos = append(photos, l.convertCredit(file, row))
		case path.Dir(file) == soundDirectory && path.Ext(file) == ".mp3":
			sound := l.convertCredit(file, row)
			sound.DurationSec = l.parseDuration(row)
			if line := soundLineBySpeciesID[sound.SpeciesID]; line != 0 && sound.SpeciesID != "" {
				l.report.Addf(row.location, "species %q already has a sound on line %d", sound.SpeciesID, line)
			}
			soundLineBySpeciesID[sound.SpeciesID] = row.location.Line
			sounds = append(sounds, sound)
		default:
			l.report.Addf(row.location, "file %q must match photos/*.jpg or sounds/*.mp3", row.values["file"])
		}
		lineByFile[file] = row.location.Line
	}
	for _, file := range slices.Concat(l.listFiles(photoDirectory), l.listFiles(soundDirectory)) {
		if lineByFile[file] == 0 {
			l.report.Addf(l.locateFile(file), "file has no row in %s", creditsFile)
		}
	}
	return photos, sounds
}

func (l loader) convertCredit(file string, row creditRow) MediaFile {
	for _, column := range []string{"author", "license"} {
		if row.values[column] == "" {
			l.report.Addf(row.location, "%s is required", column)
		}
	}
	species, exists := l.options.Species.Resolve(row.values["scientific_name"])
	if !exists {
		l.report.Addf(row.location, "scientific_name %q is not in the guide", row.values["scientific_name"])
	}
	return MediaFile{
		ID:        strings.TrimSuffix(path.Base(file), path.Ext(file)),
		Path:      l.resolvePath(file),
		SpeciesID: species.ID,
		Caption:   row.values["caption"],
		Author:    row.values["author"],
		License:   row.values["license"],
		SourceURL: row.values["source_url"],
	}
}

func (l loader) parseDuration(row creditRow) float64 {
	durationSec, err := tabular.ParseQuantity(row.values["duration_sec"])
	if err != nil || durationSec <= 0 {
		l.report.Addf(row.location, "duration_sec %q is not a positive number", row.values["duration_sec"])
	}
	return durationSec
}

// readCreditRows parses the CSV file at filePath. It adds malformed rows to report, and returns an
// error if the whole file is unusable.
func readCreditRows(filePath string, report *validation.Report) ([]creditRow, error) {
	data, err := os.ReadFile(filePath)
	if err != nil {
		return nil, err
	}
	reader, err := tabular.NewReader(bytes.NewReader(data), creditColumns)
	if err != nil {
		return nil, err
	}
	var rows []creditRow
	for {
		row, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if _, isRowError := errors.AsType[*tabular.RowError](err); isRowError {
			report.AddFileError(filePath, err)
			continue
		}
		if err != nil {
			return nil, err
		}
		values := map[string]string{}
		for index, column := range creditColumns {
			values[column.Names[0]] = row.Value(index)
		}
		rows = append(rows, creditRow{values, validation.Location{Path: filePath, Line: row.Number}})
	}
}
