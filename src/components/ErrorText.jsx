import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

/** Shows and announces `message`; renders nothing without one. `children` follow it inline. */
export function ErrorText({ message, children, ...textProps }) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <AppText role="alert" variant="caption" color="sell" {...textProps}>
      {message}
      {children}
    </AppText>
  ) : null;
}
