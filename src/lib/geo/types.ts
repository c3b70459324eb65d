/** GeoJSON order. Longitudes run on past ±180, so a line across the date line stays in one piece. */
export type Coordinate = [lon: number, lat: number];

export type Line = Coordinate[];

/** Metres east and north on a `Plane`. */
export interface Point {
  x: number;
  y: number;
}
