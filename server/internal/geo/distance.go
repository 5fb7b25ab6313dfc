// Package geo measures, indexes and shapes WGS 84 geometries. Points are longitude first, and
// distances are in metres on a sphere with the Earth's mean radius.
package geo

import (
	"math"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/planar"
)

const (
	meanEarthRadiusM = 6371008.8
	metresPerDegree  = meanEarthRadiusM * math.Pi / 180
)

// DistanceM returns the haversine distance between from and to.
func DistanceM(from, to orb.Point) float64 {
	// orb uses the equatorial radius; the app uses the mean radius.
	return orbgeo.DistanceHaversine(from, to) * meanEarthRadiusM / orb.EarthRadius
}

// LengthM returns the haversine length of a LineString or MultiLineString.
func LengthM(lines orb.Geometry) float64 {
	return orbgeo.LengthHaversine(lines) * meanEarthRadiusM / orb.EarthRadius
}

// PadBound extends every side of bound by at least marginM.
func PadBound(bound orb.Bound, marginM float64) orb.Bound {
	padded := bound
	for _, corner := range bound.ToRing() {
		projection := newLocalProjection(corner)
		padded = padded.
			Extend(projection.toDegrees(orb.Point{-marginM, -marginM})).
			Extend(projection.toDegrees(orb.Point{marginM, marginM}))
	}
	return padded
}

// localProjection is an equirectangular projection to metres east and north of origin. Its error
// is below 0.1% within 20 km of origin at the park's latitudes.
type localProjection struct {
	origin             orb.Point
	metresPerDegreeLon float64
}

func newLocalProjection(origin orb.Point) localProjection {
	return localProjection{origin, metresPerDegree * math.Cos(origin.Lat()*math.Pi/180)}
}

func (p localProjection) toMetres(point orb.Point) orb.Point {
	return orb.Point{
		(point.Lon() - p.origin.Lon()) * p.metresPerDegreeLon,
		(point.Lat() - p.origin.Lat()) * metresPerDegree,
	}
}

func (p localProjection) toDegrees(point orb.Point) orb.Point {
	return orb.Point{
		p.origin.Lon() + point.X()/p.metresPerDegreeLon,
		p.origin.Lat() + point.Y()/metresPerDegree,
	}
}

// boundCircle returns the bounding box of the circle of radiusM around origin.
func (p localProjection) boundCircle(radiusM float64) orb.Bound {
	return orb.Bound{Min: p.toDegrees(orb.Point{-radiusM, -radiusM}), Max: p.toDegrees(orb.Point{radiusM, radiusM})}
}

// distanceToEdgeM returns the distance from origin to the edge between start and end.
func (p localProjection) distanceToEdgeM(start, end orb.Point) float64 {
	return planar.DistanceFromSegment(p.toMetres(start), p.toMetres(end), orb.Point{})
}
