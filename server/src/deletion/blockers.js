import { Decimal } from '@daric/trading-rules/decimal';
import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import { listBalances } from '../ledger/ledgerRepository.js';
import {
  listOrderBlockers,
  listPositionBlockers,
  listTransferBlockers,
} from './deletionRepository.js';

// In USDT. An asset without a network has no minimum withdrawal to measure dust against.
const MAX_TRADE_ONLY_DUST_VALUE = '0.01';

/** Lists everything that must be gone before the user's data can be deleted. */
export async function listBlockers(db, userId) {
  const balanceBlockers = (await listBalances(db, userId)).map(({ asset, available, locked }) => ({
    type: 'balance',
    asset,
    amount: Decimal(available).plus(locked).toString(),
  }));
  return [
    ...balanceBlockers,
    ...(await listPositionBlockers(db, userId)),
    ...(await listOrderBlockers(db, userId)),
    ...(await listTransferBlockers(db, userId)),
  ];
}

/** Returns a function that tells how `{ asset, amount }` can be cleared: 'withdraw', 'convert' or 'forfeit'. */
export async function createBalanceResolver(services) {
  const assets = await services.markets.listAssets();
  const pools = await services.engine.execute('listPools', {});

  return function getResolution({ asset, amount }) {
    const networks = assets.find(({ symbol }) => symbol === asset)?.networks ?? [];
    if (networks.length === 0) {
      const price = pools.find(({ symbol }) => symbol === `${asset}-${QUOTE_ASSET}`)?.price;
      return price && Decimal(amount).times(price).lt(MAX_TRADE_ONLY_DUST_VALUE)
        ? 'forfeit'
        : 'convert';
    }
    const affordableNetworks = networks.filter(({ minWithdraw, withdrawFee }) =>
      Decimal(minWithdraw).plus(withdrawFee).lte(amount),
    );
    if (affordableNetworks.some(({ withdrawEnabled }) => withdrawEnabled)) {
      return 'withdraw';
    }
    // While every network is disabled, a balance that one of them would accept is not dust.
    const hasEnabledNetwork = networks.some(({ withdrawEnabled }) => withdrawEnabled);
    return hasEnabledNetwork || affordableNetworks.length === 0 ? 'forfeit' : 'convert';
  };
}
