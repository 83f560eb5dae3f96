import { createSlice } from '@reduxjs/toolkit';

export const kycPromptSlice = createSlice({
  name: 'kycPrompt',
  initialState: { isOpen: false },
  reducers: {
    kycPromptOpened: () => ({ isOpen: true }),
    kycPromptClosed: () => ({ isOpen: false }),
  },
  selectors: { selectIsKycPromptOpen: (kycPrompt) => kycPrompt.isOpen },
});

export const { kycPromptOpened, kycPromptClosed } = kycPromptSlice.actions;
export const { selectIsKycPromptOpen } = kycPromptSlice.selectors;
