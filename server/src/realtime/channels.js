import { ApiError } from '../http/ApiError.js';
import { getUserTopic } from './TopicRegistry.js';

const USER_CHANNELS = ['orders', 'positions', 'balances', 'transfers', 'account'];

export const toTickerFrame = (ticker) => ({ t: 'ticker', ...ticker });

function assertAuthenticated(session, channel) {
  if (!session) {
    throw new ApiError(401, 'authentication_required', `channel=${channel} requires a session`);
  }
}

/**
 * Returns a function that authorizes a subscription and resolves with its `topic` and, for a channel
 * with state, `getSnapshot`, which lists the frames that a new subscriber receives first.
 */
export function createChannelResolver({ services }, bookFeed) {
  return async function resolveChannel(channel, session) {
    if (channel === 'ticker') {
      return {
        topic: channel,
        getSnapshot: () => services.marketData.listTickers().map(toTickerFrame),
      };
    }
    if (USER_CHANNELS.includes(channel)) {
      assertAuthenticated(session, channel);
      return { topic: getUserTopic(session.userId, channel) };
    }

    const [, prefix, argument] = channel.match(/^(\w+):(.+)$/) ?? [];
    if (prefix === 'book') {
      const { symbol } = services.markets.getMarket(argument);
      return { topic: channel, getSnapshot: () => bookFeed.watchBook(symbol) };
    }
    if (prefix === 'trades') {
      const { symbol } = services.markets.getMarket(argument);
      return { topic: `trades:${symbol}` };
    }
    if (prefix === 'support') {
      assertAuthenticated(session, channel);
      if (await services.support.canReadChannel({ userId: session.userId, channelId: argument })) {
        return { topic: getUserTopic(session.userId, channel) };
      }
    }
    throw new ApiError(404, 'unknown_channel', `channel=${channel} does not exist`);
  };
}
