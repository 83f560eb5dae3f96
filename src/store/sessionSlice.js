import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { token: null, isLocked: false },
  reducers: {
    signedIn: (state, { payload }) => ({ token: payload.token, isLocked: false }),
    signedOut: () => ({ token: null, isLocked: false }),
  },
  selectors: {
    selectToken: (session) => session.token,
    selectIsSignedIn: (session) => session.token !== null,
    selectIsLocked: (session) => session.isLocked,
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
export const { selectToken, selectIsSignedIn, selectIsLocked } = sessionSlice.selectors;
