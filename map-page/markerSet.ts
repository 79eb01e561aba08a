import { divIcon, type LatLng, type Map as LeafletMap, type Marker, marker } from 'leaflet';

/** Markers are mounted this many screens beyond each edge, so that a drag finds them in place. */
const OVERSCAN_RATIO = 0.75;

export interface MarkerDefinition {
  /** Equal keys stand for identical markers. */
  key: string;
  position: LatLng;
  createContent: () => HTMLElement;
  onPress?: () => void;
  zIndexOffset?: number;
}

/** Mounts only the markers near the viewport, and keeps those that did not change. */
export class MarkerSet {
  private markersByKey = new Map<string, Marker>();

  constructor(
    private readonly map: LeafletMap,
    private readonly pane: string,
  ) {}

  render(definitions: MarkerDefinition[]): void {
    const mountedBounds = this.map.getBounds().pad(OVERSCAN_RATIO);
    const previousMarkers = this.markersByKey;
    this.markersByKey = new Map();
    for (const definition of definitions) {
      if (!mountedBounds.contains(definition.position)) continue;
      const mountedMarker = previousMarkers.get(definition.key) ?? this.mountMarker(definition);
      this.markersByKey.set(definition.key, mountedMarker);
      previousMarkers.delete(definition.key);
    }
    previousMarkers.forEach((staleMarker) => staleMarker.remove());
  }

  private mountMarker({ position, createContent, onPress, zIndexOffset = 0 }: MarkerDefinition) {
    const mountedMarker = marker(position, {
      icon: divIcon({ html: createContent(), className: '', iconSize: [0, 0] }),
      pane: this.pane,
      interactive: onPress !== undefined,
      keyboard: false,
      zIndexOffset,
    });
    if (onPress) mountedMarker.on('click', onPress);
    return mountedMarker.addTo(this.map);
  }
}
