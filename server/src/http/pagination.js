/**
 * Builds a list response from a keyset query that selected up to `limit + 1` rows.
 * The cursor is the bigint sort key of the last item, as a string.
 */
export function buildPage(rows, limit, getCursor = (row) => row.id) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? getCursor(items.at(-1)) : null };
}

/** Builds a list response that is returned whole. */
export function buildList(items) {
  return { items, nextCursor: null };
}
