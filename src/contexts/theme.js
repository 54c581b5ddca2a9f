import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';

import {DARK_COLORS, LIGHT_COLORS} from '~theme/colors';

const THEMES = {
  light: {scheme: 'light', colors: LIGHT_COLORS},
  dark: {scheme: 'dark', colors: DARK_COLORS},
};

const ThemeContext = createContext(THEMES.light);

/** Follows the phone's setting. */
export const ThemeProvider = ({children}) => {
  const colorScheme = useColorScheme();
  const theme = colorScheme === 'dark' ? THEMES.dark : THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for the style sheet that `getStyles(colors)` describes in the current scheme. */
export const createThemedStyles = getStyles => {
  const styleSheets = {
    light: StyleSheet.create(getStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(getStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
};
