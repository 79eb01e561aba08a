import { type LatLng, latLngBounds, type LatLngTuple, type Map, point } from 'leaflet';

import type { MapInsets, MapPin } from '@/features/map/protocol';

import { CLUSTER_RADIUS_PX } from './pinGroups';

export const MIN_ZOOM = 7;
export const MAX_ZOOM = 12;
/** The extent of the bundled geometry. */
export const DATA_BOUNDS = latLngBounds([38.9, 5.5], [45, 12.8]);

const CIRCLE_MARGIN_PX = 10;
/** Room for the element of a pin around its position. */
const PIN_MARGIN_PX = 44;

function getPinBounds(pins: MapPin[]) {
  return latLngBounds(pins.map(({ lat, lon }): LatLngTuple => [lat, lon]));
}

/** Moves the view within the part of the map that the app's controls leave uncovered. */
export class Camera {
  insets: MapInsets = { top: 0, bottom: 0 };

  constructor(private readonly map: Map) {}

  /** Reads the container's size, and forbids zooming out beyond the geometry. */
  updateSize(): void {
    this.map.invalidateSize();
    this.map.setMinZoom(MIN_ZOOM).setMinZoom(this.map.getBoundsZoom(DATA_BOUNDS, true));
  }

  /** Frames the circle, and the pins too when some lie outside it. */
  frameContent(ring: LatLngTuple[], pins: MapPin[]): void {
    const bounds = latLngBounds(ring);
    const hasOutsidePins = pins.some(({ lat, lon }) => !bounds.contains([lat, lon]));
    if (hasOutsidePins) bounds.extend(getPinBounds(pins));
    const margin = hasOutsidePins ? PIN_MARGIN_PX : CIRCLE_MARGIN_PX;
    // Leaflet ignores a move that is requested during a zoom animation, as a slider's would be.
    this.map.fitBounds(bounds, { ...this.getPadding(margin), animate: false });
  }

  canSeparatePins(pins: MapPin[]): boolean {
    const bounds = getPinBounds(pins);
    const spanAtMaxZoom = this.map
      .project(bounds.getNorthWest(), MAX_ZOOM)
      .distanceTo(this.map.project(bounds.getSouthEast(), MAX_ZOOM));
    return this.map.getZoom() < MAX_ZOOM && spanAtMaxZoom > CLUSTER_RADIUS_PX;
  }

  /** Zooms in by one level at least, even where an open card leaves no room to frame `pins`. */
  zoomToPins(pins: MapPin[]): void {
    const bounds = getPinBounds(pins);
    const { paddingTopLeft, paddingBottomRight } = this.getPadding(PIN_MARGIN_PX);
    const fittingZoom = this.map.getBoundsZoom(
      bounds,
      false,
      paddingTopLeft.add(paddingBottomRight),
    );
    const zoom = Math.min(MAX_ZOOM, Math.max(fittingZoom, this.map.getZoom() + 1));
    const centreOffset = paddingBottomRight.subtract(paddingTopLeft).divideBy(2);
    const centre = this.map.project(bounds.getCenter(), zoom).add(centreOffset);
    this.map.setView(this.map.unproject(centre, zoom), zoom);
  }

  revealPosition(position: LatLng): void {
    this.map.panInside(position, this.getPadding(PIN_MARGIN_PX));
  }

  private getPadding(margin: number) {
    return {
      paddingTopLeft: point(margin, this.insets.top + margin),
      paddingBottomRight: point(margin, this.insets.bottom + margin),
    };
  }
}
