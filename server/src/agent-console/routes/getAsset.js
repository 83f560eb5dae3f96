import { FormError } from '../http/errors.js';

export async function getAsset(services, symbol) {
  const asset = (await services.markets.listAssets()).find(
    (candidate) => candidate.symbol === symbol,
  );
  if (!asset) {
    throw new FormError('Choose a listed asset.');
  }
  return asset;
}
