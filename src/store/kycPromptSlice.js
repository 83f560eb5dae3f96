import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

const closePrompt = () => ({ isOpen: false });

export const kycPromptSlice = createSlice({
  name: 'kycPrompt',
  initialState: { isOpen: false },
  reducers: {
    kycPromptOpened: () => ({ isOpen: true }),
    kycPromptClosed: closePrompt,
  },
  extraReducers: (builder) => builder.addCase(signedOut, closePrompt),
  selectors: { selectIsKycPromptOpen: (kycPrompt) => kycPrompt.isOpen },
});

export const { kycPromptOpened, kycPromptClosed } = kycPromptSlice.actions;
export const { selectIsKycPromptOpen } = kycPromptSlice.selectors;
