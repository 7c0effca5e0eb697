import './localization/i18n';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { NativeAppearance } from './components/NativeAppearance';
import { OverlayOutlet } from './components/OverlayOutlet';
import { AppProvider } from './context/AppProvider';
import { OverlayProvider } from './context/OverlayContext';
import { RootNavigator } from './navigation/RootNavigator';
import { ReminderPressHandler } from './reminders/ReminderPressHandler';
import { ReminderScheduler } from './reminders/ReminderScheduler';
import { useNotificationEvents } from './reminders/useNotificationEvents';

export function App({ services }) {
  useNotificationEvents(services);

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
                <NativeAppearance />
                <ReminderScheduler />
                <ReminderPressHandler />
              </OverlayProvider>
            </ErrorBoundary>
          </AppProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
