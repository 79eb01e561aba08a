import Supercluster from 'supercluster';

import type { MapPin } from '@/features/map/protocol';

/** Pins closer than this would hide each other's price. */
export const CLUSTER_RADIUS_PX = 60;
const WORLD_SIZE_PX = 256;

export interface PinGroup {
  lat: number;
  lon: number;
  /** One pin, or those of a cluster in their input order. */
  pins: MapPin[];
}

/** Clusters `pins` for one zoom level, which may be fractional. */
export function groupPins(pins: MapPin[], zoom: number): PinGroup[] {
  // Supercluster indexes whole zoom levels only. One level with a scaled extent is exact instead.
  const clusterIndex = new Supercluster<{ pin: MapPin; index: number }>({
    minZoom: 0,
    maxZoom: 0,
    radius: CLUSTER_RADIUS_PX,
    extent: WORLD_SIZE_PX * 2 ** zoom,
  }).load(
    pins.map((pin, index) => ({
      type: 'Feature',
      properties: { pin, index },
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
    })),
  );

  return clusterIndex.getClusters([-180, -90, 180, 90], 0).map(({ geometry, properties }) => {
    const [lon, lat] = geometry.coordinates as [number, number];
    if (!('cluster' in properties)) return { lat, lon, pins: [properties.pin] };
    const members = clusterIndex
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties)
      .sort((first, second) => first.index - second.index);
    return { lat, lon, pins: members.map(({ pin }) => pin) };
  });
}
