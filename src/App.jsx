import { useEffect, useState } from 'react';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components';
import { RootNavigator } from './navigation/RootNavigator';

/** @param {Promise<object>} props.runtimePromise From `startRuntime`. The splash screen shows until it resolves. */
export function App({ runtimePromise }) {
  const [runtime, setRuntime] = useState(null);

  useEffect(() => {
    runtimePromise.then(setRuntime);
  }, [runtimePromise]);

  useEffect(() => {
    runtime?.services.splashScreen.hide();
  }, [runtime]);

  if (!runtime) {
    return null;
  }
  return (
    <AppProviders runtime={runtime} initialSafeAreaMetrics={initialWindowMetrics}>
      <ErrorBoundary onError={runtime.services.crashReporter.captureError}>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
