import { useTranslation } from 'react-i18next';
import { useMoneyActionGate } from '../hooks/useMoneyActionGate';
import { OnlineButton } from './OnlineButton';

/**
 * The button that starts an order, conversion or withdrawal. For a visitor, or an unverified or frozen
 * account, it stays enabled and leads to the next step instead.
 */
export function MoneyActionButton({ visitorLabel, isDisabled, onPress, ...buttonProps }) {
  const { t } = useTranslation();
  const { restriction, guardAction } = useMoneyActionGate();
  const propsByRestriction = {
    visitor: { label: visitorLabel ?? t('common.signIn'), variant: 'primary' },
    frozen: { label: t('auth.restriction.frozenButton'), variant: 'secondary' },
  };
  return (
    <OnlineButton
      {...buttonProps}
      {...propsByRestriction[restriction]}
      isDisabled={!restriction && isDisabled}
      onPress={guardAction(onPress)}
    />
  );
}
