import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

const EMPTY_REQUEST_DRAFT = { category: null, reference: null, subject: '', description: '' };

const initialState = {
  requestDraft: EMPTY_REQUEST_DRAFT,
  /** `{ fields, clientRequestId }` of the draft's latest submission. */
  lastSubmission: null,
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
    /** `params` are the route's. Those of an earlier visit remain only with text that the trader typed. */
    requestFormOpened(state, { payload: params }) {
      const hasText = state.requestDraft.subject !== '' || state.requestDraft.description !== '';
      const draft = hasText ? state.requestDraft : EMPTY_REQUEST_DRAFT;
      state.requestDraft = params ? { ...draft, reference: null, ...params } : draft;
    },
    requestDraftChanged(state, { payload: changes }) {
      Object.assign(state.requestDraft, changes);
    },
    requestSubmitted(state, { payload: submission }) {
      state.lastSubmission = submission;
    },
    requestDraftCleared(state) {
      state.requestDraft = EMPTY_REQUEST_DRAFT;
      state.lastSubmission = null;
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
    selectLastSubmission: (support) => support.lastSubmission,
    selectMessageDraft: (support, requestId) => support.messageDrafts[requestId] ?? '',
    selectLocalMessages: (support) => support.localMessages,
  },
});

export const {
  requestFormOpened,
  requestDraftChanged,
  requestSubmitted,
  requestDraftCleared,
  messageDraftChanged,
  localMessageChanged,
  localMessageDiscarded,
} = supportSlice.actions;
export const { selectRequestDraft, selectLastSubmission, selectMessageDraft, selectLocalMessages } =
  supportSlice.selectors;
