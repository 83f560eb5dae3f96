import { ROUTES, TABS } from '../../navigation/routeNames';
import { AssetDetailScreen } from './asset/AssetDetailScreen';
import { LedgerEntryDetailScreen } from './history/LedgerEntryDetailScreen';
import { StatementScreen } from './statement/StatementScreen';
import { WalletScreen } from './WalletScreen';

/** @type {import('../../navigation/areaRoutes').AreaRoutes} */
export const walletRoutes = {
  tab: { [TABS.wallet]: WalletScreen },
  private: {
    [ROUTES.assetDetail]: AssetDetailScreen,
    [ROUTES.ledgerEntryDetail]: LedgerEntryDetailScreen,
    [ROUTES.statement]: StatementScreen,
  },
};
