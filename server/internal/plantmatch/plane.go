package plantmatch

// plane is one channel of an image, in row-major order.
type plane struct {
	width, height int
	values        []float64
}

func newPlane(width, height int) plane {
	return plane{width, height, make([]float64, width*height)}
}

// getOffset returns the index in values of the pixel nearest to (x, y).
func (p *plane) getOffset(x, y int) int {
	return clamp(y, 0, p.height-1)*p.width + clamp(x, 0, p.width-1)
}

// getRow returns the row nearest to y.
func (p *plane) getRow(y int) []float64 {
	return p.values[p.getOffset(0, y):][:p.width]
}

// blur applies a 3 × 3 binomial filter.
func (p *plane) blur() plane {
	blurred := newPlane(p.width, p.height)
	columnSums := make([]float64, p.width)
	for y := range p.height {
		above, row, below, output := p.getRow(y-1), p.getRow(y), p.getRow(y+1), blurred.getRow(y)
		for x := range columnSums {
			columnSums[x] = above[x] + 2*row[x] + below[x]
		}
		for x := range output {
			output[x] = (columnSums[max(x-1, 0)] + 2*columnSums[x] + columnSums[min(x+1, p.width-1)]) / 16
		}
	}
	return blurred
}

// downsample averages blocks of 2 × 2 pixels.
func (p *plane) downsample() plane {
	half := newPlane(p.width/2, p.height/2)
	for y := range half.height {
		upper, lower, output := p.getRow(2*y), p.getRow(2*y+1), half.getRow(y)
		for x := range output {
			output[x] = (upper[2*x] + upper[2*x+1] + lower[2*x] + lower[2*x+1]) / 4
		}
	}
	return half
}

func clamp[T int | float64](value, lowest, highest T) T {
	return max(lowest, min(value, highest))
}
