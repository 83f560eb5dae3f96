import { createLocalMessageBus } from './localMessageBus.js';
import { connectNatsMessageBus } from './natsMessageBus.js';

export const createMessageBus = async (config, logger) =>
  config.natsUrl ? connectNatsMessageBus(config, logger) : createLocalMessageBus();
