import { createSlice } from '@reduxjs/toolkit';
import partition from 'lodash/partition';
import { signedOut } from './sessionSlice';

// Bounds how long a burst of fills keeps the banner on screen.
const MAX_ROUTINE_COUNT = 5;

const initialState = { queue: [], openSheetCount: 0 };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    /** Replaces a notification of the same `key`. Urgent ones come first and are never dropped. */
    notificationAdded(state, { payload: notification }) {
      const index = state.queue.findIndex(({ key }) => key === notification.key);
      if (index === -1) {
        state.queue.push(notification);
      } else {
        state.queue[index] = notification;
      }
      const [urgent, routine] = partition(state.queue, 'isUrgent');
      state.queue = [...urgent, ...routine.slice(-MAX_ROUTINE_COUNT)];
    },
    notificationDismissed(state, { payload: dismissedKey }) {
      state.queue = state.queue.filter(({ key }) => key !== dismissedKey);
    },
    sheetOpened(state) {
      state.openSheetCount += 1;
    },
    sheetClosed(state) {
      state.openSheetCount -= 1;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => {
      state.queue = [];
    }),
  selectors: {
    selectCurrentNotification: ({ queue }) => queue[0],
    selectIsSheetOpen: ({ openSheetCount }) => openSheetCount > 0,
  },
});

export const { notificationAdded, notificationDismissed, sheetOpened, sheetClosed } =
  notificationsSlice.actions;
export const { selectCurrentNotification, selectIsSheetOpen } = notificationsSlice.selectors;
