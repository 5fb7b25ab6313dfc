package pack

import (
	"path/filepath"

	"veldmark/server/internal/content"
	"veldmark/server/internal/geo"
	"veldmark/server/internal/manifest"
	"veldmark/server/internal/mapasset"
	"veldmark/server/internal/observation"
	"veldmark/server/internal/parkdata"
	"veldmark/server/internal/validation"
)

type inputs struct {
	content     *content.Content
	mapAssets   *mapasset.Assets
	data        *parkdata.Data
	records     []observation.Observation
	recordFiles []RecordFile
}

// loadInputs reads the content and park data directories, and adds every error to report.
func loadInputs(options Options, report *validation.Report) inputs {
	loaded := inputs{
		content:   content.Load(options.ContentDirectory, report),
		mapAssets: mapasset.Load(filepath.Join(options.ContentDirectory, "map-assets"), report),
	}
	speciesIndex := loaded.content.IndexSpecies()
	loaded.data = parkdata.Load(options.DataDirectory, parkdata.Options{
		AllowUnlicensed: options.AllowUnlicensed,
		CheckLabel:      loaded.mapAssets.CheckLabel,
		Species:         speciesIndex,
	}, report)

	if boundary := loaded.data.Map.Boundary; boundary != nil {
		mapArea := geo.NewMapArea(boundary)
		loaded.content.CheckPositions(mapArea.Contains, report)
		readOptions := observation.ReadOptions{Species: speciesIndex, MapArea: mapArea}
		loaded.records, loaded.recordFiles = loadRecords(loaded.data.RecordPaths, readOptions, report)
	}
	loaded.content.CheckLabels(loaded.mapAssets.CheckLabel, report)
	checkCounts(loaded.countEntries(), options, report)
	return loaded
}

func (i inputs) countEntries() manifest.Counts {
	return manifest.Counts{Species: len(i.content.Species), Photos: len(i.data.Photos), Sounds: len(i.data.Sounds)}
}

func checkCounts(actual manifest.Counts, options Options, report *validation.Report) {
	checkCount := func(directory, noun string, actualCount, expectedCount int) {
		if actualCount != expectedCount {
			report.Addf(validation.Location{Path: directory}, "%s count is %d, expected %d", noun, actualCount, expectedCount)
		}
	}
	checkCount(options.ContentDirectory, "species", actual.Species, options.ExpectedCounts.Species)
	checkCount(options.DataDirectory, "photo", actual.Photos, options.ExpectedCounts.Photos)
	checkCount(options.DataDirectory, "sound", actual.Sounds, options.ExpectedCounts.Sounds)
}
