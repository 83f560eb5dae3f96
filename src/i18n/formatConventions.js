const ENGLISH_CONVENTIONS = {
  isPercentSignLeading: false,
  /** Suffixes of abbreviated numbers, by power of ten. */
  compactSuffixes: { 3: 'K', 6: 'M', 9: 'B', 12: 'T' },
  dateFieldOrder: ['day', 'month', 'year'],
};

/** Each language needs its own suffixes: "B" means 10^3 in Turkish and 10^12 in Spanish. */
export const FORMAT_CONVENTIONS = {
  en: ENGLISH_CONVENTIONS,
  es: {
    ...ENGLISH_CONVENTIONS,
    compactSuffixes: { 3: 'K', 6: 'M', 9: '\u00a0mil\u00a0M', 12: 'B' },
  },
  'pt-BR': {
    ...ENGLISH_CONVENTIONS,
    compactSuffixes: { 3: '\u00a0mil', 6: '\u00a0mi', 9: '\u00a0bi', 12: '\u00a0tri' },
  },
  tr: {
    ...ENGLISH_CONVENTIONS,
    isPercentSignLeading: true,
    compactSuffixes: { 3: '\u00a0bin', 6: '\u00a0Mn', 9: '\u00a0Mr', 12: '\u00a0Tn' },
  },
  'zh-Hans': {
    ...ENGLISH_CONVENTIONS,
    compactSuffixes: { 4: '万', 8: '亿', 12: '万亿' },
    dateFieldOrder: ['year', 'month', 'day'],
  },
};
