// Package pack builds and publishes the pack that docs/pack.md describes.
package pack

import (
	"context"
	"errors"
	"io"
	"time"

	"github.com/schollz/progressbar/v3"

	"veldmark/server/internal/contentdb"
	"veldmark/server/internal/manifest"
	"veldmark/server/internal/roadstats"
	"veldmark/server/internal/tileset"
	"veldmark/server/internal/validation"
)

// CompleteCounts are the counts of a pack that the app accepts.
var CompleteCounts = manifest.Counts{Species: 718, Photos: 929, Sounds: 119}

// Options configures Build.
type Options struct {
	ContentDirectory string
	DataDirectory    string
	OutputDirectory  string
	// AllowUnlicensed accepts sources whose license is null.
	AllowUnlicensed bool
	ExpectedCounts  manifest.Counts
	// ProgressOutput receives the progress bar. Use io.Discard for none.
	ProgressOutput io.Writer
}

// Result describes a published pack.
type Result struct {
	Manifest    manifest.Manifest
	RecordFiles []RecordFile
	// UnlicensedSources holds the titles of the sources that needed AllowUnlicensed.
	UnlicensedSources []string
}

// Build validates the inputs, builds a pack and publishes it in options.OutputDirectory. If the
// inputs are invalid, the error lists every cause and nothing is published.
func Build(ctx context.Context, options Options) (result Result, err error) {
	staging, err := openStagingArea(options.OutputDirectory)
	if err != nil {
		return Result{}, err
	}
	defer func() { err = errors.Join(err, staging.Close()) }()

	var report validation.Report
	inputs := loadInputs(options, &report)
	const databaseStepCount = 2 // tiles and content
	progress := newProgressBar(options.ProgressOutput, len(inputs.data.Photos)+len(inputs.data.Sounds)+databaseStepCount)
	defer func() { _ = progress.Clear() }()
	completeStep := func() { _ = progress.Add(1) } // a terminal error must not fail the build

	// Decoding a photo is also its validation, so media is staged before the report is checked.
	progress.Describe("Photos and sounds")
	media, err := stageMedia(ctx, inputs.data, staging, &report, completeStep)
	if err != nil {
		return Result{}, err
	}
	if err := report.Err(); err != nil {
		return Result{}, err
	}

	progress.Describe("Tiles")
	roads := roadstats.BuildRoads(inputs.data.Map.Roads)
	segments := roadstats.BuildSegments(roads, inputs.records)
	err = staging.addMap(inputs.mapAssets.Files, func(path string) error {
		return tileset.Write(ctx, path, inputs.data.Map, segments)
	})
	if err != nil {
		return Result{}, err
	}
	completeStep()

	progress.Describe("Content database")
	err = staging.addContentDatabase(func(path string) error {
		return contentdb.Write(ctx, path, contentdb.Input{
			Content:      inputs.content,
			Map:          inputs.data.Map,
			Sources:      inputs.data.Sources,
			Roads:        roads,
			Segments:     segments,
			Observations: thinRecords(inputs.records, maxRecordsPerSpecies),
			Photos:       media.photos,
			Sounds:       media.sounds,
		})
	})
	if err != nil {
		return Result{}, err
	}
	completeStep()

	published, err := staging.publishPack(inputs.data.IsSample, inputs.countEntries())
	if err != nil {
		return Result{}, err
	}
	return Result{published, inputs.recordFiles, inputs.data.ListUnlicensedTitles()}, nil
}

func newProgressBar(output io.Writer, stepCount int) *progressbar.ProgressBar {
	return progressbar.NewOptions(stepCount,
		progressbar.OptionSetWriter(output),
		progressbar.OptionShowCount(),
		progressbar.OptionThrottle(50*time.Millisecond),
		progressbar.OptionClearOnFinish(),
	)
}
