import { latLng, type Map } from 'leaflet';

import { createLabelElement, type MeasuredPlaceName, measurePlaceNames } from './labelElements';
import {
  hasOverlap,
  type LabelBox,
  type LabelPlacement,
  placeLabels,
  type Rectangle,
} from './labelLayout';
import { MarkerSet } from './markerSet';
import type { PlaceName } from './placeNames';

const LABEL_PANE = 'labels';
const EDGE_MARGIN_PX = 4;
/** The height of the scale and the attribution line. */
const CREDITS_HEIGHT_PX = 22;

function getTextDistances({ rank, hasDot }: PlaceName): number[] {
  if (!hasDot) return [];
  // A city's centre is usually under a cluster, which its name must clear.
  return rank === 'city' ? [6, 16, 28, 40, 52] : [6];
}

/** Place names. They are laid out for the whole island, so that a drag does not move them. */
export class LabelLayer {
  private readonly markers: MarkerSet;
  private measuredNames: MeasuredPlaceName[] | undefined;
  private placements: LabelPlacement<MeasuredPlaceName & LabelBox>[] = [];

  constructor(
    private readonly map: Map,
    private readonly placeNames: PlaceName[],
  ) {
    map.createPane(LABEL_PANE).setAttribute('aria-hidden', 'true');
    this.markers = new MarkerSet(map, LABEL_PANE);
  }

  layOut(pinRectangles: Rectangle[]): void {
    // Text has no size while the frame is hidden, as it can be when the page loads.
    this.measuredNames ??= measurePlaceNames(this.placeNames);
    const labels = this.measuredNames
      .filter(({ minZoom }) => this.map.getZoom() >= minZoom)
      .map((placeName) => {
        const { x, y } = this.map.project([placeName.lat, placeName.lon]);
        return { ...placeName, x, y, distances: getTextDistances(placeName) };
      });
    // The side edges count as obstacles, which turns a name inwards instead of cutting it.
    const viewport = this.getViewport();
    const edges = [viewport.left, viewport.right].map((x) => ({
      ...viewport,
      left: x - EDGE_MARGIN_PX,
      right: x + EDGE_MARGIN_PX,
    }));
    this.placements = placeLabels(labels, [...pinRectangles, ...edges]);
  }

  render(bottomInset: number): void {
    const viewport = this.getViewport();
    const bottom = viewport.bottom - bottomInset;
    const credits = { ...viewport, top: bottom - CREDITS_HEIGHT_PX, bottom };
    this.markers.render(
      this.placements
        .filter(({ rectangle }) => !hasOverlap(rectangle, credits))
        .map(({ label, rectangle }) => {
          const left = Math.round(rectangle.left - label.x);
          const top = Math.round(rectangle.top - label.y);
          return {
            key: [label.text, left, top].join(),
            position: latLng(label.lat, label.lon),
            createContent: () => createLabelElement(label, left, top),
          };
        }),
    );
  }

  private getViewport(): Rectangle {
    const pixelBounds = this.map.getPixelBounds();
    const { x: left, y: top } = pixelBounds.getTopLeft();
    const { x: right, y: bottom } = pixelBounds.getBottomRight();
    return { left, top, right, bottom };
  }
}
