import { ApiError } from '../http/ApiError.js';

// docs/api.md states these limits.
export const SOCKET_LIMITS = {
  maxSocketCount: 20_000,
  maxSocketCountPerAddress: 200,
  maxFrameBytes: 1024,
  maxSubscriptionCount: 50,
  maxMessagesPerWindow: 200,
  messageWindowMs: 10_000,
  maxBufferedBytes: 1024 * 1024,
};

export const CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  tryAgainLater: 1013,
  invalidSession: 4401,
};

const OPERATIONS = ['subscribe', 'unsubscribe'];

/** Returns the `{ op, channel }` of a client frame, or throws `invalid_frame`. */
export function parseClientFrame(text) {
  let frame;
  try {
    frame = JSON.parse(text);
  } catch {
    throw new ApiError(400, 'invalid_frame', 'The frame is not valid JSON');
  }
  if (!OPERATIONS.includes(frame?.op) || typeof frame.channel !== 'string') {
    throw new ApiError(
      400,
      'invalid_frame',
      'op must be subscribe or unsubscribe, and channel must be a string',
    );
  }
  return frame;
}

export const serializeFrame = (frame) => Buffer.from(JSON.stringify(frame));
