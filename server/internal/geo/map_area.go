package geo

import "github.com/paulmach/orb"

// MapMarginM is how far the park map extends beyond the park's boundary.
const MapMarginM = 20_000

// MapArea is a boundary polygon plus MapMarginM. It is safe for concurrent queries.
type MapArea struct {
	bounds   orb.Bound
	boundary *LineIndex
}

// NewMapArea indexes the edges of boundary, so that a query visits only a few of them.
func NewMapArea(boundary orb.Polygon) *MapArea {
	rings := make([]orb.LineString, len(boundary))
	for index, ring := range boundary {
		rings[index] = orb.LineString(ring)
	}
	return &MapArea{bounds: PadBound(boundary.Bound(), MapMarginM), boundary: NewLineIndex(rings)}
}

// Bounds returns the bounding box of the area.
func (a *MapArea) Bounds() orb.Bound {
	return a.bounds
}

// Contains reports whether point is inside the boundary or at most MapMarginM outside it.
func (a *MapArea) Contains(point orb.Point) bool {
	return a.bounds.Contains(point) && (a.isInsideBoundary(point) || a.boundary.hasLineWithin(point, MapMarginM))
}

// isInsideBoundary applies the even-odd rule to a ray from point to the east.
func (a *MapArea) isInsideBoundary(point orb.Point) bool {
	crossingCount := 0
	a.boundary.edges.Search(point, orb.Point{a.bounds.Right(), point.Lat()}, func(_, _ [2]float64, candidate edge) bool {
		if candidate.crossesEastwardRay(point) {
			crossingCount++
		}
		return true
	})
	return crossingCount%2 == 1
}

func (e edge) crossesEastwardRay(origin orb.Point) bool {
	if (e.start.Lat() > origin.Lat()) == (e.end.Lat() > origin.Lat()) {
		return false
	}
	fraction := (origin.Lat() - e.start.Lat()) / (e.end.Lat() - e.start.Lat())
	return e.start.Lon()+fraction*(e.end.Lon()-e.start.Lon()) > origin.Lon()
}
