import { useMemo } from 'react';
import { createMarketFormatters } from '../utils/marketFormatters';
import { useMarket } from './useCatalog';
import { useFormatters } from './useFormatters';

export function useMarketFormatters(symbol) {
  const formatters = useFormatters();
  const market = useMarket(symbol);
  return useMemo(
    () => createMarketFormatters({ formatters, symbol, market }),
    [formatters, symbol, market],
  );
}
