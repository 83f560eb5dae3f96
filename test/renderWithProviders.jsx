import {
  createNavigationContainerRef,
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import { Fragment } from 'react';
import { createFakeApi } from '../dev/fakes/createFakeApi';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createScriptedSocket } from '../dev/fakes/createScriptedSocket';
import { api } from '../src/api';
import { AppProviders } from '../src/AppProviders';
import { ROUTES } from '../src/navigation/routeNames';
import { startRuntime } from '../src/startRuntime';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** A stack without transitions, which would update state outside `act`. */
function StaticStackNavigator(navigatorProps) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(
    StackRouter,
    navigatorProps,
  );
  return (
    <NavigationContent>
      {state.routes.map(({ key }) => (
        <Fragment key={key}>{descriptors[key].render()}</Fragment>
      ))}
    </NavigationContent>
  );
}

const Stack = createNavigatorFactory(StaticStackNavigator)();
const EmptyScreen = () => null;
const activeRuntimes = [];

afterEach(() => {
  for (const runtime of activeRuntimes.splice(0)) {
    runtime.stop();
    runtime.store.dispatch(api.util.resetApiState());
  }
});

function TestNavigator({ navigationRef, params, children }) {
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="ScreenUnderTest" initialParams={params}>
          {() => children}
        </Stack.Screen>
        {Object.values(ROUTES).map((name) => (
          <Stack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/**
 * Renders `element` as the focused screen, with the real store and fake services.
 * @param {object} [options.routes] The routes of `createFakeApi`.
 * @param {object} [options.params] What `useRoute().params` returns.
 * @param {boolean} [options.hasOwnNavigator] `element` brings its own NavigationContainer.
 */
export async function renderWithProviders(
  element,
  {
    routes,
    params,
    services: serviceOverrides,
    preloadedState,
    isSignedIn = true,
    hasOwnNavigator = false,
  } = {},
) {
  const fakeApi = createFakeApi(routes);
  const socket = createScriptedSocket();
  const services = createFakeServices({
    transport: {
      fetch: fakeApi.fetch,
      openWebSocket: socket.openWebSocket,
      getImageSource: (uri) => ({ uri }),
    },
    ...serviceOverrides,
  });
  const runtime = await startRuntime({
    config: { apiUrl: 'https://api.daric.test' },
    services,
    preloadedState: {
      session: { token: isSignedIn ? 'test-token' : null, isLocked: false },
      ...preloadedState,
    },
  });
  activeRuntimes.push(runtime);

  const navigationRef = createNavigationContainerRef();
  await renderAsync(
    <AppProviders runtime={runtime} initialSafeAreaMetrics={SAFE_AREA_METRICS}>
      {hasOwnNavigator ? (
        element
      ) : (
        <TestNavigator navigationRef={navigationRef} params={params}>
          {element}
        </TestNavigator>
      )}
    </AppProviders>,
  );
  return { store: runtime.store, services, fakeApi, socket, navigationRef };
}
