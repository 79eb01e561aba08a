import { createElement } from './dom';
import type { PlaceName } from './placeNames';

export interface MeasuredPlaceName extends PlaceName {
  width: number;
  height: number;
}

/** `left` and `top` are the offsets of the text from the position, in pixels. */
export function createLabelElement(placeName: PlaceName, left: number, top: number): HTMLElement {
  const element = createElement(`label-${placeName.rank}`);
  if (placeName.hasDot) element.append(createElement('label-dot'));
  const textElement = element.appendChild(createElement('label-text', placeName.text));
  textElement.style.left = `${left}px`;
  textElement.style.top = `${top}px`;
  return element;
}

/** Lays all names out once, off screen. The fonts must be loaded. */
export function measurePlaceNames(placeNames: PlaceName[]): MeasuredPlaceName[] {
  const samples = placeNames.map((placeName) => ({
    placeName,
    element: createElement(`label-text label-${placeName.rank}`, placeName.text),
  }));
  document.body.append(...samples.map(({ element }) => element));
  const measuredNames = samples.map(({ placeName, element }) => ({
    ...placeName,
    width: element.offsetWidth,
    height: element.offsetHeight,
  }));
  samples.forEach(({ element }) => element.remove());
  return measuredNames;
}
