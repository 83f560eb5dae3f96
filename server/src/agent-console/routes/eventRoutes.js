import express from 'express';
import { SUPPORT_CHANGED_SUBJECT } from '../../support/supportEvents.js';

// The browser reconnects after each stream, which checks its session and refreshes the page.
const STREAM_DURATION_MS = 20_000;
const RECONNECT_DELAY_MS = 500;

/** Sends a server-sent event whenever a support request changes. Events carry no data of the request. */
export function createEventRouter({ messageBus }) {
  return express.Router().get('/events', (request, response) => {
    response.set({ 'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no' });
    response.write(`retry: ${RECONNECT_DELAY_MS}\n\n`);

    const unsubscribe = messageBus.subscribe(SUPPORT_CHANGED_SUBJECT, () =>
      response.write('data: changed\n\n'),
    );
    const timeoutId = setTimeout(endStream, STREAM_DURATION_MS);
    function endStream() {
      clearTimeout(timeoutId);
      unsubscribe();
      response.end();
    }
    response.on('close', endStream);
  });
}
