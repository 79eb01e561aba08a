export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface LabelBox {
  x: number;
  y: number;
  width: number;
  height: number;
  /** The distances from the position to try the text at, nearest first. Empty centres the text. */
  distances: number[];
}

export interface LabelPlacement<Label> {
  label: Label;
  rectangle: Rectangle;
}

/** The space kept free around a label, which sets the density of names. */
const LABEL_SPACING_PX = 16;

export function hasOverlap(first: Rectangle, second: Rectangle, spacing = 0): boolean {
  return (
    first.left < second.right + spacing &&
    second.left < first.right + spacing &&
    first.top < second.bottom + spacing &&
    second.top < first.bottom + spacing
  );
}

/** At each distance: to the right, to the left, below, above. */
function listCandidates({ x, y, width, height, distances }: LabelBox): Rectangle[] {
  const createRectangle = (left: number, top: number) => {
    return { left, top, right: left + width, bottom: top + height };
  };
  const centredLeft = x - width / 2;
  const centredTop = y - height / 2;
  if (distances.length === 0) return [createRectangle(centredLeft, centredTop)];
  return distances.flatMap((distance) => [
    createRectangle(x + distance, centredTop),
    createRectangle(x - distance - width, centredTop),
    createRectangle(centredLeft, y + distance),
    createRectangle(centredLeft, y - distance - height),
  ]);
}

/** Gives each label, in order of priority, its first free area. One without any is left out. */
export function placeLabels<Label extends LabelBox>(
  labels: Label[],
  obstacles: Rectangle[],
): LabelPlacement<Label>[] {
  const placements: LabelPlacement<Label>[] = [];
  const isFree = (rectangle: Rectangle) =>
    !obstacles.some((obstacle) => hasOverlap(rectangle, obstacle)) &&
    !placements.some((placed) => hasOverlap(rectangle, placed.rectangle, LABEL_SPACING_PX));

  for (const label of labels) {
    const rectangle = listCandidates(label).find(isFree);
    if (rectangle) placements.push({ label, rectangle });
  }
  return placements;
}
