import { decode } from '@googlemaps/polyline-codec';
import { Bounds, CRS, latLng, LineUtil, type Point, PolyUtil } from 'leaflet';

import { COORDINATE_PRECISION, type EncodedShape } from './mapData';

const SIMPLIFICATION_TOLERANCE_PX = 0.25;

/** A shape in the pixel coordinates of one zoom level. */
export interface ProjectedShape extends Omit<EncodedShape, 'paths'> {
  paths: { points: Point[]; bounds: Bounds }[];
}

export function projectShape(shape: EncodedShape, zoom: number): ProjectedShape {
  const paths = shape.paths.map((encodedPath) => {
    const points = decode(encodedPath, COORDINATE_PRECISION).map(([lat, lon]) =>
      CRS.EPSG3857.latLngToPoint(latLng(lat, lon), zoom),
    );
    return {
      points: LineUtil.simplify(points, SIMPLIFICATION_TOLERANCE_PX),
      bounds: new Bounds(points),
    };
  });
  return { ...shape, paths };
}

/**
 * Returns the part of `shape` within `clipBounds`, relative to `origin`, or null if there is none.
 * Stroking only that part of the coast is what keeps a tile cheap.
 */
export function clipShape(shape: ProjectedShape, clipBounds: Bounds, origin: Point): Path2D | null {
  const isLine = shape.kind === 'river' || shape.kind === 'road';
  const visiblePaths = shape.paths
    .filter(({ bounds }) => bounds.intersects(clipBounds))
    .map(({ points }) => (isLine ? points : PolyUtil.clipPolygon(points, clipBounds)))
    .filter((points) => points.length > 0);
  if (visiblePaths.length === 0) return null;

  const path = new Path2D();
  for (const points of visiblePaths) {
    points.forEach(({ x, y }, index) => {
      if (index === 0) path.moveTo(x - origin.x, y - origin.y);
      else path.lineTo(x - origin.x, y - origin.y);
    });
    if (!isLine) path.closePath();
  }
  return path;
}
