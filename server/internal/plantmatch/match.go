package plantmatch

import (
	"cmp"
	"image"
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"
)

const maxMatchCount = 5

// Calibration constants convert regression outputs to logits. They must be fitted again after a
// change to the descriptor or the regression; see docs/plant-matching.md.
const (
	speciesLogitScale = 26.0
	plantLogitScale   = 10.0
	// plantOutputMargin is the plant output that halves every score. It is above the midpoint of the
	// targets, because an animal among leaves resembles a plant.
	plantOutputMargin = 0.3
)

// Match is a candidate species with the probability that the photos show it.
type Match struct {
	SpeciesID string
	Score     float64
}

// MatchPhotos returns at most five species for photos of one plant, most probable first. It ignores
// blank photos, and returns nothing if no other photo remains.
func (index *Index) MatchPhotos(photos []image.Image) []Match {
	if index.model == nil {
		return nil
	}
	queries := index.describeQueries(photos)
	if len(queries) == 0 {
		return nil
	}

	speciesCount := len(index.speciesIDs)
	speciesLogits, plantLogit := make([]float64, speciesCount), 0.0
	for _, query := range queries {
		outputs := index.model.predictOutputs(query)
		weight := computeEvidenceWeight(query, queries)
		floats.AddScaled(speciesLogits, weight*speciesLogitScale, outputs[:speciesCount])
		plantLogit += weight * plantLogitScale * (outputs[speciesCount] - plantOutputMargin)
	}

	plantProbability := 1 / (1 + math.Exp(-plantLogit))
	logTotal := floats.LogSumExp(speciesLogits)
	matches := make([]Match, speciesCount)
	for i, speciesID := range index.speciesIDs {
		matches[i] = Match{SpeciesID: speciesID, Score: plantProbability * math.Exp(speciesLogits[i]-logTotal)}
	}
	slices.SortStableFunc(matches, func(a, b Match) int { return cmp.Compare(b.Score, a.Score) })
	return matches[:min(speciesCount, maxMatchCount)]
}

// describeQueries returns the normalised descriptors of the photos that are not blank.
func (index *Index) describeQueries(photos []image.Image) [][]float64 {
	var queries [][]float64
	for _, photo := range photos {
		if photo.Bounds().Empty() {
			continue
		}
		if query := computeDescriptor(photo); !query.isBlank {
			index.model.normalizeValues(query.values)
			queries = append(queries, query.values)
		}
	}
	return queries
}

// computeEvidenceWeight discounts query by its similarity to queries, which include it. Unrelated
// views each have a weight of 1, and copies of one photo share a weight of 1.
func computeEvidenceWeight(query []float64, queries [][]float64) float64 {
	totalSimilarity := 0.0
	for _, other := range queries {
		totalSimilarity += max(floats.Dot(query, other), 0)
	}
	return 1 / max(totalSimilarity, 1)
}
