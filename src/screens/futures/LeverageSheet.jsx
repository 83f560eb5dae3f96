import { calculateLiquidationMove } from '@daric/trading-rules/liquidation';
import { HIGH_LEVERAGE_THRESHOLD } from '@daric/trading-rules/margin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage, useUpdateAccountMutation } from '../../api';
import {
  AppText,
  BottomSheet,
  Button,
  Callout,
  Checkbox,
  DetailRow,
  ErrorText,
} from '../../components';
import { FieldGroup } from '../../components/order-form/FieldGroup';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { LeverageField } from './LeverageField';
import { LiquidationHistory } from './LiquidationHistory';
import { useNeedsRiskAcknowledgement } from './useNeedsRiskAcknowledgement';

function RiskCallout({ leverage }) {
  const { t } = useTranslation();
  return leverage > HIGH_LEVERAGE_THRESHOLD ? (
    <Callout
      tone="sell"
      icon={TriangleAlert}
      message={t('futures.leverage.riskWarning', { leverage: HIGH_LEVERAGE_THRESHOLD })}
    />
  ) : (
    <Callout message={t('futures.leverage.explanation')} />
  );
}

/** @param {boolean} props.isFixed A position or open order on `side` prevents a change. */
export function LeverageSheet({
  market,
  side,
  initialLeverage,
  isFixed,
  maxPositionNotional,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatQuoteAmount, formatRate } = useMarketFormatters(market.symbol);
  const [enteredLeverage, setEnteredLeverage] = useState(initialLeverage);
  const [isRiskChecked, setIsRiskChecked] = useState(false);
  const [updateAccount, { error, isLoading }] = useUpdateAccountMutation();
  const leverage = enteredLeverage ?? initialLeverage;
  const needsAcknowledgement = useNeedsRiskAcknowledgement(leverage);
  const liquidationMove = calculateLiquidationMove({
    leverage,
    maintMarginRate: market.maintMarginRate,
  });
  const isChangeRefused = isFixed && leverage !== initialLeverage;

  async function handleConfirm() {
    if (needsAcknowledgement) {
      const result = await updateAccount({ body: { hasAcceptedLeverageRisk: true } });
      if (result.error) {
        return;
      }
    }
    onChange(leverage);
    onClose();
  }

  return (
    <BottomSheet
      isOpen
      title={t('futures.leverage.title')}
      titleAccessory={
        <AppText variant="footnote" color="textMuted">
          {t('futures.leverage.range', { symbol: market.symbol, leverage: market.maxLeverage })}
        </AppText>
      }
      isDismissible={!isLoading}
      onClose={onClose}
      footer={
        <>
          <View style={styles.risk}>
            {isFixed ? (
              <Callout
                message={t(`futures.leverage.fixed.${side}`, { leverage: initialLeverage })}
              />
            ) : (
              <RiskCallout leverage={leverage} />
            )}
            {needsAcknowledgement && (
              <Checkbox
                label={t('futures.leverage.acknowledge')}
                isChecked={isRiskChecked}
                onChange={setIsRiskChecked}
              />
            )}
          </View>
          <ErrorText message={error && getErrorMessage(t, error)} />
          <Button
            label={t('futures.leverage.use', { leverage })}
            isDisabled={
              enteredLeverage === null ||
              isChangeRefused ||
              (needsAcknowledgement && !isRiskChecked)
            }
            isBusy={isLoading}
            onPress={handleConfirm}
          />
        </>
      }
    >
      <LeverageField market={market} leverage={enteredLeverage} onChange={setEnteredLeverage} />
      <FieldGroup>
        <DetailRow
          label={t('futures.leverage.liquidationMove')}
          value={formatRate(liquidationMove)}
        />
        <DetailRow
          label={t('futures.leverage.largestPosition')}
          value={formatQuoteAmount(maxPositionNotional, { decimals: 0 })}
        />
      </FieldGroup>
      <LiquidationHistory
        symbol={market.symbol}
        side={side}
        leverage={leverage}
        liquidationMove={liquidationMove}
      />
    </BottomSheet>
  );
}

// The height includes the checkbox, so that the slider does not move during a drag past the threshold.
const styles = StyleSheet.create({ risk: { justifyContent: 'center', minHeight: 100, gap: 14 } });
