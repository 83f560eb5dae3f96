import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { MoneyActionButton } from '../MoneyActionButton';

export function SubmitOrderButton({ market, side, ...buttonProps }) {
  const { t } = useTranslation();
  return market.status === 'halted' ? (
    <Button size="medium" label={t('trade.halted.button')} isDisabled />
  ) : (
    <MoneyActionButton
      size="medium"
      variant={side}
      visitorLabel={t('trade.form.signIn')}
      {...buttonProps}
    />
  );
}
