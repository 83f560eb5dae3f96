import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CoinIcon } from '../../components/CoinIcon';
import { useFormatters } from '../../hooks/useFormatters';
import { estimateArrivalMinutes, isNetworkEnabled } from './networks';

// Other networks have the symbol of their native asset as their code.
const ICON_ASSETS_BY_NETWORK = { ERC20: 'ETH', BEP20: 'BNB', TRC20: 'TRX' };

/** Returns the networks of `asset` as OptionSheet options, unavailable ones last. */
export function useNetworkOptions(asset, type) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const options = asset.networks.map((network) => {
    const isEnabled = isNetworkEnabled(network, type);
    const terms = {
      minutes: estimateArrivalMinutes(network),
      fee: formatAmount(network.withdrawFee, asset.symbol),
    };
    return {
      value: network.code,
      label: t('transfers.network.nameAndCode', { name: network.name, code: network.code }),
      description: isEnabled
        ? t(`transfers.network.terms.${type}`, terms)
        : t('transfers.network.unavailable'),
      leading: (
        <CoinIcon
          asset={ICON_ASSETS_BY_NETWORK[network.code] ?? network.code}
          size={34}
          style={!isEnabled && styles.disabledIcon}
        />
      ),
      isDisabled: !isEnabled,
    };
  });
  return sortBy(options, 'isDisabled');
}

const styles = StyleSheet.create({ disabledIcon: { opacity: 0.4 } });
