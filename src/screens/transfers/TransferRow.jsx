import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconCircle, Touchable } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { ROUTES } from '../../navigation/routeNames';
import { GUTTER, HEIGHTS, TONES } from '../../theme';
import { describeProgress, getSignedAmount, getStatusBadge } from './transferStatus';
import { TRANSFER_TYPES } from './transferTypes';

export const TransferRow = memo(function TransferRow({ transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDateTime } = useFormatters();
  const { id, type, asset, status, createdAt } = transfer;
  const { tone } = getStatusBadge(t, transfer);
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate(ROUTES.transferDetail, { transferId: id })}
    >
      <IconCircle
        icon={TRANSFER_TYPES[type].icon}
        tone={tone === 'accent' ? 'accent' : 'neutral'}
      />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="label">{t(`transfers.type.${type}`)}</AppText>
          <AppText variant="label" color={status === 'failed' ? 'textMuted' : 'text'} isNumeric>
            {formatAmount(getSignedAmount(transfer), asset, { isSigned: true })}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textMuted">
            {formatDateTime(createdAt)}
          </AppText>
          <AppText variant="caption" weight="medium" color={TONES[tone].foreground}>
            {describeProgress(t, transfer)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: HEIGHTS.listRow,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  lines: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
