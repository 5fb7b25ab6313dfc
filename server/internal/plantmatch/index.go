// Package plantmatch ranks plant species by how closely their guide photos resemble query photos.
package plantmatch

import (
	"cmp"
	"context"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the JPEG decoder.
	_ "image/png"  // Registers the PNG decoder.
	"math"
	"os"
	"slices"

	"golang.org/x/image/draw"
	"gonum.org/v1/gonum/floats"
)

const maxMatchCount = 5

// Match is a candidate species with the probability that the photos show it.
type Match struct {
	SpeciesID string
	Score     float64
}

// Reference is one guide photo. Photos with IsPlant false are negative examples.
type Reference struct {
	SpeciesID string
	FilePath  string
	IsPlant   bool
}

// Index is immutable and safe for concurrent use.
type Index struct {
	references []Reference
	histograms [][]float64
}

// BuildIndex reads every reference photo.
func BuildIndex(ctx context.Context, references []Reference) (*Index, error) {
	index := &Index{references: references}
	for _, reference := range references {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		file, err := os.Open(reference.FilePath)
		if err != nil {
			return nil, err
		}
		photo, _, err := image.Decode(file)
		_ = file.Close()
		if err != nil {
			return nil, fmt.Errorf("decode %s: %w", reference.FilePath, err)
		}
		index.histograms = append(index.histograms, computeHistogram(photo))
	}
	return index, nil
}

// MatchPhotos returns at most five species for photos of one plant, most probable first.
func (index *Index) MatchPhotos(photos []image.Image) []Match {
	weights := map[string]float64{}
	total := math.Exp(-5)
	for _, photo := range photos {
		histogram := computeHistogram(photo)
		for i, reference := range index.references {
			weight := math.Exp(60 * (floats.Dot(histogram, index.histograms[i]) - 1))
			total += weight
			if reference.IsPlant {
				weights[reference.SpeciesID] += weight
			}
		}
	}
	var matches []Match
	for speciesID, weight := range weights {
		matches = append(matches, Match{SpeciesID: speciesID, Score: weight / total})
	}
	slices.SortFunc(matches, func(a, b Match) int { return cmp.Compare(b.Score, a.Score) })
	return matches[:min(len(matches), maxMatchCount)]
}

func computeHistogram(photo image.Image) []float64 {
	small := image.NewRGBA(image.Rect(0, 0, 64, 64))
	draw.ApproxBiLinear.Scale(small, small.Rect, photo, photo.Bounds(), draw.Src, nil)
	histogram := make([]float64, 512)
	for pixel := range slices.Chunk(small.Pix, 4) {
		histogram[int(pixel[0]/32)*64+int(pixel[1]/32)*8+int(pixel[2]/32)]++
	}
	for i, count := range histogram {
		histogram[i] = math.Sqrt(count) / 64
	}
	return histogram
}
