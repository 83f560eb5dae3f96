import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api';
import { Button, ErrorText, OnlineButton } from '../../components';
import { MoneyActionButton } from '../../components/MoneyActionButton';

/** Confirm keeps its position, so that a tap meant for the expired quote cannot accept the new one. */
function RequoteActions({ onAccept }) {
  const { t } = useTranslation();
  const [hasPressedConfirm, setHasPressedConfirm] = useState(false);
  return (
    <>
      {hasPressedConfirm && <ErrorText message={t('convert.acceptFirst')} align="center" />}
      <OnlineButton label={t('convert.acceptQuote')} onPress={onAccept} />
      <Button
        label={t('common.confirm')}
        variant="secondary"
        onPress={() => setHasPressedConfirm(true)}
      />
    </>
  );
}

/** @param {object} props.flow The result of `useQuoteFlow`. */
export function ConvertActions({ flow, isFormValid, onGetQuote, onConfirm }) {
  const { t } = useTranslation();
  const { status, executionError } = flow;
  if (status === 'requoted') {
    return <RequoteActions onAccept={flow.acceptQuote} />;
  }
  if (status === 'idle' || status === 'expired') {
    return (
      <MoneyActionButton
        label={t('convert.getQuote')}
        isDisabled={!isFormValid}
        isBusy={flow.isQuoting}
        onPress={onGetQuote}
      />
    );
  }
  return (
    <>
      {executionError && <ErrorText message={getErrorMessage(t, executionError)} align="center" />}
      <MoneyActionButton
        label={executionError ? t('common.retry') : t('common.confirm')}
        isBusy={flow.isExecuting || flow.isQuoteNew}
        onPress={onConfirm}
      />
    </>
  );
}
