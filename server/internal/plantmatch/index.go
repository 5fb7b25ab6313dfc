// Package plantmatch ranks plant species by how closely their guide photos resemble query photos.
// docs/plant-matching.md describes the method and its measured accuracy.
package plantmatch

import (
	"context"
	"fmt"
	"slices"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/errgroup"
	"gonum.org/v1/gonum/mat"
)

const (
	// maxNegativeCount bounds the build time. More animal photos barely improve their rejection.
	maxNegativeCount = 300
	// decoderCount bounds the number of decoded photos in memory.
	decoderCount = 2
)

// Reference is one guide photo. Photos with IsPlant false are negative examples.
type Reference struct {
	SpeciesID string
	FilePath  string
	IsPlant   bool
}

// Index is immutable and safe for concurrent use.
type Index struct {
	speciesIDs []string
	// model has one output for each of speciesIDs, then the plant output. It is nil without plants.
	model *regression
}

// BuildIndex reads every plant photo and an evenly spaced sample of the other photos. An index
// without plant photos matches nothing.
func BuildIndex(ctx context.Context, references []Reference) (*Index, error) {
	var plants, negatives []Reference
	var speciesIDs []string
	for _, reference := range references {
		if reference.IsPlant {
			plants = append(plants, reference)
			speciesIDs = append(speciesIDs, reference.SpeciesID)
		} else {
			negatives = append(negatives, reference)
		}
	}
	if len(plants) == 0 {
		return &Index{}, nil
	}
	slices.Sort(speciesIDs)
	speciesIDs = slices.Compact(speciesIDs)

	selected := slices.Concat(plants, sampleEvenly(negatives, maxNegativeCount))
	descriptors, err := readDescriptors(ctx, selected)
	if err != nil {
		return nil, err
	}
	model, err := fitRegression(descriptors, buildTargets(selected, speciesIDs))
	if err != nil {
		return nil, fmt.Errorf("fit %d reference photos: %w", len(selected), err)
	}
	return &Index{speciesIDs, model}, nil
}

func sampleEvenly(references []Reference, maxCount int) []Reference {
	sample := make([]Reference, min(len(references), maxCount))
	for i := range sample {
		sample[i] = references[i*len(references)/len(sample)]
	}
	return sample
}

// readDescriptors returns one row for each reference.
func readDescriptors(ctx context.Context, references []Reference) (*mat.Dense, error) {
	rows := make([][]float64, len(references))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(decoderCount)
	for row, reference := range references {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			photo, err := imaging.Open(reference.FilePath)
			if err != nil {
				return fmt.Errorf("read reference photo %s: %w", reference.FilePath, err)
			}
			rows[row] = computeDescriptor(photo).values
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return mat.NewDense(len(rows), len(rows[0]), slices.Concat(rows...)), nil
}

// buildTargets returns one row for each reference: a one-hot encoding of its plant species, then 1
// for a plant or -1 for a negative example.
func buildTargets(references []Reference, speciesIDs []string) *mat.Dense {
	plantColumn := len(speciesIDs)
	targets := mat.NewDense(len(references), plantColumn+1, nil)
	for row, reference := range references {
		if reference.IsPlant {
			targets.Set(row, slices.Index(speciesIDs, reference.SpeciesID), 1)
			targets.Set(row, plantColumn, 1)
		} else {
			targets.Set(row, plantColumn, -1)
		}
	}
	return targets
}
