import { control, type LatLngTuple, type Map, map as createLeafletMap } from 'leaflet';

import type { MapCommand, MapPin, MapTheme } from '@/features/map/protocol';

import { postEvent } from './bridge';
import { Camera, DATA_BOUNDS, MAX_ZOOM, MIN_ZOOM } from './camera';
import { LabelLayer } from './labelLayer';
import type { MapData } from './mapData';
import { PALETTES, setThemeVariables } from './palette';
import { PinLayer } from './pinLayer';
import { listPlaceNames } from './placeNames';
import { SearchCircle } from './searchCircle';
import { TerrainLayer } from './terrainLayer';

const ATTRIBUTION = 'GSHHG · NASA · Natural Earth · GeoNames · IGN · INSEE';

function createMap(container: HTMLElement): Map {
  const map = createLeafletMap(container, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: DATA_BOUNDS,
    maxBoundsViscosity: 1,
    zoomSnap: 0.1,
    bounceAtZoomLimits: false,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    fadeAnimation: false,
    zoomAnimation: !matchMedia('(prefers-reduced-motion: reduce)').matches,
  });
  control.scale({ imperial: false, maxWidth: 72 }).addTo(map);
  control.attribution({ prefix: false }).addAttribution(ATTRIBUTION).addTo(map);
  return map;
}

/** Holds what the app has sent, and keeps the layers and the camera in step with it. */
export class MapScene {
  private readonly map: Map;
  private readonly camera: Camera;
  private readonly terrain: TerrainLayer;
  private readonly searchCircle: SearchCircle;
  private readonly pinLayer: PinLayer;
  private readonly labelLayer: LabelLayer;

  private theme: MapTheme | null = null;
  private ring: LatLngTuple[] | null = null;
  private pins: MapPin[] = [];
  private selectedPinId: string | null = null;
  /** The view follows the content until the user touches the map. */
  private isFollowingContent = true;
  private isUpdateScheduled = false;
  /** The zoom level that pins and labels are laid out for; null when their layout is stale. */
  private layoutZoom: number | null = null;

  constructor(container: HTMLElement, { shapes, municipalities }: MapData) {
    this.map = createMap(container);
    this.camera = new Camera(this.map);
    this.terrain = new TerrainLayer(shapes, PALETTES.light).addTo(this.map);
    this.searchCircle = new SearchCircle(this.map);
    this.pinLayer = new PinLayer(this.map, (pins) => this.handleGroupPress(pins));
    this.labelLayer = new LabelLayer(this.map, listPlaceNames(municipalities));

    this.map.on('moveend', () => this.renderMarkers());
    this.map.on('click', () => postEvent({ type: 'pinsSelected', pinIds: [] }));
    for (const eventName of ['pointerdown', 'click', 'wheel']) {
      container.addEventListener(eventName, () => (this.isFollowingContent = false), true);
    }
    new ResizeObserver(() => this.scheduleUpdate()).observe(container);
  }

  applyCommand(command: MapCommand): void {
    switch (command.type) {
      case 'setTheme':
        this.theme = command.theme;
        setThemeVariables(command.theme);
        this.terrain.setPalette(PALETTES[command.theme.scheme]);
        break;
      case 'setInsets':
        this.camera.insets = command.insets;
        document.body.style.setProperty('--bottomInset', `${command.insets.bottom}px`);
        break;
      case 'setCircle':
        this.ring = this.searchCircle.setCircle(command.circle);
        this.isFollowingContent = true;
        break;
      case 'setPins':
        this.pins = command.pins;
        this.layoutZoom = null;
        break;
      case 'setSelectedPin':
        this.selectedPinId = command.pinId;
        break;
      case 'resetView':
        this.isFollowingContent = true;
        break;
    }
    this.scheduleUpdate();
  }

  /** Draws at most once a frame, however many commands arrive. */
  private scheduleUpdate(): void {
    if (this.isUpdateScheduled) return;
    this.isUpdateScheduled = true;
    requestAnimationFrame(() => {
      this.isUpdateScheduled = false;
      this.update();
    });
  }

  private update(): void {
    // The frame has no height while its screen is hidden.
    if (!this.ring || this.map.getContainer().clientHeight === 0) return;
    this.camera.updateSize();
    if (this.isFollowingContent) {
      this.layoutZoom = null;
      this.camera.frameContent(this.ring, this.pins);
    }
    this.renderMarkers();
    const selectedPosition = this.pinLayer.getSelectedPosition();
    if (selectedPosition) this.camera.revealPosition(selectedPosition);
  }

  private renderMarkers(): void {
    if (!this.theme) return;
    if (this.layoutZoom !== this.map.getZoom()) {
      this.layoutZoom = this.map.getZoom();
      this.labelLayer.layOut(this.pinLayer.layOut(this.pins));
    }
    this.pinLayer.render(this.theme, this.selectedPinId);
    this.labelLayer.render(this.camera.insets.bottom);
  }

  private handleGroupPress(pins: MapPin[]): void {
    const canSeparate = this.camera.canSeparatePins(pins);
    if (canSeparate) this.camera.zoomToPins(pins);
    postEvent({ type: 'pinsSelected', pinIds: canSeparate ? [] : pins.map(({ id }) => id) });
  }
}
