import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import { AssetList } from '../../components/AssetList';
import { useAsset } from '../../hooks/useCatalog';
import { navigateToTab } from '../../navigation/navigateToTab';
import { TABS } from '../../navigation/routeNames';
import { listEnabledNetworks } from './networks';
import { TRANSFER_TYPES } from './transferTypes';

function ConvertSuggestion({ type, asset: { symbol, networks } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTradeOnly = networks.length === 0;
  const otherSymbol = symbol === 'USDT' ? 'BTC' : 'USDT';
  const [fromAsset, toAsset] = type === 'deposit' ? [otherSymbol, symbol] : [symbol, otherSymbol];
  return (
    <EmptyState
      icon={isTradeOnly ? ArrowLeftRight : CirclePause}
      title={
        isTradeOnly
          ? t('transfers.tradeOnly', { asset: symbol })
          : t(`transfers.unavailable.${type}`, { asset: symbol })
      }
      description={t(`transfers.convertHint.${type}`, { asset: symbol })}
      actionLabel={t('transfers.convert')}
      onAction={() =>
        navigateToTab(navigation, TABS.trade, { mode: 'convert', fromAsset, toAsset })
      }
    />
  );
}

/** Renders `children(asset)` once `symbol` names an asset with an enabled network. */
export function TransferAssetStep({ type, symbol, children }) {
  const navigation = useNavigation();
  const asset = useAsset(symbol);
  if (!asset) {
    const { routeName } = TRANSFER_TYPES[type];
    return (
      <AssetList onSelect={(chosenSymbol) => navigation.push(routeName, { asset: chosenSymbol })} />
    );
  }
  if (listEnabledNetworks(asset, type).length === 0) {
    return <ConvertSuggestion type={type} asset={asset} />;
  }
  return children(asset);
}
