import { EventEmitter } from 'node:events';
import { ApiError } from '../http/ApiError.js';
import { toApiError } from '../http/toApiError.js';
import { connectNatsTransport } from './natsTransport.js';
import { RESYNC_SUBJECT } from './resync.js';

// During a takeover two processes can respond to one subject. A queue group picks one of them.
const RESPONDER_OPTIONS = { queue: 'responders' };

/**
 * Creates the multi-process `messageBus`, with the interface of `createLocalMessageBus`. Listeners
 * and responders in the same process are called directly, so the leader works while NATS is down.
 */
export async function connectNatsMessageBus(config, logger) {
  const emitter = new EventEmitter().setMaxListeners(0);
  const responders = new Map();
  const unsubscribersBySubject = new Map();
  const transport = await connectNatsTransport({
    config,
    logger,
    onReconnect: () => publish(RESYNC_SUBJECT, {}),
  });

  function publish(subject, message) {
    transport.publish(subject, message);
    emitter.emit(subject, message);
  }

  function subscribe(subject, listener) {
    if (!unsubscribersBySubject.has(subject)) {
      const emitMessage = (message) => emitter.emit(subject, message);
      unsubscribersBySubject.set(subject, transport.subscribe(subject, emitMessage));
    }
    emitter.on(subject, listener);
    return function unsubscribe() {
      emitter.off(subject, listener);
      if (emitter.listenerCount(subject) === 0) {
        unsubscribersBySubject.get(subject)?.();
        unsubscribersBySubject.delete(subject);
      }
    };
  }

  async function request(subject, message) {
    if (responders.has(subject)) {
      return responders.get(subject)(message);
    }
    const { result, error } = await transport.request(subject, message);
    if (error) {
      throw new ApiError(error.status, error.code, error.detail, error.extensions);
    }
    return result;
  }

  async function buildReply(subject, responder, message) {
    try {
      return { result: await responder(message) };
    } catch (error) {
      const { status, code, message: detail, extensions } = toApiError(error, logger, { subject });
      return { error: { status, code, detail, extensions } };
    }
  }

  function reply(subject, responder) {
    responders.set(subject, responder);
    const unsubscribe = transport.subscribe(
      subject,
      async (message, sendReply) => sendReply(await buildReply(subject, responder, message)),
      RESPONDER_OPTIONS,
    );
    return function unregisterResponder() {
      responders.delete(subject);
      unsubscribe();
    };
  }

  return { publish, subscribe, request, reply, close: transport.close };
}
