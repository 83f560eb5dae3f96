const NESTING_DEPTH = 10_000;

const MALFORMED_TEXTS = [
  '',
  ' \t',
  'a\0b',
  '\ud800@example.com',
  'a\r\nX-Header: 1',
  '\u202e😀\'"\\%{{x}}$t(x)',
  '__proto__',
  'constructor',
  'UNKNOWN',
  'x'.repeat(5000),
  '0',
  '-1',
  '１２',
  '1e999',
  '9'.repeat(18),
  '9'.repeat(20),
  `${'9'.repeat(20)}.${'9'.repeat(20)}`,
  `0.${'0'.repeat(19)}1`,
  '00000000-0000-0000-0000-000000000000',
  '0000-01-01',
  '2001-02-29',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '2016-12-31T23:59:60Z',
];

/** JSON source texts, because `JSON.stringify` cannot produce all of them. */
export const MALFORMED_JSON_VALUES = [
  ...MALFORMED_TEXTS.map((text) => JSON.stringify(text)),
  ...['null', 'true', '0', '-1', '1.5', '1e308', '1e999', '5e-324', '[]', '[null]', '{}'],
  '{"__proto__":{"a":1},"toString":1,"\\u0000":1}',
  `${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}`,
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
];

/** Percent-encoded values of path and query parameters. */
export const MALFORMED_URL_VALUES = [
  ...MALFORMED_TEXTS.map((text) => encodeURIComponent(text.toWellFormed())),
  ...['%', '%zz', '%ff', '%ED%A0%80', '..%2f..', '9'.repeat(400)],
];

const JSON_TYPE = { 'content-type': 'application/json' };
const MULTIPART_TYPE = { 'content-type': 'multipart/form-data; boundary=b' };

const buildPart = (disposition, content = 'x') =>
  `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
const FILE_PART = buildPart('name="file"; filename="a.png"');

/** `[headers, body]` pairs. */
export const MALFORMED_BODIES = [
  ...['', '{', 'null', '[]', '"a"', '\ufeff{}', '{"a":1}{', `"${'x'.repeat(70_000)}"`].map(
    (body) => [JSON_TYPE, body],
  ),
  [JSON_TYPE, Buffer.from([0x7b, 0x22, 0xff, 0xfe, 0x22, 0x3a, 0x31, 0x7d])],
  ...['gzip', 'br', 'unknown'].map((encoding) => [
    { ...JSON_TYPE, 'content-encoding': encoding },
    '{}',
  ]),
  ...[
    ';',
    'text/plain',
    'constructor',
    'application/x-www-form-urlencoded',
    'application/json; charset=utf-16',
    'application/json; charset=utf-99',
    'multipart/form-data',
  ].map((type) => [{ 'content-type': type }, '{}']),
  [{}, '{}'],
  ...[
    '',
    FILE_PART,
    '--b--',
    '--b\r\n\0\r\n\r\nx\r\n--b--',
    `${FILE_PART}${FILE_PART}--b--`,
    `${buildPart('name="file"')}--b--`,
    `${buildPart('name=""; filename="a.png"')}--b--`,
    `${buildPart('name="other"; filename="a.png"')}--b--`,
    `${buildPart('name="file"; filename="a.png"', '')}--b--`,
  ].map((body) => [MULTIPART_TYPE, body]),
];
