import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns the translated message of a Violation, or undefined without one. */
export function useViolationMessage(violation) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return violation
    ? t(`trade.violation.${violation.code}`, {
        amount: formatNumber(violation.amount),
        asset: violation.asset,
      })
    : undefined;
}
