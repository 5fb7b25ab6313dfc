// Command plantmatch-eval measures the plant matcher on labelled photos, beside a baseline.
// docs/plant-matching.md explains the report.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"

	"veldmark/server/internal/catalog"
)

func main() {
	packDirectory := flag.String("pack-dir", "", "directory of a built pack")
	benchmarkDirectory := flag.String("benchmark-dir", "", "directory of labels.csv and its photos")
	isHeldOut := flag.Bool("held-out", false, "evaluate the held-out species instead of the tuning species")
	flag.Parse()
	if err := runEvaluation(context.Background(), *packDirectory, *benchmarkDirectory, *isHeldOut); err != nil {
		fmt.Fprintln(os.Stderr, "plantmatch-eval:", err)
		os.Exit(1)
	}
}

func runEvaluation(ctx context.Context, packDirectory, benchmarkDirectory string, isHeldOut bool) error {
	if packDirectory == "" || benchmarkDirectory == "" {
		return errors.New("--pack-dir and --benchmark-dir are required")
	}
	pack, err := catalog.Load(ctx, packDirectory)
	if err != nil {
		return err
	}
	benchmark, err := readBenchmark(benchmarkDirectory, pack.Species)
	if err != nil {
		return err
	}
	queries, _ := splitBySpecies(benchmark, isHeldOut)
	plants, animals := partitionPhotos(pack.Photos, func(photo labelledPhoto) bool { return photo.IsPlant })

	index, err := buildMeasuredIndex(ctx, pack.Photos)
	if err != nil {
		return err
	}
	if err := reportBenchmark(index, plants, queries); err != nil {
		return err
	}
	if err := reportEditedGuidePhotos(index, plants); err != nil {
		return err
	}
	reportBlankWalls(index)
	return reportAnimals(ctx, plants, animals, isHeldOut)
}
