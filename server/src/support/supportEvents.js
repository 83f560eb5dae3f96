import { publishUserEvents } from '../messaging/userEvents.js';

/** Carries `{ requestId }` after a request gets a message or changes its status. */
export const SUPPORT_CHANGED_SUBJECT = 'support.changed';

/** Traders see every agent as "Daric Support". */
export const toTraderMessage = ({ agentName, ...message }) => message;

/** Notifies the trader's devices and the console. Call it only after COMMIT. */
export function publishRequestChange(messageBus, request, message) {
  const { id, userId, channelId, status, unreadCount } = request;
  const events = [
    { userId, channel: 'account', frame: { t: 'support_request', id, status, unreadCount } },
  ];
  if (message) {
    events.unshift({
      userId,
      channel: `support:${channelId}`,
      frame: { t: 'support_message', channelId, ...toTraderMessage(message) },
    });
  }
  publishUserEvents(messageBus, events);
  messageBus.publish(SUPPORT_CHANGED_SUBJECT, { requestId: id });
}
