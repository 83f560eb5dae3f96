import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getErrorMessage } from '../../api';
import { Button, ErrorText, OnlineButton } from '../../components';
import { MoneyActionButton } from '../../components/MoneyActionButton';
import { selectIsOffline } from '../../store/connectionSlice';

/** Confirm keeps its position, so that a tap meant for the expired quote cannot accept the new one. */
function ExpiredQuoteActions({ flow }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const [hasPressedConfirm, setHasPressedConfirm] = useState(false);
  return (
    <>
      {hasPressedConfirm && <ErrorText message={t('convert.acceptFirst')} align="center" />}
      {flow.status === 'requoted' ? (
        <OnlineButton label={t('convert.acceptQuote')} onPress={flow.acceptQuote} />
      ) : (
        <OnlineButton label={t('convert.getQuote')} isBusy={!isOffline} />
      )}
      <Button
        label={t('common.confirm')}
        variant="secondary"
        isDisabled={isOffline}
        onPress={() => setHasPressedConfirm(true)}
      />
    </>
  );
}

/** @param {object} props.flow The result of `useQuoteFlow`. */
export function ConvertActions({ flow, isFormValid, onGetQuote, onConfirm }) {
  const { t } = useTranslation();
  const { status, quoteError, executionError } = flow;
  if (status === 'idle' || quoteError) {
    return (
      <MoneyActionButton
        label={t('convert.getQuote')}
        isDisabled={!isFormValid}
        isBusy={flow.isQuoting}
        onPress={onGetQuote}
      />
    );
  }
  if (status === 'expired' || status === 'requoted') {
    return <ExpiredQuoteActions flow={flow} />;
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
