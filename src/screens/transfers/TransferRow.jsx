import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, IconCircle } from '../../components';
import { AmountRow } from '../../components/AmountRow';
import { useFormatters } from '../../hooks/useFormatters';
import { ROUTES } from '../../navigation/routeNames';
import { TONES } from '../../theme';
import { describeProgress, getSignedAmount, getStatusBadge } from './transferStatus';
import { TRANSFER_TYPES } from './transferTypes';

export const TransferRow = memo(function TransferRow({ transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDateTime } = useFormatters();
  const { id, type, asset, status, createdAt } = transfer;
  const { tone } = getStatusBadge(t, transfer);
  return (
    <AmountRow
      leading={
        <IconCircle
          icon={TRANSFER_TYPES[type].icon}
          tone={tone === 'accent' ? 'accent' : 'neutral'}
        />
      }
      title={t(`transfers.type.${type}`)}
      subtitle={formatDateTime(createdAt)}
      amount={formatAmount(getSignedAmount(transfer), asset, { isSigned: true })}
      amountColor={status === 'failed' ? 'textMuted' : 'text'}
      amountDetail={
        <AppText variant="caption" weight="medium" color={TONES[tone].foreground}>
          {describeProgress(t, transfer)}
        </AppText>
      }
      onPress={() => navigation.navigate(ROUTES.transferDetail, { transferId: id })}
    />
  );
});
