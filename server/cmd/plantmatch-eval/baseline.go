package main

import (
	"cmp"
	"image"
	"maps"
	"math"
	"slices"

	"github.com/disintegration/imaging"
	"gonum.org/v1/gonum/floats"

	"veldmark/server/internal/plantmatch"
)

const baselineSizePx = 128

var neighbourOffsets = []image.Point{{-1, -1}, {0, -1}, {1, -1}, {1, 0}, {1, 1}, {0, 1}, {-1, 1}, {-1, 0}}

// baseline maps a species id to the colour and texture histograms of its guide photos.
type baseline map[string][][]float64

func (b baseline) addPhoto(speciesID string, photo image.Image) {
	b[speciesID] = append(b[speciesID], computeHistograms(photo))
}

// matchPhoto ranks all species by their nearest guide photo. Its scores are not probabilities.
func (b baseline) matchPhoto(photo image.Image) []plantmatch.Match {
	query := computeHistograms(photo)
	var matches []plantmatch.Match
	for _, speciesID := range slices.Sorted(maps.Keys(b)) {
		match := plantmatch.Match{SpeciesID: speciesID}
		for _, histograms := range b[speciesID] {
			match.Score = max(match.Score, floats.Dot(query, histograms))
		}
		matches = append(matches, match)
	}
	slices.SortStableFunc(matches, func(a, b plantmatch.Match) int { return cmp.Compare(b.Score, a.Score) })
	return matches
}

// computeHistograms returns the square roots of an 8 × 8 × 8 RGB histogram and of a histogram of
// local binary patterns, so that a dot product ranks by Hellinger distance.
func computeHistograms(photo image.Image) []float64 {
	resized := imaging.Resize(photo, baselineSizePx, baselineSizePx, imaging.Linear)
	grey := imaging.Grayscale(resized)
	colourCounts, patternCounts := make([]float64, 512), make([]float64, 256)
	for y := 1; y < baselineSizePx-1; y++ {
		for x := 1; x < baselineSizePx-1; x++ {
			pixel := resized.NRGBAAt(x, y)
			colourCounts[int(pixel.R/32)*64+int(pixel.G/32)*8+int(pixel.B/32)]++
			pattern := 0
			for bit, offset := range neighbourOffsets {
				if grey.NRGBAAt(x+offset.X, y+offset.Y).R > grey.NRGBAAt(x, y).R {
					pattern |= 1 << bit
				}
			}
			patternCounts[pattern]++
		}
	}
	histograms := slices.Concat(colourCounts, patternCounts)
	for i, count := range histograms {
		histograms[i] = math.Sqrt(count)
	}
	return histograms
}
