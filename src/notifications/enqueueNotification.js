import partition from 'lodash/partition';

const MAX_ROUTINE_COUNT = 5;

/**
 * Returns `queue` with `notification`, which replaces one of the same key. Urgent notifications come
 * first. Only the newest routine ones stay, so that a burst of fills does not run on for minutes.
 */
export function enqueueNotification(queue, notification) {
  const hasSameKey = ({ key }) => key === notification.key;
  const notifications = queue.some(hasSameKey)
    ? queue.map((queued) => (hasSameKey(queued) ? notification : queued))
    : [...queue, notification];
  const [urgent, routine] = partition(notifications, 'isUrgent');
  return [...urgent, ...routine.slice(-MAX_ROUTINE_COUNT)];
}
