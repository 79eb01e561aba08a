export type TerrainKind = 'neighbor' | 'land' | 'relief' | 'lake' | 'river' | 'road';

/** Decimal digits kept in an encoded coordinate: about 10 m, as in the source geometry. */
export const COORDINATE_PRECISION = 4;

export interface EncodedShape {
  kind: TerrainKind;
  /** The altitude band of a `relief` shape. */
  level?: number;
  /** Rings or lines, in the encoded polyline format. */
  paths: string[];
}

export type Municipality = [
  name: string,
  population: number,
  lat: number,
  lon: number,
  isTownCentre: boolean,
];

export interface MapData {
  /** In drawing order. */
  shapes: EncodedShape[];
  /** Most populous first. */
  municipalities: Municipality[];
}
