package plantmatch

import (
	"image"
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/mat"
	"gonum.org/v1/gonum/stat"
)

const (
	// featureCount covers texture at two scales, six colour features and two position features.
	featureCount = 2*textureFeatureCount + 6 + 2
	// centreSigma is the standard deviation of the centre weighting, as a fraction of each side.
	centreSigma = 0.21
	// varianceOffset keeps the logarithm finite where a feature is constant.
	varianceOffset = 1e-4
	// minEdgeStrength lies between the strongest edges of blank surfaces and of hazy plant photos.
	minEdgeStrength = 0.45
)

// descriptor is the fixed-length summary of one photo.
type descriptor struct {
	values []float64
	// isBlank means that no cell reaches minEdgeStrength, so that values describes only noise.
	isBlank bool
}

// computeDescriptor describes how texture, colour and position vary together over the cells of a
// non-empty photo. Instead of segmenting the plant, it concatenates three covariances that weight
// the central cells by chroma, by greenness (foliage) and by contrast with the mean colour (flowers).
func computeDescriptor(photo image.Image) descriptor {
	fullSize := newOpponentImage(photo)
	halfSize := fullSize.downsample()
	fineTexture := computeTextureFeatures(fullSize, cellSizePx)
	coarseTexture := computeTextureFeatures(halfSize, cellSizePx/2)

	cells := halfSize.downsample()
	columnCount, rowCount, cellCount := cells.luma.width, cells.luma.height, len(cells.luma.values)
	meanLuma := stat.Mean(cells.luma.values, nil)
	meanRedGreen, meanYellowBlue := stat.Mean(cells.redGreen.values, nil), stat.Mean(cells.yellowBlue.values, nil)

	values := make([]float64, 0, cellCount*featureCount)
	chromaWeights, greenWeights, contrastWeights := make([]float64, cellCount), make([]float64, cellCount), make([]float64, cellCount)
	for i := range cellCount {
		x, y := (float64(i%columnCount)+0.5)/float64(columnCount), (float64(i/columnCount)+0.5)/float64(rowCount)
		centrality := math.Exp(-(square(x-0.5) + square(y-0.5)) / (2 * square(centreSigma)))
		luma, redGreen, yellowBlue := cells.luma.values[i], cells.redGreen.values[i], cells.yellowBlue.values[i]
		chroma := computeLength(redGreen, yellowBlue)
		// The constants in the divisors suppress the noisy saturation and hue of dark and grey cells.
		saturation := chroma / (luma + chroma/2 + 0.08)
		hueX, hueY := redGreen/(2*chroma+0.08), yellowBlue/(2*chroma+0.08)

		values = append(values, fineTexture.RawRowView(i)...)
		values = append(values, coarseTexture.RawRowView(i)...)
		values = append(values, luma, 2*redGreen, 2*yellowBlue, saturation, hueX, hueY, centrality, y)

		greenness := clamp(0.5-12*redGreen, 0, 1) * clamp(15*yellowBlue, 0, 1)
		contrast := square(redGreen-meanRedGreen) + square(yellowBlue-meanYellowBlue) + 0.1*square(luma-meanLuma)
		// The added constants keep every weight positive.
		chromaWeights[i] = centrality * (chroma + 0.01)
		greenWeights[i] = centrality * (greenness + 0.02)
		contrastWeights[i] = centrality * (contrast + 0.0001)
	}

	features := mat.NewDense(cellCount, featureCount, values)
	return descriptor{
		values: slices.Concat(
			computeLogCovariance(features, chromaWeights),
			computeLogCovariance(features, greenWeights),
			computeLogCovariance(features, contrastWeights),
		),
		isBlank: mat.Max(coarseTexture.ColView(edgeStrengthColumn)) < minEdgeStrength,
	}
}

// computeLogCovariance returns the upper triangle of the matrix logarithm of the covariance of the
// columns of features. The logarithm makes covariances comparable by Euclidean distance.
// It rescales weights in place to a mean of 1, because gonum reads weights as sample counts.
func computeLogCovariance(features *mat.Dense, weights []float64) []float64 {
	floats.Scale(1/stat.Mean(weights, nil), weights)
	var covariance mat.SymDense
	stat.CovarianceMatrix(&covariance, features, weights)

	var eigen mat.EigenSym
	if !eigen.Factorize(&covariance, true) {
		panic("plantmatch: eigendecomposition of a finite symmetric matrix failed")
	}
	var vectors, scaledVectors, logarithm mat.Dense
	eigen.VectorsTo(&vectors)
	scaledVectors.Apply(func(_, column int, value float64) float64 {
		return value * math.Log(eigen.RawValues()[column]+varianceOffset)
	}, &vectors)
	logarithm.Mul(&scaledVectors, vectors.T())

	var triangle []float64
	for row := range featureCount {
		triangle = append(triangle, logarithm.RawRowView(row)[row:]...)
	}
	return triangle
}

func square(value float64) float64 {
	return value * value
}
