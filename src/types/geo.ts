export interface Coordinate {
  lat: number;
  lon: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];
