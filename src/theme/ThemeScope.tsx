import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, useContext } from 'react';
import { View } from 'react-native';

import { type ColorScheme, themeColors, type ThemeColors } from './tokens';

interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: themeColors.light },
  dark: { scheme: 'dark', colors: themeColors.dark },
};

function createCssVariables(colors: ThemeColors) {
  const entries = Object.entries(colors).map(([role, color]) => [`--color-${role}`, color]);
  return vars(Object.fromEntries(entries));
}

const CSS_VARIABLES = {
  light: createCssVariables(themeColors.light),
  dark: createCssVariables(themeColors.dark),
};

const ThemeContext = createContext(THEMES.light);

/** Applies `scheme` to the colour classes and to `useTheme` below it. Scopes can nest. */
export function ThemeScope({ scheme, children }: PropsWithChildren<{ scheme: ColorScheme }>) {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View className="flex-1" style={CSS_VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
