import type { Palette } from './palette';
import type { ProjectedShape } from './terrainGeometry';

/** Stroke widths at zoom 10. The strokes are translucent, so they add up towards the coast. */
const SHALLOWS_WIDTHS_PX = [56, 32, 14];
const SHADOW_COPY_COUNT = 3;
/** The road data is too coarse to follow the terrain beyond this zoom level. */
const MAX_ROAD_ZOOM = 10;

/** How far outside a tile a shape can lie and still paint inside it. */
export const PAINT_MARGIN_PX = 48;

interface TileCanvas {
  context: CanvasRenderingContext2D;
  palette: Palette;
  zoom: number;
}

function fillPath({ context }: TileCanvas, path: Path2D, color: string): void {
  context.fillStyle = color;
  context.fill(path, 'evenodd');
}

function strokePath({ context }: TileCanvas, path: Path2D, color: string, width: number): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(path);
}

function paintLand(tile: TileCanvas, path: Path2D): void {
  const scale = 1.25 ** (tile.zoom - 10);
  for (const width of SHALLOWS_WIDTHS_PX) {
    strokePath(tile, path, tile.palette.shallows, width * scale);
  }
  strokePath(tile, path, tile.palette.coast, 1.5);
  fillPath(tile, path, tile.palette.land);
}

/** Offset copies make the shadow, at a lower cost than `shadowBlur`. */
function paintRelief(tile: TileCanvas, path: Path2D, level: number): void {
  const { context, palette, zoom } = tile;
  const step = 0.8 * 1.3 ** (zoom - 10);
  context.save();
  for (let copyIndex = 0; copyIndex < SHADOW_COPY_COUNT; copyIndex += 1) {
    context.translate(step * 0.7, step);
    fillPath(tile, path, palette.reliefShadow);
  }
  context.restore();
  fillPath(tile, path, palette.relief[level] ?? palette.land);
}

export function paintShape(tile: TileCanvas, shape: ProjectedShape, path: Path2D): void {
  const { palette } = tile;
  switch (shape.kind) {
    case 'neighbor':
      strokePath(tile, path, palette.coast, 1);
      return fillPath(tile, path, palette.neighbor);
    case 'land':
      return paintLand(tile, path);
    case 'relief':
      return paintRelief(tile, path, shape.level ?? 0);
    case 'lake':
      strokePath(tile, path, palette.coast, 1);
      return fillPath(tile, path, palette.sea);
    case 'river':
      return strokePath(tile, path, palette.river, 1);
    case 'road':
      if (tile.zoom > MAX_ROAD_ZOOM) return;
      strokePath(tile, path, palette.roadCasing, 2.4);
      return strokePath(tile, path, palette.road, 1.2);
  }
}
