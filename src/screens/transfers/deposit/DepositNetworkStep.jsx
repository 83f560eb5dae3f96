import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ListRow, ScrollBody } from '../../../components';
import { useNetworkOptions } from '../useNetworkOptions';

export function DepositNetworkStep({ asset, onSelect }) {
  const { t } = useTranslation();
  const options = useNetworkOptions(asset, 'deposit');
  return (
    <ScrollBody>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {t('transfers.network.choose')}
        </AppText>
        <AppText color="textMuted">{t('transfers.deposit.networkHint')}</AppText>
      </View>
      <View style={styles.options}>
        {options.map(({ value, ...rowProps }) => (
          <Card key={value} isOutlined style={styles.option}>
            <ListRow
              hasChevron={!rowProps.isDisabled}
              onPress={() => onSelect(value)}
              {...rowProps}
            />
          </Card>
        ))}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4 },
  options: { gap: 8 },
  option: { paddingVertical: 6 },
});
