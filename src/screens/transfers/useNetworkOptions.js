import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { estimateArrivalMinutes, isNetworkEnabled } from './networks';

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
      isDisabled: !isEnabled,
    };
  });
  return sortBy(options, 'isDisabled');
}
