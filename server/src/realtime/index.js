import { SESSIONS_REVOKED_SUBJECT } from '../auth/sessionEvents.js';
import { TRADES_SUBJECT } from '../engine/subjects.js';
import { startPeriodicTask } from '../jobs/startPeriodicTask.js';
import { HEARTBEAT_SUBJECT, TICKER_UPDATE_SUBJECT } from '../market-data/subjects.js';
import { RESYNC_SUBJECT } from '../messaging/resync.js';
import { USER_EVENTS_SUBJECT } from '../messaging/userEvents.js';
import { createBookFeed } from './bookFeed.js';
import { createChannelResolver, toTickerFrame } from './channels.js';
import { CLOSE_CODES } from './protocol.js';
import { createSocketServer } from './socketServer.js';
import { getUserTopic, TopicRegistry } from './TopicRegistry.js';

const MAINTENANCE_INTERVAL_MS = 1000;
const CONNECTION_CHECK_INTERVAL_MS = 30_000;

export function createRealtimeFeature(context) {
  const { httpServer, logger, messageBus, services } = context;
  const topics = new TopicRegistry();
  const bookFeed = createBookFeed(context, topics);
  const resolveChannel = createChannelResolver(context, bookFeed);
  const socketServer = createSocketServer(context, { topics, resolveChannel });
  let stopFunctions = [];

  function broadcastTickers() {
    topics.broadcastFrames('ticker', services.marketData.takeChangedTickers().map(toTickerFrame));
  }

  function broadcastTrades(trades) {
    for (const symbol of new Set(trades.map((trade) => trade.symbol))) {
      const frames = trades
        .filter((trade) => trade.symbol === symbol)
        .map(({ id, price, qty, side, createdAt }) => ({
          t: 'trade',
          id,
          symbol,
          price,
          qty,
          side,
          createdAt,
        }));
      topics.broadcastFrames(`trades:${symbol}`, frames);
    }
  }

  function sendUserEvents(events) {
    for (const { userId, channel, frame } of events) {
      topics.broadcastFrames(getUserTopic(userId, channel), [frame]);
    }
  }

  // On reconnecting, a client has its session checked, gets new snapshots and reloads its own data.
  function forceReconnects() {
    bookFeed.discardSnapshots();
    socketServer.closeConnections(CLOSE_CODES.tryAgainLater);
  }

  function closeStandbySockets() {
    if (!services.cluster.isActive()) {
      forceReconnects();
    }
  }

  return {
    service: {
      listWatchedSymbols: bookFeed.listWatchedSymbols,
      countSockets: socketServer.countSockets,
      checkConnections: socketServer.checkConnections,
    },
    start() {
      httpServer.on('upgrade', socketServer.handleUpgrade);
      stopFunctions = [
        messageBus.subscribe(TICKER_UPDATE_SUBJECT, broadcastTickers),
        messageBus.subscribe(TRADES_SUBJECT, broadcastTrades),
        messageBus.subscribe(HEARTBEAT_SUBJECT, ({ time }) =>
          socketServer.broadcastFrame({ t: 'heartbeat', time }),
        ),
        messageBus.subscribe(USER_EVENTS_SUBJECT, sendUserEvents),
        messageBus.subscribe(SESSIONS_REVOKED_SUBJECT, socketServer.closeRevokedSessions),
        messageBus.subscribe(RESYNC_SUBJECT, forceReconnects),
        startPeriodicTask(logger, MAINTENANCE_INTERVAL_MS, closeStandbySockets),
        startPeriodicTask(logger, MAINTENANCE_INTERVAL_MS, socketServer.closeExpiredSessions),
        startPeriodicTask(logger, MAINTENANCE_INTERVAL_MS, bookFeed.maintainWatches),
        startPeriodicTask(logger, CONNECTION_CHECK_INTERVAL_MS, socketServer.checkConnections),
      ];
    },
    async stop() {
      await Promise.all([socketServer.close(), ...stopFunctions.map((stop) => stop())]);
      bookFeed.unwatchAllBooks();
    },
  };
}
