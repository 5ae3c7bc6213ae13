import { vars } from 'nativewind';
import { createContext, useContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import tokens from './tokens.json';

/** `wallpaper` is for content drawn over the home background, whatever the system theme. */
type ThemeName = keyof typeof tokens.themes;
export type AccentName = keyof typeof tokens.accents;
export type ColorName = AccentName | keyof typeof tokens.themes.dark | 'white';

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const ACCENTS = tokens.accents;
export const FONTS = tokens.fonts;

function createTheme(name: ThemeName): Theme & { variables: ViewProps['style'] } {
  const colors = tokens.themes[name];
  return {
    name,
    isDark: name !== 'light',
    colors: { ...ACCENTS, ...colors, white: '#FFFFFF' },
    variables: vars(Object.fromEntries(Object.entries(colors).map(([colorName, value]) => [`--${colorName}`, value]))),
  };
}

const THEMES = { dark: createTheme('dark'), light: createTheme('light'), wallpaper: createTheme('wallpaper') };
const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** A view that sets the color tokens of its descendants. */
export function ThemeScope({ name, style, ...viewProps }: ViewProps & { name: ThemeName }): ReactElement {
  return (
    <ThemeContext value={THEMES[name]}>
      <View {...viewProps} style={[THEMES[name].variables, style]} />
    </ThemeContext>
  );
}
