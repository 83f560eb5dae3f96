// The only host globals that app code may use. `no-undef` rejects the rest, such as window, crypto,
// URL, structuredClone, TextDecoder and AbortSignal, which React Native lacks or implements in part.
const HOST_GLOBALS = [
  '__DEV__',
  'AbortController',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'fetch',
  'FormData',
  'performance',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
  'WebSocket',
  'XMLHttpRequest',
];

const UNSUPPORTED_GLOBALS = [
  'AsyncDisposableStack',
  'Atomics',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
];

const UNSUPPORTED_PROPERTIES_BY_OBJECT = {
  Array: ['fromAsync'],
  Error: ['isError'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'NumberFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  JSON: ['rawJSON'],
  Map: ['groupBy'],
  Math: ['sumPrecise'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const UNSUPPORTED_METHODS = [
  'difference',
  'formatRange',
  'formatToParts',
  'getOrInsert',
  'getOrInsertComputed',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
  'union',
];

const UNSUPPORTED_SYNTAX = [
  {
    selector:
      "MemberExpression[property.name!='next'] > CallExpression.object[callee.property.name=/^(entries|keys|matchAll|values)$/][callee.object.name!='Object']",
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not support the v flag.' },
  {
    selector: 'Property[key.name=/^(dayPeriod|fractionalSecondDigits|numberingSystem)$/]',
    message: 'Hermes supports this Intl.DateTimeFormat option on only one platform.',
  },
];

const message = 'It is missing, incomplete or unconfirmed in Hermes.';

/** The ESLint configuration of code that runs on the phone. */
export const hermesConfig = {
  languageOptions: { globals: Object.fromEntries(HOST_GLOBALS.map((name) => [name, 'readonly'])) },
  rules: {
    'no-restricted-globals': ['error', ...UNSUPPORTED_GLOBALS.map((name) => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...Object.entries(UNSUPPORTED_PROPERTIES_BY_OBJECT).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message })),
      ),
      ...UNSUPPORTED_METHODS.map((property) => ({ property, message })),
    ],
    'no-restricted-syntax': ['error', ...UNSUPPORTED_SYNTAX],
  },
};
