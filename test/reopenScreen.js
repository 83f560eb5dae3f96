import { act } from '@testing-library/react-native';

/** Unmounts the screen of `renderWithProviders` and mounts it again. */
export const reopenScreen = (navigationRef) =>
  act(async () => navigationRef.reset({ routes: [{ name: 'ScreenUnderTest' }] }));
