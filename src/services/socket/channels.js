const CHANNELS_BY_FRAME_TYPE = {
  ticker: 'ticker',
  order: 'orders',
  position: 'positions',
  balance: 'balances',
  transfer: 'transfers',
  account: 'account',
  support_request: 'account',
};

const TICK_FRAME_TYPES = new Set(['ticker', 'book', 'trade', 'heartbeat']);

/** Returns the channel that `frame` belongs to, or undefined for an unknown frame type. */
export function getFrameChannel(frame) {
  switch (frame.t) {
    case 'book':
      return `book:${frame.symbol}`;
    case 'trade':
      return `trades:${frame.symbol}`;
    case 'support_message':
      return `support:${frame.channelId}`;
    default:
      return CHANNELS_BY_FRAME_TYPE[frame.t];
  }
}

/** A tick is a frame from the market data publisher. Private frames do not prove that prices are current. */
export const isTickFrame = (frame) => TICK_FRAME_TYPES.has(frame.t);
