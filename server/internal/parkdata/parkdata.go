// Package parkdata loads and validates the directory that docs/park-data.md describes.
package parkdata

import (
	"errors"
	"io/fs"
	"os"
	"path"
	"path/filepath"
	"slices"
	"strings"

	"veldmark/server/internal/taxonomy"
	"veldmark/server/internal/validation"
)

// Data is the content of a park data directory. Media and records stay on disk.
type Data struct {
	Dataset
	Map         Map
	Photos      []MediaFile
	Sounds      []MediaFile
	RecordPaths []string
}

// Options configures Load.
type Options struct {
	// AllowUnlicensed accepts sources whose license is null.
	AllowUnlicensed bool
	// CheckLabel returns an error for a name or road number that the map cannot draw.
	CheckLabel func(label string) error
	// Species resolves the scientific names of media files.
	Species *taxonomy.Index
}

// Load reads directory and adds every error to report. The result is valid only if report stays
// empty.
func Load(directory string, options Options, report *validation.Report) *Data {
	dataLoader := loader{directory, options, report}
	recordFiles := dataLoader.listFiles(recordsDirectory)
	data := &Data{
		Dataset: dataLoader.loadDataset(slices.Concat(dataLoader.listFiles("map"), recordFiles)),
		Map:     dataLoader.loadMap(),
	}
	data.Photos, data.Sounds = dataLoader.loadMedia()
	for _, file := range recordFiles {
		data.RecordPaths = append(data.RecordPaths, dataLoader.resolvePath(file))
	}
	return data
}

// loader reads files by their slash-separated path relative to directory.
type loader struct {
	directory string
	options   Options
	report    *validation.Report
}

func (l loader) resolvePath(relativePath string) string {
	return filepath.Join(l.directory, relativePath)
}

func (l loader) locateFile(relativePath string) validation.Location {
	return validation.Location{Path: l.resolvePath(relativePath)}
}

// listFiles returns the relative paths of the entries of subdirectory, which may be absent. It
// omits hidden files.
func (l loader) listFiles(subdirectory string) []string {
	entries, err := os.ReadDir(l.resolvePath(subdirectory))
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		l.report.AddFileError(l.resolvePath(subdirectory), err)
	}
	var paths []string
	for _, entry := range entries {
		if !strings.HasPrefix(entry.Name(), ".") {
			paths = append(paths, path.Join(subdirectory, entry.Name()))
		}
	}
	return paths
}
