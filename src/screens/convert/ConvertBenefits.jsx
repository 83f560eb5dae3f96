import { QUOTE_TTL_MS } from '@daric/trading-rules/convert';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconCircle, ListRow } from '../../components';

/** States the terms of Convert until there is a quote to show. */
export function ConvertBenefits() {
  const { t } = useTranslation();
  return (
    <Card isOutlined style={styles.card}>
      <ListRow
        leading={<IconCircle icon={BadgePercent} />}
        label={t('convert.benefits.feeTitle')}
        description={t('convert.benefits.feeDescription')}
      />
      <ListRow
        leading={<IconCircle icon={Timer} />}
        label={t('convert.benefits.rateTitle', { seconds: QUOTE_TTL_MS / 1000 })}
        description={t('convert.benefits.rateDescription')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 6 } });
