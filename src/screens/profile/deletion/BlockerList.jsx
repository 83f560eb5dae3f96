import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListRow, TextButton } from '../../../components';
import { CoinIcon } from '../../../components/CoinIcon';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePreference } from '../../../hooks/usePreference';
import { navigateToTab } from '../../../navigation/navigateToTab';
import { ROUTES, TABS } from '../../../navigation/routeNames';
import { formatPairName } from '../../../utils/formatPairName';

/** A balance has a `resolution`; each other type of blocker has one way to clear it. */
const getActionName = (blocker) => blocker.resolution ?? blocker.type;

/** Returns a function that opens the screen on which a blocker is cleared. */
function useOpenBlocker() {
  const navigation = useNavigation();
  const [, setFuturesSymbol] = usePreference('futuresSymbol');
  const openersByActionName = {
    withdraw: ({ asset }) => navigation.navigate(ROUTES.withdraw, { asset }),
    convert: ({ asset }) =>
      navigateToTab(navigation, TABS.trade, {
        mode: 'convert',
        fromAsset: asset,
        toAsset: asset === QUOTE_ASSET ? 'BTC' : QUOTE_ASSET,
      }),
    order: () => navigateToTab(navigation, TABS.orders, { section: 'open' }),
    transfer: ({ id }) => navigation.navigate(ROUTES.transferDetail, { transferId: id }),
    position({ symbol }) {
      setFuturesSymbol(symbol);
      navigateToTab(navigation, TABS.futures);
    },
  };
  return (blocker) => openersByActionName[getActionName(blocker)](blocker);
}

function BlockerRow({ blocker, onAction }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { type, asset, amount, symbol, side } = blocker;

  function getSubject() {
    if (type === 'position') {
      return t(`profile.deletion.positionSides.${side}`, { symbol });
    }
    return type === 'order' ? formatPairName(symbol) : formatAmount(amount, asset);
  }

  const action = t(`profile.deletion.actions.${getActionName(blocker)}`);
  return (
    <ListRow
      leading={<CoinIcon asset={asset} />}
      label={getSubject()}
      description={
        blocker.resolution === 'forfeit'
          ? t('profile.deletion.dust')
          : t(`profile.deletion.blockerTypes.${type}`)
      }
      accessory={
        <TextButton
          label={action}
          aria-label={t('profile.deletion.actionLabel', { action, subject: getSubject() })}
          onPress={onAction}
        />
      }
    />
  );
}

/** Lists what blocks a deletion, each with the action that clears it. `onLeave` precedes a navigation. */
export function BlockerList({ blockers, onForfeit, onLeave }) {
  const openBlocker = useOpenBlocker();

  function handleAction(blocker) {
    if (blocker.resolution === 'forfeit') {
      onForfeit(blocker);
    } else {
      onLeave();
      openBlocker(blocker);
    }
  }

  return (
    <Card style={styles.card}>
      {blockers.map((blocker) => (
        <BlockerRow
          key={`${blocker.type}:${blocker.id ?? blocker.symbol ?? blocker.asset}`}
          blocker={blocker}
          onAction={() => handleAction(blocker)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 6 } });
