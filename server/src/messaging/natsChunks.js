import { randomUUID } from 'node:crypto';
import { headers as createHeaders } from '@nats-io/transport-node';
import { LRUCache } from 'lru-cache';

const MESSAGE_ID_HEADER = 'Message-Id';
const CHUNK_COUNT_HEADER = 'Chunk-Count';

// NATS counts headers toward `max_payload`.
const HEADER_RESERVE_BYTES = 256;
const MAX_INCOMPLETE_MESSAGE_COUNT = 32;

/** Serializes `message` into one or more `{ data, headers }` that each fit in `maxPayloadBytes`. */
export function splitMessage(message, maxPayloadBytes) {
  const data = Buffer.from(JSON.stringify(message));
  if (data.length <= maxPayloadBytes) {
    return [{ data }];
  }
  const chunkBytes = maxPayloadBytes - HEADER_RESERVE_BYTES;
  const chunkCount = Math.ceil(data.length / chunkBytes);
  const headers = createHeaders();
  headers.set(MESSAGE_ID_HEADER, randomUUID());
  headers.set(CHUNK_COUNT_HEADER, String(chunkCount));
  return Array.from({ length: chunkCount }, (_, index) => ({
    data: data.subarray(index * chunkBytes, (index + 1) * chunkBytes),
    headers,
  }));
}

/**
 * Returns a function that takes a received chunk and returns its message, or undefined while chunks
 * are missing. NATS delivers one publisher's chunks in order.
 */
export function createMessageAssembler() {
  const chunksByMessageId = new LRUCache({ max: MAX_INCOMPLETE_MESSAGE_COUNT });

  return function assembleMessage(chunk) {
    const messageId = chunk.headers?.get(MESSAGE_ID_HEADER);
    if (!messageId) {
      return chunk.json();
    }
    const chunks = [...(chunksByMessageId.get(messageId) ?? []), Buffer.from(chunk.data)];
    if (chunks.length < Number(chunk.headers.get(CHUNK_COUNT_HEADER))) {
      chunksByMessageId.set(messageId, chunks);
      return undefined;
    }
    chunksByMessageId.delete(messageId);
    return JSON.parse(Buffer.concat(chunks));
  };
}
