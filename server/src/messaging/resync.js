/**
 * Published, without content, when earlier messages may have been lost. Each process then discards
 * the state that it keeps current through the bus.
 */
export const RESYNC_SUBJECT = 'cluster.resync';
