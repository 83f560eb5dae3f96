import { connect } from '@nats-io/transport-node';
import { ApiError } from '../http/ApiError.js';
import { createMessageAssembler, splitMessage } from './natsChunks.js';
import { getNatsConnectionOptions, getSubjectPrefix } from './natsOptions.js';

const REQUEST_TIMEOUT_MS = 5000;

const createUnavailableError = (subject, reason) =>
  new ApiError(503, 'service_unavailable', `subject=${subject} ${reason}; retry the request`);

function throwConnectionError(cause) {
  throw new Error(`The connection to NATS_URL failed: ${cause.message}`, { cause });
}

/** Connects to NATS and carries JSON messages of any size to and from other processes. */
export async function connectNatsTransport({ config, logger, onReconnect }) {
  const connection = await connect(getNatsConnectionOptions(config.natsUrl)).catch(
    throwConnectionError,
  );
  const subjectPrefix = getSubjectPrefix(config);
  const assembleMessage = createMessageAssembler();
  let isConnected = true;

  async function watchStatus() {
    for await (const { type, error } of connection.status()) {
      if (type === 'disconnect') {
        isConnected = false;
        logger.warn('NATS connection lost');
      } else if (type === 'reconnect') {
        isConnected = true;
        logger.info('NATS connection restored');
        onReconnect();
      } else if (type === 'error') {
        logger.error({ err: error }, 'NATS reported an error');
      }
    }
  }

  function sendMessage(natsSubject, message) {
    if (isConnected && connection.info) {
      for (const { data, headers } of splitMessage(message, connection.info.max_payload)) {
        connection.publish(natsSubject, data, { headers });
      }
    }
  }

  // An exception that leaves a subscription's callback stops the client's reader.
  async function deliverChunk(chunk, listener) {
    try {
      const message = assembleMessage(chunk);
      if (message !== undefined) {
        await listener(message, (reply) => sendMessage(chunk.reply, reply));
      }
    } catch (err) {
      logger.error({ err, subject: chunk.subject }, 'NATS message handling failed');
    }
  }

  async function receiveReply(subject, message) {
    const chunks = await connection.requestMany(subjectPrefix + subject, JSON.stringify(message), {
      strategy: 'timer',
      maxWait: REQUEST_TIMEOUT_MS,
    });
    for await (const chunk of chunks) {
      const reply = assembleMessage(chunk);
      if (reply !== undefined) {
        return reply;
      }
    }
    throw new Error(`No reply arrived within timeoutMs=${REQUEST_TIMEOUT_MS}`);
  }

  watchStatus();
  return {
    /** Discards `message` while the connection is down. */
    publish: (subject, message) => sendMessage(subjectPrefix + subject, message),

    /** Calls `listener(message, sendReply)`. Returns a function that unsubscribes. */
    subscribe(subject, listener, { queue } = {}) {
      const subscription = connection.subscribe(subjectPrefix + subject, {
        queue,
        // `watchStatus` logs subscription errors.
        callback: (error, chunk) => error ?? deliverChunk(chunk, listener),
      });
      return () => subscription.unsubscribe();
    },

    async request(subject, message) {
      if (!isConnected) {
        throw createUnavailableError(subject, 'is unreachable without NATS');
      }
      try {
        return await receiveReply(subject, message);
      } catch (err) {
        logger.debug({ err, subject }, 'NATS request failed');
        throw createUnavailableError(subject, 'gave no reply');
      }
    },

    async close() {
      if (isConnected) {
        isConnected = false;
        await connection.flush().catch((err) => logger.warn({ err }, 'NATS flush failed'));
      }
      await connection.close();
    },
  };
}
