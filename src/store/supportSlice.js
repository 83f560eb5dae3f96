import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

const EMPTY_REQUEST_DRAFT = { category: null, reference: null, subject: '', description: '' };

const initialState = {
  requestDraft: EMPTY_REQUEST_DRAFT,
  /** Composer texts by request id. */
  messageDrafts: {},
  /** Messages by `clientMessageId`: unsent ones, which have no `id`, and those that arrived live. */
  localMessages: {},
};

/** Holds what the trader has typed, so that it survives leaving a support screen. */
export const supportSlice = createSlice({
  name: 'support',
  initialState,
  reducers: {
    requestDraftChanged(state, { payload: changes }) {
      Object.assign(state.requestDraft, changes);
    },
    requestDraftCleared(state) {
      state.requestDraft = EMPTY_REQUEST_DRAFT;
    },
    messageDraftChanged(state, { payload: { requestId, text } }) {
      state.messageDrafts[requestId] = text;
    },
    localMessageChanged({ localMessages }, { payload: message }) {
      // The socket can confirm a message before its POST times out.
      if (localMessages[message.clientMessageId]?.id === undefined) {
        localMessages[message.clientMessageId] = message;
      }
    },
    localMessageDiscarded({ localMessages }, { payload: clientMessageId }) {
      delete localMessages[clientMessageId];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectRequestDraft: (support) => support.requestDraft,
    selectMessageDraft: (support, requestId) => support.messageDrafts[requestId] ?? '',
    selectLocalMessages: (support) => support.localMessages,
  },
});

export const {
  requestDraftChanged,
  requestDraftCleared,
  messageDraftChanged,
  localMessageChanged,
  localMessageDiscarded,
} = supportSlice.actions;
export const { selectRequestDraft, selectMessageDraft, selectLocalMessages } =
  supportSlice.selectors;
