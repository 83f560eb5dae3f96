/** Gives "Open (3)", or "Open (50+)" while `query` has more pages, or `label` until it has loaded. */
export const appendItemCount = (label, { items, hasNextPage }) =>
  items ? `${label} (${items.length}${hasNextPage ? '+' : ''})` : label;
