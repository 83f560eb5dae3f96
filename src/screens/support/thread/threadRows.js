const MAX_GROUP_GAP_MS = 5 * 60 * 1000;

const isStored = (message) => message.id !== undefined;

const getLocalDay = (message) => new Date(message.createdAt).toDateString();

/**
 * Merges fetched messages, which are newest first, with local ones. Each message appears once,
 * oldest first, and unsent messages come last.
 */
export function mergeMessages(fetchedMessages, localMessages) {
  const fetchedClientIds = new Set(fetchedMessages.map((message) => message.clientMessageId));
  const newestFetchedId = Number(fetchedMessages[0]?.id ?? 0);
  const liveMessages = localMessages
    .filter((message) => isStored(message) && Number(message.id) > newestFetchedId)
    .sort((first, second) => first.id - second.id);
  const unsentMessages = localMessages.filter(
    (message) => !isStored(message) && !fetchedClientIds.has(message.clientMessageId),
  );
  return [...fetchedMessages].reverse().concat(liveMessages, unsentMessages);
}

/** Tells whether `message` is drawn under the same sender name and time as `previous`. */
function continuesGroup(previous, message) {
  return (
    previous !== undefined &&
    message !== undefined &&
    isStored(message) &&
    previous.sender === message.sender &&
    getLocalDay(previous) === getLocalDay(message) &&
    Date.parse(message.createdAt) - Date.parse(previous.createdAt) <= MAX_GROUP_GAP_MS
  );
}

/** Adds the position of each message in its day and its group. `messages` are oldest first. */
export function buildThreadRows(messages) {
  return messages.map((message, index) => ({
    message,
    isFirstOfDay: index === 0 || getLocalDay(messages[index - 1]) !== getLocalDay(message),
    isFirstOfGroup: !continuesGroup(messages[index - 1], message),
    isLastOfGroup: !continuesGroup(message, messages[index + 1]),
  }));
}
