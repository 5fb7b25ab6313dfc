package geo

import (
	"math"

	"github.com/paulmach/orb"
)

const outlineStepDegrees = 4

// BuildOutline returns the convex hull of points, buffered by bufferM with rounded corners. The
// ring is counterclockwise. points must not be empty.
func BuildOutline(points orb.MultiPoint, bufferM float64) orb.Polygon {
	projection := newLocalProjection(points.Bound().Center())
	var ring orb.Ring
	// In each direction, the outline lies bufferM beyond the point that is farthest in it.
	for degrees := 0.0; degrees < 360; degrees += outlineStepDegrees {
		north, east := math.Sincos(degrees * math.Pi / 180)
		farthest, farthestM := orb.Point{}, math.Inf(-1)
		for _, point := range points {
			projected := projection.toMetres(point)
			if offsetM := projected.X()*east + projected.Y()*north; offsetM > farthestM {
				farthest, farthestM = projected, offsetM
			}
		}
		vertex := orb.Point{farthest.X() + east*bufferM, farthest.Y() + north*bufferM}
		ring = append(ring, projection.toDegrees(vertex))
	}
	return orb.Polygon{append(ring, ring[0])}
}
