package plantmatch

import (
	"math"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/mat"
)

const (
	textureFeatureCount = 11
	// edgeStrengthColumn is the index of the feature that measures the luma gradient.
	edgeStrengthColumn = 0
	// alignmentDistancePx is the distance at which gradient directions are compared.
	alignmentDistancePx = 4
	// gradientNoiseLevel shortens the direction vectors of gradients that are mostly noise.
	gradientNoiseLevel = 0.001
)

// gradient is a luma gradient. Its direction (x, y) has a length of at most 1.
type gradient struct {
	x, y, magnitude float64
}

// computeTextureFeatures returns one row for each cell of cellSize × cellSize pixels, in row-major
// order. Magnitudes are square-rooted, so that a few strong edges do not dominate a cell's mean.
func computeTextureFeatures(photo opponentImage, cellSize int) *mat.Dense {
	luma, redGreen, yellowBlue := photo.luma.blur(), photo.redGreen.blur().values, photo.yellowBlue.blur().values
	gradients := computeGradients(luma)
	columnCount, rowCount := luma.width/cellSize, luma.height/cellSize
	cells := mat.NewDense(columnCount*rowCount, textureFeatureCount, nil)
	pixelWeight := 1 / float64(cellSize*cellSize)
	var features [textureFeatureCount]float64 // Declared once, because it escapes to the heap.

	for y := range luma.height {
		for x := range luma.width {
			centre, left, right := luma.getOffset(x, y), luma.getOffset(x-1, y), luma.getOffset(x+1, y)
			above, below := luma.getOffset(x, y-1), luma.getOffset(x, y+1)
			computeLaplacian := func(values []float64) float64 {
				return values[left] + values[right] + values[above] + values[below] - 4*values[centre]
			}
			computeGradientMagnitude := func(values []float64) float64 {
				return computeLength(values[right]-values[left], values[below]-values[above]) / 2
			}
			edge := gradients[centre]
			computeAlignment := func(dx, dy int) float64 {
				other := gradients[luma.getOffset(x+dx, y+dy)]
				return edge.x*other.x + edge.y*other.y
			}
			dx, dy := int(math.RoundToEven(alignmentDistancePx*edge.x)), int(math.RoundToEven(alignmentDistancePx*edge.y))
			laplacian := computeLaplacian(luma.values)

			// The factors give the features similar variances.
			features = [textureFeatureCount]float64{
				2 * math.Sqrt(edge.magnitude),
				3 * math.Sqrt(computeGradientMagnitude(redGreen)),
				3 * math.Sqrt(computeGradientMagnitude(yellowBlue)),
				2 * math.Sqrt(max(laplacian, 0)),      // Dark lines and spots.
				2 * math.Sqrt(max(-laplacian, 0)),     // Light lines and spots.
				8 * computeLaplacian(redGreen),        // Green or red lines and spots.
				0.4 * (edge.x*edge.x - edge.y*edge.y), // Vertical against horizontal edges.
				4 * edge.y * edge.magnitude,           // Vertical shading.
				0.3 * computeAlignment(dx, dy),        // Parallel edges on the lighter side.
				0.3 * computeAlignment(-dx, -dy),      // Parallel edges on the darker side.
				0.3 * computeAlignment(-dy, dx),       // Straightness along the edge.
			}
			floats.AddScaled(cells.RawRowView(y/cellSize*columnCount+x/cellSize), pixelWeight, features[:])
		}
	}
	return cells
}

func computeGradients(luma plane) []gradient {
	gradients := make([]gradient, 0, len(luma.values))
	for y := range luma.height {
		above, row, below := luma.getRow(y-1), luma.getRow(y), luma.getRow(y+1)
		for x := range row {
			dx, dy := (row[min(x+1, luma.width-1)]-row[max(x-1, 0)])/2, (below[x]-above[x])/2
			magnitude := computeLength(dx, dy)
			scale := 1 / (magnitude + gradientNoiseLevel)
			gradients = append(gradients, gradient{dx * scale, dy * scale, magnitude})
		}
	}
	return gradients
}

// computeLength is math.Hypot without its slower overflow handling.
func computeLength(x, y float64) float64 {
	return math.Sqrt(x*x + y*y)
}
