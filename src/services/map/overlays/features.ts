import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';
import type { Coordinate } from '../../../types/geo';
import { toLonLat } from '../../../utils/geo';

export function buildFeature(geometry: Geometry, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry, properties };
}

export function buildPointFeature(coordinate: Coordinate, properties: GeoJsonProperties): Feature {
  return buildFeature({ type: 'Point', coordinates: toLonLat(coordinate) }, properties);
}

export function buildFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
