import { useState } from 'react';
import { appBackgrounded, appForegrounded, LOCK_DELAY_MS } from '../../../src/store/sessionSlice';
import { DEVICE_FLAG_LABELS, getDeviceFlag, setDeviceFlag } from '../services/deviceFlags';

export function DeviceSection({ getPhoneWindow }) {
  const [isOffline, setIsOffline] = useState(false);

  function handleOfflineChange({ target }) {
    setIsOffline(target.checked);
    getPhoneWindow().daricRuntime.services.network.setHasNetwork(!target.checked);
  }

  function restartApp() {
    setIsOffline(false);
    getPhoneWindow().location.reload();
  }

  function simulateBackgroundTime() {
    const { store } = getPhoneWindow().daricRuntime;
    store.dispatch(appBackgrounded({ nowMs: Date.now() - LOCK_DELAY_MS }));
    store.dispatch(appForegrounded({ nowMs: Date.now() }));
  }

  function handleFlagChange({ target }) {
    setDeviceFlag(target.name, target.checked);
    restartApp();
  }

  return (
    <section>
      <h2>Device</h2>
      <label>
        <input type="checkbox" checked={isOffline} onChange={handleOfflineChange} /> Go offline
      </label>
      {Object.entries(DEVICE_FLAG_LABELS).map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            name={name}
            defaultChecked={getDeviceFlag(name)}
            onChange={handleFlagChange}
          />{' '}
          {label}
        </label>
      ))}
      <button onClick={simulateBackgroundTime}>Spend 5 minutes in the background</button>
      <button onClick={restartApp}>Restart the app</button>
    </section>
  );
}
