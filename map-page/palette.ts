import type { MapTheme } from '@/features/map/protocol';

const LIGHT_PALETTE = {
  sea: '#c6d9ee',
  shallows: 'rgba(255,255,255,.15)',
  coast: '#8fa7c8',
  neighbor: '#eeece9',
  land: '#fbf9f4',
  // prettier-ignore
  relief: ['#f7f5ea', '#f1f1e1', '#eaedd9', '#e2e8d1', '#dae2cb', '#d4dcc8', '#d3d8ca', '#d9dad3', '#e6e4e3', '#f6f4f7'],
  reliefShadow: 'rgba(60,75,80,.055)',
  river: '#a9c3e2',
  road: '#fff',
  roadCasing: 'rgba(150,135,120,.45)',
  text: '#2c2740',
  minorText: '#5a566e',
  halo: 'rgba(251,249,244,.9)',
  seaText: '#425c86',
  outside: 'rgba(246,243,255,.45)',
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  sea: '#0d1020',
  shallows: 'rgba(110,120,220,.045)',
  coast: '#625f99',
  neighbor: '#1a1a2b',
  land: '#26233b',
  // prettier-ignore
  relief: ['#292640', '#2c2945', '#302c4b', '#343051', '#383458', '#3d385f', '#423d67', '#484370', '#504a7a', '#5a5487'],
  reliefShadow: 'rgba(0,0,10,.11)',
  river: '#171a33',
  road: '#6f699c',
  roadCasing: 'rgba(10,8,24,.4)',
  text: '#eeebfa',
  minorText: '#bbb6d6',
  halo: 'rgba(26,24,42,.85)',
  seaText: '#8893c6',
  outside: 'rgba(6,6,18,.36)',
};

export const PALETTES: Record<MapTheme['scheme'], Palette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};

/** Publishes the colours that `styles.css` reads. */
export function setThemeVariables({ scheme, accent, surface }: MapTheme): void {
  const { sea, text, minorText, halo, seaText, outside } = PALETTES[scheme];
  const variables = { accent, surface, sea, text, minorText, halo, seaText, outside };
  for (const [name, color] of Object.entries(variables)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
}
