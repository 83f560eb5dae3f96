/** Gives "BTC/USDT" for the spot symbol BTC-USDT. A futures symbol is its own name. */
export const formatPairName = (symbol) => symbol.replace('-', '/');
