import { serializeFrame } from './protocol.js';

/** A public channel is its own topic. A private channel has one topic per user. */
export const getUserTopic = (userId, channel) => `${userId}/${channel}`;

/** The connections of this process that subscribe to each topic. */
export class TopicRegistry {
  #connectionsByTopic = new Map();

  addSubscriber(topic, connection) {
    if (!this.#connectionsByTopic.has(topic)) {
      this.#connectionsByTopic.set(topic, new Set());
    }
    this.#connectionsByTopic.get(topic).add(connection);
  }

  removeSubscriber(topic, connection) {
    const connections = this.#connectionsByTopic.get(topic);
    connections.delete(connection);
    if (connections.size === 0) {
      this.#connectionsByTopic.delete(topic);
    }
  }

  countSubscribers(topic) {
    return this.#connectionsByTopic.get(topic)?.size ?? 0;
  }

  /** Serializes `frames` once and sends them to every subscriber of `topic`. */
  broadcastFrames(topic, frames) {
    const connections = this.#connectionsByTopic.get(topic);
    if (!connections) {
      return;
    }
    const payloads = frames.map(serializeFrame);
    for (const connection of connections) {
      connection.sendPayloads(payloads);
    }
  }
}
