import { buildList } from '../http/pagination.js';
import { deleteFavourite, insertFavourite, listFavourites } from './favouriteRepository.js';

export function createMarketHandlers({ pool, services }) {
  return {
    listAssets: async () => buildList(await services.markets.listAssets()),
    async listMarkets() {
      await services.markets.waitForReload();
      return buildList(services.markets.listMarkets());
    },
    listFavourites: async ({ session }) => buildList(await listFavourites(pool, session.userId)),
    addFavourite: ({ session, params }) =>
      insertFavourite(pool, session.userId, services.markets.getMarket(params.symbol).symbol),
    removeFavourite: ({ session, params }) => deleteFavourite(pool, session.userId, params.symbol),
  };
}
