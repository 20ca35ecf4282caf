import {vars} from 'nativewind';
import {createContext, useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import palettes from './colors.json';

type ColorScheme = keyof typeof palettes;
export type ColorToken = keyof typeof palettes.light;

function createTheme(scheme: ColorScheme) {
  const colors = palettes[scheme];
  const variables = vars(
    Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--color-${token}`, color])),
  );
  return {scheme, colors, variables};
}

const THEMES = {light: createTheme('light'), dark: createTheme('dark')};
const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** A View whose subtree uses `scheme`, both in colour classes and in `useTheme`. */
export function ThemeScope({scheme, className, children}: ThemeScopeProps) {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View style={THEMES[scheme].variables} className={className}>
        {children}
      </View>
    </ThemeContext>
  );
}
