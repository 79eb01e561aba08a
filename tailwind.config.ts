import type { Config } from 'tailwindcss';

import { radii, themeColors } from './src/theme/tokens';

const colors = Object.keys(themeColors.light).map((role) => [role, `var(--color-${role})`]);
const borderRadii = Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]);

export default {
  content: {
    relative: true,
    files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}', '!./src/**/generated/**'],
  },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module types.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(colors),
      borderRadius: Object.fromEntries(borderRadii),
    },
  },
} satisfies Config;
