/** Folds letter case (Turkish İ and ı too), accents, spaces and punctuation: "btc / usdt" becomes "btcusdt". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/[\u0300-\u036f]|[\s/_.-]/g, '');
}

/** Keeps the items for which one of `getTexts(item)` contains `query`. */
export function filterBySearchText(items, query, getTexts) {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return items;
  }
  return items.filter((item) =>
    getTexts(item).some((text) => normalizeSearchText(text).includes(normalizedQuery)),
  );
}
