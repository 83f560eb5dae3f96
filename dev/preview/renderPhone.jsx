import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import { startRuntime } from '../../src/startRuntime';
import { signedIn } from '../../src/store/sessionSlice';
import { createBrowserServices } from './services/createBrowserServices';

async function startPreviewRuntime() {
  const runtime = await startRuntime({
    config: { apiUrl: `${location.origin}/api` },
    services: createBrowserServices(),
  });

  // `#token=…` signs in as a user from POST /dev/users.
  const token = new URLSearchParams(location.hash.slice(1)).get('token');
  if (token) {
    history.replaceState(null, '', location.pathname + location.search);
    runtime.store.dispatch(signedIn({ token }));
  }

  // The dev panel controls the phone through this global.
  window.daricRuntime = runtime;
  return runtime;
}

export function renderPhone(container) {
  // Detaches inactive screens, which is the default only on a phone.
  enableScreens();
  createRoot(container).render(<App runtimePromise={startPreviewRuntime()} />);
}
