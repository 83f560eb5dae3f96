import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { FormattersProvider } from './i18n/FormattersProvider';
import { ServicesContext } from './services/ServicesContext';
import { ThemeProvider } from './theme';

/** @param {object} props.runtime The result of `startRuntime`. */
export function AppProviders({ runtime, initialSafeAreaMetrics, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialSafeAreaMetrics}>
        <KeyboardProvider>
          <ServicesContext value={runtime.services}>
            <StoreProvider store={runtime.store}>
              <I18nextProvider i18n={runtime.i18n}>
                <FormattersProvider>
                  <ThemeProvider>{children}</ThemeProvider>
                </FormattersProvider>
              </I18nextProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
