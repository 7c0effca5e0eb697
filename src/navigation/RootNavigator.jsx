import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PALETTES } from '../constants/theme';
import { useApp } from '../context/AppContext';
import { useTheme } from '../context/ThemeContext';
import { navigationRef } from './navigationRef';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();

function createNavigationTheme(baseTheme, palette) {
  return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, PALETTES.light),
  dark: createNavigationTheme(DarkTheme, PALETTES.dark),
};

export function RootNavigator() {
  const { services, settings } = useApp();
  const { colorScheme } = useTheme();
  const initialRouteName = settings.get('hasSeenOnboarding') ? 'Home' : 'Onboarding';
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEMES[colorScheme]}
      documentTitle={{ enabled: false }}
      onReady={() => services.splash.hide()}
    >
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        {ROUTES.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
