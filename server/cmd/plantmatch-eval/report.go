package main

import (
	"context"
	"fmt"
	"image"
	"image/color"
	"math"
	"math/rand/v2"
	"runtime"
	"slices"
	"time"

	"github.com/disintegration/imaging"

	"veldmark/server/internal/plantmatch"
)

const (
	// minShownScore is the lowest score that the app shows.
	minShownScore = 0.2
	wallCount     = 50
)

func buildMeasuredIndex(ctx context.Context, references []labelledPhoto) (*plantmatch.Index, error) {
	heapBefore, start := measureHeapMegabytes(), time.Now()
	index, err := plantmatch.BuildIndex(ctx, references)
	if err != nil {
		return nil, err
	}
	fmt.Printf("Index: %d references, built in %.1f s, %.1f MB\n",
		len(references), time.Since(start).Seconds(), measureHeapMegabytes()-heapBefore)
	return index, nil
}

func measureHeapMegabytes() float64 {
	runtime.GC()
	var stats runtime.MemStats
	runtime.ReadMemStats(&stats)
	return float64(stats.HeapAlloc) / 1e6
}

func reportBenchmark(index *plantmatch.Index, plants, queries []labelledPhoto) error {
	nearestNeighbour := baseline{}
	if err := visitPhotos(plants, nearestNeighbour.addPhoto); err != nil {
		return err
	}
	var baselineResults, singleResults, combinedResults []result
	var matchDuration time.Duration
	for speciesID, speciesQueries := range groupBySpecies(queries) {
		var photos []image.Image
		if err := visitPhotos(speciesQueries, func(_ string, photo image.Image) { photos = append(photos, photo) }); err != nil {
			return err
		}
		for _, photo := range photos {
			baselineResults = append(baselineResults, result{speciesID, nearestNeighbour.matchPhoto(photo)})
			start := time.Now()
			singleResults = append(singleResults, runQuery(index, speciesID, photo))
			matchDuration += time.Since(start)
		}
		if len(photos) > 1 {
			combinedResults = append(combinedResults, runQuery(index, speciesID, photos...))
		}
	}
	fmt.Printf("Match: %.0f ms a photo\n", 1000*matchDuration.Seconds()/float64(len(queries)))
	printAccuracy("Baseline, one photo", baselineResults)
	printAccuracy("Matcher, one photo", singleResults)
	printCalibration(singleResults)
	printAccuracy("Matcher, all photos of a species", combinedResults)
	printCalibration(combinedResults)
	return nil
}

func reportEditedGuidePhotos(index *plantmatch.Index, plants []labelledPhoto) error {
	var resized, cropped []result
	err := visitPhotos(plants, func(speciesID string, photo image.Image) {
		size := photo.Bounds().Size()
		resized = append(resized, runQuery(index, speciesID, imaging.Resize(photo, size.X/2, 0, imaging.Lanczos)))
		cropped = append(cropped, runQuery(index, speciesID, imaging.CropAnchor(photo, size.X*85/100, size.Y*85/100, imaging.TopLeft)))
	})
	if err != nil {
		return err
	}
	printAccuracy("Guide photos at half size", resized)
	printShownCounts(resized)
	printAccuracy("Guide photos cropped to 85% of each side", cropped)
	printShownCounts(cropped)
	return nil
}

// reportAnimals queries half of the animal species against an index that has only the other half.
func reportAnimals(ctx context.Context, plants, animals []labelledPhoto, isHeldOut bool) error {
	queries, negatives := splitBySpecies(animals, isHeldOut)
	index, err := plantmatch.BuildIndex(ctx, slices.Concat(plants, negatives))
	if err != nil {
		return err
	}
	var results []result
	err = visitPhotos(queries, func(speciesID string, photo image.Image) {
		results = append(results, runQuery(index, speciesID, photo))
	})
	if err != nil {
		return err
	}
	printFalseMatches("Animals outside the index", results)
	return nil
}

func reportBlankWalls(index *plantmatch.Index) {
	random := rand.New(rand.NewPCG(1, 1))
	var results []result
	for range wallCount {
		results = append(results, runQuery(index, "", generateWall(random)))
	}
	printFalseMatches("Generated blank walls", results)
}

// generateWall returns a surface of one colour with uneven lighting and sensor noise.
func generateWall(random *rand.Rand) image.Image {
	wall := image.NewNRGBA(image.Rect(0, 0, 640, 480))
	luma, slope := 100+80*random.Float64(), 0.1*(random.Float64()-0.5)
	blueChroma, redChroma := uint8(108+random.IntN(40)), uint8(108+random.IntN(40))
	for y := range wall.Rect.Dy() {
		for x := range wall.Rect.Dx() {
			wall.Set(x, y, color.YCbCr{Y: uint8(luma + slope*float64(x+y) + 16*random.Float64()), Cb: blueChroma, Cr: redChroma})
		}
	}
	return wall
}

func runQuery(index *plantmatch.Index, expectedID string, photos ...image.Image) result {
	return result{expectedID, index.MatchPhotos(photos)}
}

func printAccuracy(title string, results []result) {
	top1, top5, total := countTopRanked(results, 1), countTopRanked(results, 5), float64(len(results))
	fmt.Printf("%s: %d queries, top-1 %d (%.1f%%), top-5 %d (%.1f%%)\n",
		title, len(results), top1, 100*float64(top1)/total, top5, 100*float64(top5)/total)
}

func printShownCounts(results []result) {
	shown := summariseScores(results, minShownScore, math.Inf(1))
	fmt.Printf("  shown at %.1f: %d results for %d queries, %d correct\n", minShownScore, shown.matchCount, shown.queryCount, shown.correctCount)
}

func printCalibration(results []result) {
	printShownCounts(results)
	bounds := []float64{0.05, 0.1, minShownScore, 0.4, math.Inf(1)}
	for i := range len(bounds) - 1 {
		if bin := summariseScores(results, bounds[i], bounds[i+1]); bin.matchCount > 0 {
			fmt.Printf("  scores in [%.2f, %.2f): %d results, mean score %.2f, %d correct\n",
				bounds[i], bounds[i+1], bin.matchCount, bin.totalScore/float64(bin.matchCount), bin.correctCount)
		}
	}
}

func printFalseMatches(title string, results []result) {
	fmt.Printf("%s: %d queries, %d with a shown result, highest score %.2f\n", title, len(results),
		summariseScores(results, minShownScore, math.Inf(1)).queryCount, summariseScores(results, 0, math.Inf(1)).maxScore)
}
