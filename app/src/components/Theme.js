import { vars } from 'nativewind';
import { createContext, use } from 'react';
import { useColorScheme, View } from 'react-native';
import { DefaultTheme, ThemeProvider } from 'react-native-paper';
import { PALETTES } from '../constants/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';

const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

function buildTheme(scheme, isStill) {
  const colors = PALETTES[scheme];
  return {
    colors,
    isDark: scheme === 'dark',
    isStill,
    variables: vars(Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--${name}`, channelsOf(hex)]))),
    paper: {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, primary: colors.brand, outlineVariant: colors.rule },
    },
  };
}

const themes = {};
const themeFor = (scheme, isStill) => (themes[`${scheme} ${isStill}`] ??= buildTheme(scheme, isStill));

const ThemeContext = createContext(null);

/** { colors, isDark, isStill }. `isStill` is true when the system asks for reduced motion. */
export const useTheme = () => use(ThemeContext);

/** Gives class names their colors. An overlay needs its own, since a browser puts it outside the app's root. */
export function ThemeScope({ children }) {
  return (
    <View className="flex-1" style={useTheme().variables}>
      {children}
    </View>
  );
}

export default function Theme({ appearance = 'system', children }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;
  const theme = themeFor(scheme, useReducedMotion());
  return (
    <ThemeContext value={theme}>
      <ThemeProvider theme={theme.paper}>
        <ThemeScope>{children}</ThemeScope>
      </ThemeProvider>
    </ThemeContext>
  );
}
