import { startI18n } from './i18n/startI18n';
import { startRealtime } from './services/socket/startRealtime';
import { createStore } from './store/createStore';
import { startFavouritesSync } from './store/startFavouritesSync';
import { startMarketSync } from './store/startMarketSync';
import { startPreferencesSync } from './store/startPreferencesSync';
import { startSessionSync } from './store/startSessionSync';

/** Creates everything that outlives a screen, with stored state restored before the first render. */
export async function startRuntime({ config, services, preloadedState }) {
  const store = createStore({ config, services, preloadedState });
  const dependencies = { config, services, store };

  const stopSyncFunctions = await Promise.all([
    startPreferencesSync(dependencies),
    startSessionSync(dependencies),
    startMarketSync(dependencies),
    startFavouritesSync(dependencies),
  ]);
  const { i18n, stop: stopI18n } = await startI18n(dependencies);
  const { socketClient, stop: stopRealtime } = await startRealtime(dependencies);

  return {
    store,
    i18n,
    services: { ...services, config, socketClient },
    stop: () => [stopRealtime, stopI18n, ...stopSyncFunctions].forEach((stop) => stop()),
  };
}
