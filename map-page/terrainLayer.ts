import { bounds, type Coords, GridLayer } from 'leaflet';

import { getCanvasContext } from './dom';
import type { EncodedShape } from './mapData';
import type { Palette } from './palette';
import { clipShape, type ProjectedShape, projectShape } from './terrainGeometry';
import { PAINT_MARGIN_PX, paintShape } from './terrainPainter';

const TILE_SIZE_PX = 256;
/** Tiles overlap by one pixel, which hides the seams of a fractional zoom level. */
const CANVAS_SIZE_PX = TILE_SIZE_PX + 1;
/** A higher ratio doubles the memory of a tile for no visible gain on soft shapes. */
const MAX_PIXEL_RATIO = 2;
/** About 1 MB each. */
const MAX_CACHED_CANVAS_COUNT = 24;

/** Draws the bundled geometry into canvas tiles, so that one data file serves both themes. */
export class TerrainLayer extends GridLayer {
  private readonly shapesByZoom = new Map<number, ProjectedShape[]>();
  private readonly canvasesByKey = new Map<string, HTMLCanvasElement>();

  constructor(
    private readonly shapes: EncodedShape[],
    private palette: Palette,
  ) {
    super({ tileSize: TILE_SIZE_PX, updateWhenIdle: false, updateInterval: 50 });
  }

  setPalette(palette: Palette): void {
    this.palette = palette;
    this.canvasesByKey.clear();
    this.redraw();
  }

  protected override createTile(coordinates: Coords): HTMLElement {
    // Leaflet forces the tile element to the tile size, so the larger canvas is its child.
    const tile = document.createElement('div');
    tile.append(this.getCanvas(coordinates));
    return tile;
  }

  /** Leaflet discards every tile at a zoom without animation, as each step of the slider is. */
  private getCanvas(coordinates: Coords): HTMLCanvasElement {
    const key = [coordinates.x, coordinates.y, coordinates.z].join();
    const canvas = this.canvasesByKey.get(key) ?? this.paintCanvas(coordinates);
    this.canvasesByKey.set(key, canvas);
    const [oldestKey = key] = this.canvasesByKey.keys();
    if (this.canvasesByKey.size > MAX_CACHED_CANVAS_COUNT) this.canvasesByKey.delete(oldestKey);
    return canvas;
  }

  private paintCanvas(coordinates: Coords): HTMLCanvasElement {
    const pixelRatio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = Math.round(CANVAS_SIZE_PX * pixelRatio);
    canvas.style.width = canvas.style.height = `${CANVAS_SIZE_PX}px`;
    const context = getCanvasContext(canvas);

    const origin = coordinates.multiplyBy(TILE_SIZE_PX);
    const extent = CANVAS_SIZE_PX + PAINT_MARGIN_PX;
    const clipBounds = bounds(
      origin.subtract([PAINT_MARGIN_PX, PAINT_MARGIN_PX]),
      origin.add([extent, extent]),
    );
    context.scale(pixelRatio, pixelRatio);
    context.lineJoin = context.lineCap = 'round';
    context.fillStyle = this.palette.sea;
    context.fillRect(0, 0, extent, extent);

    const tile = { context, palette: this.palette, zoom: coordinates.z };
    for (const shape of this.getProjectedShapes(coordinates.z)) {
      const path = clipShape(shape, clipBounds, origin);
      if (path) paintShape(tile, shape, path);
    }
    return canvas;
  }

  private getProjectedShapes(zoom: number): ProjectedShape[] {
    const shapes =
      this.shapesByZoom.get(zoom) ?? this.shapes.map((shape) => projectShape(shape, zoom));
    this.shapesByZoom.set(zoom, shapes);
    return shapes;
  }
}
