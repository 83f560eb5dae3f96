import { ApiError } from '../http/ApiError.js';
import { CLOSE_CODES, parseClientFrame, serializeFrame, SOCKET_LIMITS } from './protocol.js';

const TEXT_FRAME_OPTIONS = { binary: false };

/** One client's socket, with its session (null for a visitor), subscriptions and limits. */
export class Connection {
  #webSocket;
  #tcpSocket;
  #context;
  #topicsByChannel = new Map();
  #lastMessageHandled = Promise.resolve();
  #windowEndMs = 0;
  #windowMessageCount = 0;
  #isAwaitingPong = false;

  constructor({ webSocket, tcpSocket, session, authorizationHeader }, context) {
    this.session = session;
    this.authorizationHeader = authorizationHeader;
    this.#webSocket = webSocket;
    this.#tcpSocket = tcpSocket;
    this.#context = context;

    webSocket.on('message', (data) => this.#enqueueMessage(data.toString()));
    webSocket.on('ping', () => this.#enforceMessageRate());
    webSocket.on('pong', () => {
      this.#isAwaitingPong = false;
      this.#enforceMessageRate();
    });
    // ws closes the socket itself after a protocol error, such as an oversized frame.
    webSocket.on('error', (err) => context.logger.debug({ err }, 'WebSocket protocol error'));
    webSocket.on('close', () => {
      for (const channel of this.#topicsByChannel.keys()) {
        this.#unsubscribe(channel);
      }
    });
  }

  get isOpen() {
    return this.#webSocket.readyState === this.#webSocket.OPEN;
  }

  /** Sends serialized frames in one write, or drops the socket if its reader is too far behind. */
  sendPayloads(payloads) {
    if (!this.isOpen) {
      return;
    }
    if (this.#webSocket.bufferedAmount > SOCKET_LIMITS.maxBufferedBytes) {
      this.#webSocket.terminate();
      return;
    }
    this.#tcpSocket.cork();
    for (const payload of payloads) {
      this.#webSocket.send(payload, TEXT_FRAME_OPTIONS);
    }
    this.#tcpSocket.uncork();
  }

  /** Drops the socket if it did not answer the previous ping. */
  checkLiveness() {
    if (this.#isAwaitingPong) {
      this.#webSocket.terminate();
      return;
    }
    this.#isAwaitingPong = true;
    this.#webSocket.ping();
  }

  close(code) {
    this.#webSocket.close(code);
  }

  #enforceMessageRate() {
    const nowMs = this.#context.clock.now().getTime();
    if (nowMs >= this.#windowEndMs) {
      this.#windowEndMs = nowMs + SOCKET_LIMITS.messageWindowMs;
      this.#windowMessageCount = 0;
    }
    this.#windowMessageCount += 1;
    if (this.#windowMessageCount > SOCKET_LIMITS.maxMessagesPerWindow) {
      this.close(CLOSE_CODES.policyViolation);
    }
  }

  // Authorization is asynchronous; chaining keeps an unsubscribe after the subscribe before it.
  #enqueueMessage(text) {
    this.#enforceMessageRate();
    if (this.isOpen) {
      this.#lastMessageHandled = this.#lastMessageHandled.then(() => this.#handleMessage(text));
    }
  }

  async #handleMessage(text) {
    let frame;
    try {
      frame = parseClientFrame(text);
      if (frame.op === 'subscribe') {
        await this.#subscribe(frame.channel);
      } else {
        this.#unsubscribe(frame.channel);
      }
    } catch (error) {
      this.#sendError(error, frame?.channel);
    }
  }

  async #subscribe(channel) {
    const { maxSubscriptionCount } = SOCKET_LIMITS;
    if (!this.#topicsByChannel.has(channel) && this.#topicsByChannel.size >= maxSubscriptionCount) {
      throw new ApiError(
        429,
        'subscription_limit_exceeded',
        `The socket has reached maxSubscriptionCount=${maxSubscriptionCount}`,
      );
    }
    const { topic, getSnapshot } = await this.#context.resolveChannel(channel, this.session);
    if (!this.isOpen) {
      return;
    }
    this.#topicsByChannel.set(channel, topic);
    this.#context.topics.addSubscriber(topic, this);
    if (getSnapshot) {
      this.sendPayloads(getSnapshot().map(serializeFrame));
    }
  }

  #unsubscribe(channel) {
    const topic = this.#topicsByChannel.get(channel);
    if (topic) {
      this.#topicsByChannel.delete(channel);
      this.#context.topics.removeSubscriber(topic, this);
    }
  }

  #sendError(error, channel) {
    if (error instanceof ApiError) {
      this.sendPayloads([
        serializeFrame({ t: 'error', code: error.code, detail: error.message, channel }),
      ]);
      return;
    }
    // Closing makes the client reconnect and repeat the subscription that failed.
    this.#context.logger.warn({ err: error }, 'Subscription failed');
    this.close(CLOSE_CODES.tryAgainLater);
  }
}
