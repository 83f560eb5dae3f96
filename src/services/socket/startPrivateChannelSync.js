import throttle from 'lodash/throttle';
import { api } from '../../api';
import { observeStore } from '../../store/observeStore';
import { selectIsSignedIn } from '../../store/sessionSlice';

const INVALIDATION_INTERVAL_MS = 300;
const PRIVATE_CHANNELS = ['orders', 'positions', 'balances', 'transfers', 'account'];
const TAGS_BY_FRAME_TYPE = {
  order: ['Orders', 'Fills'],
  position: ['Positions'],
  balance: ['Balances', 'Ledger', 'Portfolio'],
  transfer: ['Transfers'],
  account: ['Account'],
  support_request: ['Support'],
};

export const PRIVATE_TAGS = Object.values(TAGS_BY_FRAME_TYPE).flat();

/** While signed in, holds the private channels and invalidates the queries that their frames outdate. */
export function startPrivateChannelSync({ store, socketClient }) {
  const outdatedTags = new Set();
  let unsubscribeFunctions = [];

  const invalidateOutdatedTags = throttle(
    () => {
      store.dispatch(api.util.invalidateTags([...outdatedTags]));
      outdatedTags.clear();
    },
    INVALIDATION_INTERVAL_MS,
    { leading: false },
  );

  function handleFrame(frame) {
    TAGS_BY_FRAME_TYPE[frame.t].forEach((tag) => outdatedTags.add(tag));
    invalidateOutdatedTags();
  }

  function setSubscribed(isSubscribed) {
    invalidateOutdatedTags.cancel();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    unsubscribeFunctions = isSubscribed
      ? PRIVATE_CHANNELS.map((channel) => socketClient.subscribe(channel, handleFrame))
      : [];
  }

  setSubscribed(selectIsSignedIn(store.getState()));
  const stopObserving = observeStore(store, selectIsSignedIn, setSubscribed);
  return function stop() {
    stopObserving();
    setSubscribed(false);
  };
}
