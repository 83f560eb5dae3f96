import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPreference } from '../store/preferencesSlice';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME = { isDark: true, colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const appearance = useSelector((state) => selectPreference(state, 'appearance'));
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook that gives the style sheet of `getStyles(colors)` for the current theme. */
export function createStylesHook(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
