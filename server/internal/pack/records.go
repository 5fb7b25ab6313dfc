package pack

import (
	"errors"
	"os"

	"veldmark/server/internal/observation"
	"veldmark/server/internal/validation"
)

// RecordFile counts the outcomes of the records in one file.
type RecordFile struct {
	Path           string
	UsedCount      int
	DuplicateCount int
	SkipCounts     observation.SkipCounts
}

// loadRecords returns the usable records in the files at paths, each id once. It derives
// options.Source from each path.
func loadRecords(paths []string, options observation.ReadOptions, report *validation.Report) ([]observation.Observation, []RecordFile) {
	var records []observation.Observation
	isKnownID := map[string]bool{}
	files := make([]RecordFile, len(paths))
	for index, path := range paths {
		file := &files[index]
		options.Source = observation.DeriveSource(path)
		skipCounts, err := readRecordFile(path, options, func(record observation.Observation) error {
			if isKnownID[record.ID] {
				file.DuplicateCount++
				return nil
			}
			isKnownID[record.ID] = true
			records = append(records, record)
			file.UsedCount++
			return nil
		})
		if err != nil {
			report.AddFileError(path, err)
		}
		file.Path, file.SkipCounts = path, skipCounts
	}
	return records, files
}

func readRecordFile(path string, options observation.ReadOptions, yield func(observation.Observation) error) (_ observation.SkipCounts, err error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	return observation.ReadRecords(file, options, yield)
}
