import type { MapPin, MapTheme, PinTone } from '@/features/map/protocol';

import { createElement } from './dom';
import type { Rectangle } from './labelLayout';

type PinStyles = MapTheme['pinStyles'];

const RING_TONES: PinTone[] = ['below', 'inLine', 'above', 'unknown'];

function getClusterDiameter(pinCount: number): number {
  return Math.min(50, 32 + 6 * Math.log10(pinCount));
}

function createPinElement(pin: MapPin, pinStyles: PinStyles): HTMLElement {
  const { fill, text, symbol, description } = pinStyles[pin.tone];
  const element = createElement('pin', `${symbol} ${pin.label}`.trim());
  element.style.setProperty('--fill', fill);
  element.style.setProperty('--onFill', text);
  element.setAttribute('aria-label', `${pin.label}, ${description}`);
  return element;
}

/** A count in a ring whose arcs show the share of each tone. */
function createClusterElement(pins: MapPin[], pinStyles: PinStyles): HTMLElement {
  let arcEnd = 0;
  const arcs = RING_TONES.map((tone) => {
    const arcStart = arcEnd;
    arcEnd += pins.filter((pin) => pin.tone === tone).length / pins.length;
    return `${pinStyles[tone].fill} ${arcStart}turn ${arcEnd}turn`;
  });
  const element = createElement('cluster');
  element.append(createElement('cluster-count', String(pins.length)));
  element.style.background = `conic-gradient(${arcs.join()})`;
  element.style.width = element.style.height = `${getClusterDiameter(pins.length)}px`;
  element.setAttribute('aria-label', `${pins.length} properties`);
  return element;
}

export function createGroupElement(pins: MapPin[], pinStyles: PinStyles, isSelected: boolean) {
  const [firstPin] = pins;
  const element =
    firstPin && pins.length === 1
      ? createPinElement(firstPin, pinStyles)
      : createClusterElement(pins, pinStyles);
  element.setAttribute('role', 'button');
  element.setAttribute('aria-pressed', String(isSelected));
  return element;
}

/** The area that the element of `pinCount` pins covers when anchored at (`x`, `y`). */
export function getGroupRectangle(pinCount: number, x: number, y: number): Rectangle {
  if (pinCount === 1) return { left: x - 34, top: y - 34, right: x + 34, bottom: y };
  const radius = getClusterDiameter(pinCount) / 2;
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}
