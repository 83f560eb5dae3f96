import { networkChanged } from '../../store/connectionSlice';

export function startRealtime({ store, services }) {
  const stop = services.network.subscribe((hasNetwork) =>
    store.dispatch(networkChanged(hasNetwork)),
  );
  return { socketClient: null, stop };
}
