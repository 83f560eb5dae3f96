import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ListRow, ScrollBody } from '../../../components';
import { CoinIcon } from '../../../components/CoinIcon';
import { useNetworkOptions } from '../useNetworkOptions';

// Other networks have the symbol of their native asset as their code.
const ICON_ASSETS_BY_NETWORK = { ERC20: 'ETH', BEP20: 'BNB', TRC20: 'TRX' };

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
              leading={
                <CoinIcon
                  asset={ICON_ASSETS_BY_NETWORK[value] ?? value}
                  size={34}
                  style={rowProps.isDisabled && styles.disabledIcon}
                />
              }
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
  disabledIcon: { opacity: 0.4 },
});
