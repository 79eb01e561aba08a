import { Circle, type LatLngTuple, type Map, Polygon, svg } from 'leaflet';

import type { MapCircle } from '@/features/map/protocol';

const EARTH_RADIUS_KM = 6371;
const VERTEX_COUNT = 120;
const RADIANS_PER_DEGREE = Math.PI / 180;
const WORLD_RING: LatLngTuple[] = [
  [80, -180],
  [80, 180],
  [-80, 180],
  [-80, -180],
];

/** The points at the great-circle distance that the stack filters on. */
function computeRing({ lat, lon, radiusKm }: MapCircle): LatLngTuple[] {
  const { sin, cos, asin, atan2 } = Math;
  const centreLat = lat * RADIANS_PER_DEGREE;
  const arc = radiusKm / EARTH_RADIUS_KM;
  return Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const bearing = (2 * Math.PI * index) / VERTEX_COUNT;
    const vertexLat = asin(sin(centreLat) * cos(arc) + cos(centreLat) * sin(arc) * cos(bearing));
    const lonOffset = atan2(
      sin(bearing) * sin(arc) * cos(centreLat),
      cos(arc) - sin(centreLat) * sin(vertexLat),
    );
    return [vertexLat / RADIANS_PER_DEGREE, lon + lonOffset / RADIANS_PER_DEGREE];
  });
}

/** Outlines the search area and dims what lies outside it. */
export class SearchCircle {
  private readonly mask: Polygon;
  /** Leaflet rounds a polygon's vertices to pixels, so a true circle draws the visible edge. */
  private readonly outline: Circle;

  constructor(map: Map) {
    // Vectors are redrawn only after a drag, so they must cover a whole screen on each side.
    const options = { renderer: svg({ padding: 1 }), interactive: false };
    this.mask = new Polygon([], { ...options, className: 'search-mask', smoothFactor: 0 });
    this.outline = new Circle([0, 0], { ...options, className: 'search-outline', radius: 0 });
    map.addLayer(this.mask).addLayer(this.outline);
  }

  /** Returns the ring, which the camera frames. */
  setCircle(circle: MapCircle): LatLngTuple[] {
    const ring = computeRing(circle);
    this.mask.setLatLngs([WORLD_RING, ring]);
    this.outline.setLatLng([circle.lat, circle.lon]).setRadius(circle.radiusKm * 1000);
    return ring;
  }
}
