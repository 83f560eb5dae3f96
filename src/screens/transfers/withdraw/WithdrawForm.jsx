import { CommonActions, useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Callout, ScrollBody, TextField } from '../../../components';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { MoneyActionButton } from '../../../components/MoneyActionButton';
import { useBiometricSigner } from '../../../hooks/useBiometricSigner';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { ROUTES } from '../../../navigation/routeNames';
import { NetworkField } from '../NetworkField';
import { PendingTransferCards } from '../PendingTransferCards';
import { AddressField } from './AddressField';
import { AmountField } from './AmountField';
import { ConfirmationSheet } from './ConfirmationSheet';
import { useWithdrawForm } from './useWithdrawForm';
import { WithdrawalSummary } from './WithdrawalSummary';

/** Replaces the asset list and the form with the transfer, so that Back leaves the finished flow. */
function showTransfer(navigation, transferId) {
  navigation.dispatch((state) => {
    const routes = [
      ...state.routes.filter(({ name }) => name !== ROUTES.withdraw),
      { name: ROUTES.transferDetail, params: { transferId } },
    ];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

function NextStepsCallout() {
  const { t } = useTranslation();
  const { isEnabled, sensorName } = useBiometricSigner();
  return (
    <Callout
      icon={ShieldCheck}
      message={
        isEnabled
          ? t('transfers.withdraw.nextStepsWithBiometrics', { sensorName })
          : t('transfers.withdraw.nextSteps')
      }
    />
  );
}

export function WithdrawForm({ asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isShortWindow = useIsShortWindow();
  const form = useWithdrawForm(asset);
  // A snapshot: the form turns invalid as soon as the withdrawal locks its funds.
  const [review, setReview] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [transferId, setTransferId] = useState(null);

  useEffect(() => {
    if (transferId) {
      showTransfer(navigation, transferId);
    }
  }, [navigation, transferId]);

  function openReview() {
    setReview({ withdrawal: form.withdrawal, network: form.network });
    setIsSheetOpen(true);
  }

  return (
    <ScrollBody
      footer={
        <>
          <WithdrawalSummary
            symbol={asset.symbol}
            amount={form.amount}
            fee={form.network?.withdrawFee}
            isCompact={isKeyboardVisible || isShortWindow}
          />
          <MoneyActionButton
            label={t('transfers.action.withdrawal')}
            isDisabled={!form.withdrawal}
            onPress={openReview}
          />
        </>
      }
    >
      <PendingTransferCards type="withdrawal" asset={asset.symbol} />
      <AddressField asset={asset} form={form} />
      <NetworkField
        type="withdrawal"
        asset={asset}
        network={form.network}
        onChange={form.setNetworkCode}
      />
      {form.network?.usesMemo && (
        <TextField
          label={t('transfers.tag')}
          hint={t('transfers.withdraw.tagHint')}
          error={form.isTagInvalid && t('apiErrors.invalid_memo')}
          weight="semibold"
          inputMode="numeric"
          value={form.tagText}
          onChangeText={form.setTagText}
        />
      )}
      <AmountField asset={asset} form={form} />
      <NextStepsCallout />
      {review && (
        <ConfirmationSheet
          key={JSON.stringify(review.withdrawal)}
          isOpen={isSheetOpen && !transferId}
          onConfirmed={({ id }) => setTransferId(id)}
          onClose={() => setIsSheetOpen(false)}
          {...review}
        />
      )}
      <DiscardGuard
        hasChanges={form.isEdited && !transferId}
        title={t('transfers.discard.title')}
        description={t('transfers.discard.description')}
        confirmLabel={t('transfers.discard.confirm')}
        cancelLabel={t('transfers.discard.keep')}
      />
    </ScrollBody>
  );
}
