import { createSlice, isRejectedWithValue } from '@reduxjs/toolkit';

export const LOCK_DELAY_MS = 5 * 60 * 1000;

const initialState = {
  token: null,
  isLocked: false,
  backgroundedAtMs: null,
  /** The device is about to be signed out for too many wrong PINs. */
  arePinAttemptsExhausted: false,
};

function isFinalPinRefusal(action) {
  const problem = isRejectedWithValue(action) ? action.payload?.data : undefined;
  return (
    problem?.code === 'pin_locked' ||
    (problem?.code === 'invalid_pin' && problem.remainingAttempts === 0)
  );
}

function markPinAttemptsExhausted(state) {
  if (state.token !== null) {
    state.isLocked = true;
    state.arePinAttemptsExhausted = true;
  }
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload }) => ({ ...initialState, token: payload.token }),
    sessionRestored: (state, { payload }) => ({
      ...initialState,
      token: payload.token,
      isLocked: true,
    }),
    signedOut: () => initialState,
    unlocked(state) {
      state.isLocked = Boolean(state.arePinAttemptsExhausted);
    },
    pinAttemptsExhausted: markPinAttemptsExhausted,
    appBackgrounded(state, { payload: { nowMs } }) {
      state.backgroundedAtMs ??= nowMs;
    },
    appForegrounded(state, { payload: { nowMs } }) {
      const elapsedMs = nowMs - (state.backgroundedAtMs ?? nowMs);
      // A negative duration means that the phone's clock was set back.
      if (state.token !== null && (elapsedMs >= LOCK_DELAY_MS || elapsedMs < 0)) {
        state.isLocked = true;
      }
      state.backgroundedAtMs = null;
    },
  },
  extraReducers: (builder) => builder.addMatcher(isFinalPinRefusal, markPinAttemptsExhausted),
  selectors: {
    selectToken: (session) => session.token,
    selectIsSignedIn: (session) => session.token !== null,
    selectIsLocked: (session) => session.isLocked,
    selectArePinAttemptsExhausted: (session) => session.arePinAttemptsExhausted,
  },
});

export const {
  signedIn,
  sessionRestored,
  signedOut,
  unlocked,
  pinAttemptsExhausted,
  appBackgrounded,
  appForegrounded,
} = sessionSlice.actions;
export const { selectToken, selectIsSignedIn, selectIsLocked, selectArePinAttemptsExhausted } =
  sessionSlice.selectors;
