import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { navigateToTab } from '../navigation/navigateToTab';
import { TABS } from '../navigation/routeNames';
import { preferencesChanged } from '../store/preferencesSlice';
import { SYMBOL_PREFERENCES_BY_KIND } from './useCatalog';

/** Returns `openMarket(market, { side })`, which remembers the pair and opens Trade or Futures. */
export function useOpenMarket() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useCallback(
    (market, { side } = {}) => {
      dispatch(preferencesChanged({ [SYMBOL_PREFERENCES_BY_KIND[market.kind]]: market.symbol }));
      if (market.kind === 'futures') {
        navigateToTab(navigation, TABS.futures, { side });
      } else {
        navigateToTab(navigation, TABS.trade, { mode: 'spot', side });
      }
    },
    [dispatch, navigation],
  );
}
