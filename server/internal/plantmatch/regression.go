package plantmatch

import (
	"errors"
	"math"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/mat"
	"gonum.org/v1/gonum/stat"
)

const (
	kernelGamma  = 1.5
	ridgePenalty = 0.1
	// epsilon prevents division by zero where all references have the same value.
	epsilon = 1e-6
)

// regression is a kernel ridge regression from descriptors to one output for each target column.
type regression struct {
	means, deviations []float64
	// references has one normalised descriptor in each row.
	references   *mat.Dense
	coefficients mat.Dense
}

// fitRegression fits each row of descriptors to the same row of targets. It takes ownership of
// descriptors.
func fitRegression(descriptors, targets *mat.Dense) (*regression, error) {
	rowCount, columnCount := descriptors.Dims()
	model := &regression{references: descriptors}
	for column := range columnCount {
		mean, variance := stat.PopMeanVariance(mat.Col(nil, column, descriptors), nil)
		model.means = append(model.means, mean)
		model.deviations = append(model.deviations, math.Sqrt(variance+epsilon))
	}
	for row := range rowCount {
		model.normalizeValues(descriptors.RawRowView(row))
	}

	kernel := mat.NewSymDense(rowCount, nil)
	for row := range rowCount {
		for other := range row {
			kernel.SetSym(row, other, computeKernel(descriptors.RawRowView(row), descriptors.RawRowView(other)))
		}
		kernel.SetSym(row, row, 1+ridgePenalty)
	}
	var cholesky mat.Cholesky
	if !cholesky.Factorize(kernel) {
		return nil, errors.New("kernel matrix is not positive definite")
	}
	if err := cholesky.SolveTo(&model.coefficients, targets); err != nil {
		return nil, err
	}
	return model, nil
}

// normalizeValues standardises values in place and scales them to unit length.
func (model *regression) normalizeValues(values []float64) {
	floats.Sub(values, model.means)
	floats.Div(values, model.deviations)
	floats.Scale(1/(floats.Norm(values, 2)+epsilon), values)
}

// predictOutputs returns one output for each target column.
func (model *regression) predictOutputs(normalizedValues []float64) []float64 {
	rowCount, outputCount := model.coefficients.Dims()
	outputs := make([]float64, outputCount)
	for row := range rowCount {
		floats.AddScaled(outputs, computeKernel(normalizedValues, model.references.RawRowView(row)), model.coefficients.RawRowView(row))
	}
	return outputs
}

// computeKernel is the Gaussian kernel of two unit vectors.
func computeKernel(a, b []float64) float64 {
	return math.Exp(kernelGamma * (floats.Dot(a, b) - 1))
}
