import * as markPriceCommands from '../futures/markPriceCommands.js';
import { updatePosition } from '../futures/updatePosition.js';
import * as operatorCommands from '../liquidity/operatorCommands.js';
import { amendOrder } from '../orders/amendOrder.js';
import * as orderCommands from '../orders/orderCommands.js';
import * as bookCommands from './books/bookCommands.js';
import { startBookPublisher } from './books/bookPublisher.js';
import { createBookWatcher } from './books/bookWatcher.js';
import * as marketCommands from './marketCommands.js';
import { COMMANDS_SUBJECT } from './subjects.js';
import { createEngineWriter } from './writer/engineWriter.js';
import { LeaderTasks } from './writer/LeaderTasks.js';

/** @type {Record<string, import('./writer/applyCommands.js').Command>} */
export const BUILT_IN_COMMANDS = {
  ...orderCommands,
  amendOrder,
  updatePosition,
  ...markPriceCommands,
  ...bookCommands,
  ...marketCommands,
  ...operatorCommands,
  ping: { apply: () => ({}) },
};

export function createEngineFeature(context) {
  const { messageBus, logger } = context;
  const commands = new Map(Object.entries(BUILT_IN_COMMANDS));
  const leaderTasks = new LeaderTasks(logger);
  const writer = createEngineWriter(context, { commands, leaderTasks });
  const bookWatcher = createBookWatcher(messageBus);

  /** Runs a command in the leader's process, and resolves with its reply after COMMIT. */
  const execute = (type, payload = {}) => messageBus.request(COMMANDS_SUBJECT, { type, payload });

  return {
    service: {
      execute,
      watchBook: bookWatcher.watchBook,
      isLeader: writer.isLeader,
      getQueueLength: writer.getQueueLength,
      registerLeaderTask: (startTask) => leaderTasks.register(startTask),
      registerCommands(commandsByType) {
        Object.entries(commandsByType).forEach(([type, command]) => commands.set(type, command));
      },
    },
    async start() {
      await leaderTasks.register(() => startBookPublisher(context, execute));
      await writer.start();
      bookWatcher.start();
    },
    async stop() {
      bookWatcher.stop();
      await writer.stop();
    },
  };
}
