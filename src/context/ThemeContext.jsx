import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { PALETTES } from '../constants/theme';

function convertHexToChannels(hexColor) {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createTheme(colorScheme) {
  const colors = PALETTES[colorScheme];
  const variableEntries = Object.entries(colors).map(([name, hexColor]) => [
    `--color-${name}`,
    convertHexToChannels(hexColor),
  ]);
  return {
    colorScheme,
    colors,
    variables: vars(Object.fromEntries(variableEntries)),
    // Habit colours lack contrast against dark surfaces.
    getHabitAccent: habit => (colorScheme === 'light' ? habit.color : colors.primary),
  };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(THEMES.light);

/** Returns `{ colorScheme, colors, getHabitAccent }`, for props that cannot take a class. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** A view whose descendants use the palette of `colorScheme`. */
export function ThemeScope({ colorScheme, className, children }) {
  const theme = THEMES[colorScheme];
  return (
    <ThemeContext value={theme}>
      <View className={className} style={theme.variables}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeScope colorScheme={colorScheme} className="flex-1">
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeScope>
  );
}
