import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorText } from './ErrorText';

/** Asks for confirmation of one action. `error` is translated text. */
export function ConfirmSheet({
  description,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  error,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      onClose={onClose}
      isDismissible={!isBusy}
      footer={
        <>
          <ErrorText message={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'sell' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            isDisabled={isBusy}
            onPress={onClose}
          />
        </>
      }
      {...sheetProps}
    >
      <AppText color="textMuted">{description}</AppText>
      {children}
    </BottomSheet>
  );
}
