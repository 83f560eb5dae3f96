import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen closes while `hasChanges` is true. The other props are ConfirmSheet's texts. */
export function DiscardGuard({ hasChanges, ...sheetProps }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
      {...sheetProps}
    />
  );
}
