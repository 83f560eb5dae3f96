export const USER_EVENTS_SUBJECT = 'user.events';

/**
 * Sends frames to the sockets of their owners. Call it only after COMMIT.
 * @param {{ userId: string, channel: string, frame: { t: string } }[]} events
 */
export function publishUserEvents(messageBus, events) {
  if (events.length > 0) {
    messageBus.publish(USER_EVENTS_SUBJECT, events);
  }
}
