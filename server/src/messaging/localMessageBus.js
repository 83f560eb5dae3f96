import { EventEmitter } from 'node:events';
import { ApiError } from '../http/ApiError.js';

/** Creates the single-process `messageBus`. Messages and replies must be JSON-serializable. */
export function createLocalMessageBus() {
  const emitter = new EventEmitter().setMaxListeners(0);
  const responders = new Map();

  return {
    publish(subject, message) {
      emitter.emit(subject, message);
    },

    /** Returns a function that unsubscribes. */
    subscribe(subject, listener) {
      emitter.on(subject, listener);
      return () => emitter.off(subject, listener);
    },

    /** Resolves with the responder's result, or rejects with its `ApiError`. */
    async request(subject, message) {
      const responder = responders.get(subject);
      if (!responder) {
        throw new ApiError(503, 'service_unavailable', `subject=${subject} has no responder`);
      }
      return responder(message);
    },

    /** Registers the one responder of `subject`. Returns a function that unregisters it. */
    reply(subject, responder) {
      responders.set(subject, responder);
      return () => responders.delete(subject);
    },

    /** Sends the buffered messages and releases the connection. This bus has neither. */
    async close() {},
  };
}
