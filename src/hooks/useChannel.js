import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useServices } from '../services/ServicesContext';

/**
 * Subscribes to a socket channel while the screen is focused, and passes each frame to `onFrame`.
 * @param {string | null} channel Null subscribes to nothing.
 * @param {boolean} [options.isAlwaysOn] Subscribes while mounted, also outside a screen.
 */
export function useChannel(channel, onFrame, { isAlwaysOn = false } = {}) {
  const { socketClient } = useServices();
  const navigation = useContext(NavigationContext);
  const onFrameRef = useRef(onFrame);
  useEffect(() => {
    onFrameRef.current = onFrame;
  });

  useEffect(() => {
    if (!channel) {
      return undefined;
    }
    const subscribe = () => socketClient.subscribe(channel, (frame) => onFrameRef.current?.(frame));
    return isAlwaysOn ? subscribe() : subscribeWhileFocused(navigation, subscribe);
  }, [channel, isAlwaysOn, navigation, socketClient]);
}

// `useFocusEffect` does the same, but throws outside a navigator.
function subscribeWhileFocused(navigation, subscribe) {
  let unsubscribe = null;

  function handleFocus() {
    unsubscribe ??= subscribe();
  }

  function handleBlur() {
    unsubscribe?.();
    unsubscribe = null;
  }

  if (navigation.isFocused()) {
    handleFocus();
  }
  const removeFocusListener = navigation.addListener('focus', handleFocus);
  const removeBlurListener = navigation.addListener('blur', handleBlur);
  return () => {
    removeFocusListener();
    removeBlurListener();
    handleBlur();
  };
}
