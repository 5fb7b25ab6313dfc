package parkdata

import (
	"bytes"
	"encoding/json"
	"fmt"
	"os"
	"path"
	"slices"
	"strings"
)

const (
	datasetFile      = "dataset.json"
	recordsDirectory = "records"
)

// Dataset is the content of dataset.json.
type Dataset struct {
	IsSample bool     `json:"isSample"`
	Sources  []Source `json:"sources"`
}

// Source is the provider of one or more map or record files.
type Source struct {
	Paths       []string `json:"paths"`
	Title       string   `json:"title"`
	Attribution string   `json:"attribution"`
	// License is empty if the provider states none.
	License string `json:"license"`
}

// IsRoadSource reports whether the source provides the roads.
func (s Source) IsRoadSource() bool {
	return slices.Contains(s.Paths, roadsFile)
}

// ListRecordFiles returns the elements of Paths that are in the records directory.
func (s Source) ListRecordFiles() []string {
	return slices.DeleteFunc(slices.Clone(s.Paths), func(file string) bool { return path.Dir(file) != recordsDirectory })
}

func (s Source) isUnlicensed() bool {
	return strings.TrimSpace(s.License) == ""
}

// ListUnlicensedTitles returns the titles of the sources without a license.
func (d Dataset) ListUnlicensedTitles() []string {
	var titles []string
	for _, source := range d.Sources {
		if source.isUnlicensed() {
			titles = append(titles, source.Title)
		}
	}
	return titles
}

// loadDataset reads dataset.json and requires a source for each of dataFiles.
func (l loader) loadDataset(dataFiles []string) Dataset {
	dataset, err := readDataset(l.resolvePath(datasetFile))
	if err != nil {
		l.report.AddFileError(l.resolvePath(datasetFile), err)
		return Dataset{}
	}
	var coveredFiles []string
	for index, source := range dataset.Sources {
		l.checkSource(index, source)
		coveredFiles = append(coveredFiles, source.Paths...)
	}
	for _, file := range dataFiles {
		if !slices.Contains(coveredFiles, file) {
			l.report.Addf(l.locateFile(file), "no source in %s lists %q in its paths", datasetFile, file)
		}
	}
	return dataset
}

func readDataset(filePath string) (Dataset, error) {
	data, err := os.ReadFile(filePath)
	if err != nil {
		return Dataset{}, err
	}
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.DisallowUnknownFields()
	var dataset Dataset
	err = decoder.Decode(&dataset)
	return dataset, err
}

func (l loader) checkSource(index int, source Source) {
	addError := func(message string) {
		l.report.Addf(l.locateFile(datasetFile), "sources[%d] %q: %s", index, source.Title, message)
	}
	if strings.TrimSpace(source.Title) == "" {
		addError("title is required")
	}
	if strings.TrimSpace(source.Attribution) == "" {
		addError("attribution is required")
	}
	if source.isUnlicensed() && !l.options.AllowUnlicensed {
		addError("license is null; --allow-unlicensed builds a pack that must not be published")
	}
	for _, file := range source.Paths {
		if _, err := os.Stat(l.resolvePath(file)); err != nil {
			addError(fmt.Sprintf("path %q does not exist", file))
		}
	}
}
