/** The JSON messages between the app and the map page. Both sides compile against this file. */

export type PinTone = 'below' | 'inLine' | 'above' | 'unknown';

export interface MapPin {
  id: string;
  lat: number;
  lon: number;
  /** The text on the pin. */
  label: string;
  tone: PinTone;
}

export interface MapCircle {
  lat: number;
  lon: number;
  radiusKm: number;
}

/** The heights, in points, that the app's own controls cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface PinStyle {
  fill: string;
  text: string;
  /** A glyph that conveys the tone without its colour. */
  symbol: string;
  description: string;
}

export interface MapTheme {
  scheme: 'light' | 'dark';
  accent: string;
  surface: string;
  pinStyles: Record<PinTone, PinStyle>;
}

export type MapCommand =
  | { type: 'setTheme'; theme: MapTheme }
  | { type: 'setInsets'; insets: MapInsets }
  | { type: 'setCircle'; circle: MapCircle }
  | { type: 'setPins'; pins: MapPin[] }
  | { type: 'setSelectedPin'; pinId: string | null }
  | { type: 'resetView' };

export type MapEvent =
  | { type: 'ready' }
  | { type: 'failed' }
  /** Several ids for pins that no zoom level separates; none for a tap that selects nothing. */
  | { type: 'pinsSelected'; pinIds: string[] };
