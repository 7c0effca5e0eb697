import './localization/i18n';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OverlayOutlet } from './components/OverlayOutlet';
import { AppProvider } from './context/AppProvider';
import { OverlayProvider } from './context/OverlayContext';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppProvider services={services}>
            <ErrorBoundary splash={services.splash}>
              <OverlayProvider>
                <OverlayOutlet>
                  <RootNavigator />
                </OverlayOutlet>
              </OverlayProvider>
            </ErrorBoundary>
          </AppProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
