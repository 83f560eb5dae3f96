import { useTranslation } from 'react-i18next';
import { AppText, BottomSheet, Button, ErrorText, OnlineButton } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { BlockerList } from './BlockerList';
import { useDeletionRequest } from './useDeletionRequest';

function ConfirmFooter({ label, request, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorText message={request.errorMessage} align="center" />
      <OnlineButton variant="sell" label={label} isBusy={request.isBusy} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={request.isBusy}
        onPress={onCancel}
      />
    </>
  );
}

/** One sheet with three steps, because iOS cannot swap sheets: confirmation, blockers and forfeit. */
export function DeletionSheet({ onClose }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const request = useDeletionRequest();
  const { blockers, dustBlocker, selectDustBlocker } = request;

  function getStep() {
    if (dustBlocker) {
      return {
        title: t('profile.deletion.forfeit.title', {
          amount: formatAmount(dustBlocker.amount, dustBlocker.asset),
        }),
        description: t('profile.deletion.forfeit.description'),
        footer: (
          <ConfirmFooter
            label={t('profile.deletion.forfeit.confirm')}
            request={request}
            onConfirm={request.forfeitDust}
            onCancel={() => selectDustBlocker(null)}
          />
        ),
      };
    }
    if (blockers.length > 0) {
      return {
        title: t('profile.deletion.blockedTitle'),
        description: t('profile.deletion.blockedDescription'),
        body: <BlockerList blockers={blockers} onForfeit={selectDustBlocker} onLeave={onClose} />,
        footer: <Button label={t('common.done')} onPress={onClose} />,
      };
    }
    return {
      title: t('profile.deletion.title'),
      description: t('profile.deletion.description'),
      footer: (
        <ConfirmFooter
          label={t('profile.deletion.confirm')}
          request={request}
          onConfirm={request.requestDeletion}
          onCancel={onClose}
        />
      ),
    };
  }

  const { title, description, body, footer } = getStep();
  return (
    <BottomSheet
      isOpen
      title={title}
      footer={footer}
      isDismissible={!request.isBusy}
      onClose={onClose}
    >
      <AppText color="textMuted">{description}</AppText>
      {body}
    </BottomSheet>
  );
}
