/** Every design value of the app. Tailwind's classes and the CSS variables derive from this file. */

const lightColors = {
  background: '#F1F2F6',
  surface: '#FFFFFF',
  inset: '#F5F5F5',
  track: '#E4E5EB',
  raised: '#FFFFFF',
  border: '#E5E5E5',
  'border-strong': '#D4D4D4',
  /** Outlines a card where its shadow is invisible, which is in the dark theme. */
  'card-border': '#FFFFFF',
  primary: '#171717',
  secondary: '#525252',
  muted: '#666666',
  inverse: '#FAFAFA',
  accent: '#6D28D9',
  'accent-tint': '#EDE9FE',
  'on-accent': '#FFFFFF',
  success: '#166534',
  'success-tint': '#DCFCE7',
  warning: '#92400E',
  'warning-tint': '#FEF3C7',
  danger: '#B91C1C',
  'danger-tint': '#FEE2E2',
  'scale-below': '#BBF7D0',
  'scale-in-line': '#E5E5E5',
  'scale-above': '#FDE68A',
  backdrop: '#00000066',
  'on-photo': '#FFFFFF',
  'photo-pill': '#000000A6',
};

export type ColorRole = keyof typeof lightColors;
export type ThemeColors = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: ThemeColors = {
  background: '#0A0A0A',
  surface: '#171717',
  inset: '#262626',
  track: '#262626',
  raised: '#404040',
  border: '#262626',
  'border-strong': '#404040',
  'card-border': '#262626',
  primary: '#FAFAFA',
  secondary: '#A3A3A3',
  muted: '#949494',
  inverse: '#171717',
  accent: '#A78BFA',
  'accent-tint': '#2E1065',
  'on-accent': '#171717',
  success: '#22C55E',
  'success-tint': '#052E16',
  warning: '#F59E0B',
  'warning-tint': '#451A03',
  danger: '#F87171',
  'danger-tint': '#450A0A',
  'scale-below': '#166534',
  'scale-in-line': '#404040',
  'scale-above': '#92400E',
  backdrop: '#00000099',
  'on-photo': '#FFFFFF',
  'photo-pill': '#000000A6',
};

export const themeColors: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

/** Colours that are the same in both themes. */
export const fixedColors = {
  like: '#6D28D9',
  pass: '#404040',
  photoDisc: '#00000080',
  photoViewer: '#000000',
  welcomeBackground: '#0B0818',
  welcomeField: '#FFFFFF12',
  welcomeFieldBorder: '#FFFFFF29',
  onGradientTint: '#FFFFFF2E',
  placeholderSun: '#FDE9C4',
  placeholderRidges: ['#7C5BD0', '#5B3BB0', '#3B2185'],
  income: '#16A34A',
  costs: ['#6D28D9', '#8B5CF6', '#A78BFA', '#C4B5FD', '#DDD6FE'],
  neutralLine: '#737373',
  pins: { below: '#15803D', inLine: '#525252', above: '#B45309' },
} as const;

export const gradients = {
  brand: { colors: ['#7C3AED', '#4C1D95'] },
  highScore: { colors: ['#C026D3', '#6D28D9'] },
  lowScore: { colors: ['#6B7280', '#4B5563'] },
  placeholderSky: { colors: ['#4C1D95', '#7C3AED', '#F0A8C8'], locations: [0, 0.36, 0.62] },
  scoreBar: { colors: ['#8B5CF6', '#6D28D9'] },
  cardPhoto: { colors: ['#00000000', '#0000005C', '#000000C7'], locations: [0, 0.44, 1] },
  heroPhoto: {
    colors: ['#0000006B', '#0000000F', '#00000000', '#00000059'],
    locations: [0, 0.42, 0.65, 1],
  },
  welcomePhoto: {
    colors: ['#1B144666', '#1B144600', '#0B081800', '#0B0818E6', '#0B0818'],
    locations: [0.19, 0.29, 0.47, 0.58, 0.66],
  },
} as const;

/** Fill and letter colours of the two French energy labels. */
export const ratingColors = {
  energy: {
    A: { fill: '#009C6D', letter: '#171717' },
    B: { fill: '#52B153', letter: '#171717' },
    C: { fill: '#A5CC74', letter: '#171717' },
    D: { fill: '#F4E70F', letter: '#171717' },
    E: { fill: '#F0B40F', letter: '#171717' },
    F: { fill: '#EB8235', letter: '#171717' },
    G: { fill: '#D7221F', letter: '#FFFFFF' },
  },
  ghg: {
    A: { fill: '#A4DBF8', letter: '#171717' },
    B: { fill: '#8CB4D3', letter: '#171717' },
    C: { fill: '#7792B1', letter: '#171717' },
    D: { fill: '#606F8F', letter: '#FFFFFF' },
    E: { fill: '#4D5271', letter: '#FFFFFF' },
    F: { fill: '#393551', letter: '#FFFFFF' },
    G: { fill: '#281B35', letter: '#FFFFFF' },
  },
} as const;

export const radii = { tag: 6, tile: 10, control: 14, card: 20, sheet: 28 } as const;

export const shadows = {
  card: { boxShadow: '0px 2px 8px rgba(0, 0, 0, 0.06)' },
  floating: { boxShadow: '0px 8px 20px rgba(0, 0, 0, 0.14)' },
  sheet: { boxShadow: '0px -4px 24px rgba(0, 0, 0, 0.16)' },
  accent: { boxShadow: '0px 6px 16px rgba(109, 40, 217, 0.35)' },
} as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontSize: 34, lineHeight: 38, letterSpacing: -0.7, weight: 'bold' },
  title: { fontSize: 28, lineHeight: 33, letterSpacing: -0.5, weight: 'bold' },
  headline: { fontSize: 22, lineHeight: 27, letterSpacing: -0.3, weight: 'semibold' },
  heading: { fontSize: 18, lineHeight: 23, letterSpacing: -0.2, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 24, letterSpacing: 0, weight: 'regular' },
  callout: { fontSize: 15, lineHeight: 22, letterSpacing: 0, weight: 'regular' },
  subhead: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular' },
  footnote: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0.1, weight: 'regular' },
  micro: { fontSize: 11, lineHeight: 14, letterSpacing: 0.1, weight: 'medium' },
} as const;

export type TextVariant = keyof typeof typography;

export const springs = {
  standard: { dampingRatio: 1, duration: 400 },
  press: { dampingRatio: 1, duration: 280 },
  fling: { dampingRatio: 0.8, duration: 400 },
} as const;

export const durations = { fast: 160, standard: 220, slow: 320 } as const;

export const DISABLED_OPACITY = 0.45;
export const MAX_FONT_SCALE = 1.3;
