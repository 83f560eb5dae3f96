/** The production `clock`: the only source of wall-clock time in the server. */
export const systemClock = { now: () => new Date() };
