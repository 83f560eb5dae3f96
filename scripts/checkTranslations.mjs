// Fails on a missing or unused translation key, a changed placeholder, or a server error code without text.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_LANGUAGE = 'en';
const APP_LOCALES_DIRECTORY = 'src/i18n/locales';
const MAIL_LOCALES_DIRECTORY = 'server/src/mail/locales';

// Refusals of operator actions, which only the agent console shows.
const OPERATOR_ERROR_CODES = [
  'account_not_assignable',
  'deposit_not_held',
  'invalid_pool_settings',
  'verification_not_pending',
  'withdrawal_not_in_review',
];

function readSources(directory, excludedPathPattern) {
  return readdirSync(directory, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file) && !excludedPathPattern.test(file))
    .map((file) => readFileSync(path.join(directory, file), 'utf8'))
    .join('\n');
}

const listMatches = (text, pattern) => [
  ...new Set([...text.matchAll(pattern)].map(([, match]) => match)),
];

function flattenTexts(node, keyPrefix) {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenTexts(value, `${keyPrefix}${name}.`),
  );
}

/** Returns the texts of one language by dotted key. A mail key starts with the name of its file. */
function readTexts(localesDirectory, language) {
  const directory = path.join(localesDirectory, language);
  const entries = readdirSync(directory)
    .filter((file) => file.endsWith('.json'))
    .flatMap((file) => {
      const keyPrefix =
        localesDirectory === MAIL_LOCALES_DIRECTORY ? `${path.parse(file).name}.` : '';
      return flattenTexts(JSON.parse(readFileSync(path.join(directory, file), 'utf8')), keyPrefix);
    });
  return new Map(entries);
}

const getPlaceholders = (text) =>
  listMatches(text, /{{(.+?)}}/g)
    .sort()
    .join();

function* compareWithSourceLanguage(localesDirectory, language) {
  const sourceTexts = readTexts(localesDirectory, SOURCE_LANGUAGE);
  const texts = readTexts(localesDirectory, language);
  for (const key of new Set([...sourceTexts.keys(), ...texts.keys()])) {
    const location = `${localesDirectory}/${language}: key=${key}`;
    if (!texts.get(key)) {
      yield `${location} is missing`;
    } else if (!sourceTexts.has(key)) {
      yield `${location} does not exist in language=${SOURCE_LANGUAGE}`;
    } else if (getPlaceholders(texts.get(key)) !== getPlaceholders(sourceTexts.get(key))) {
      yield `${location} must have placeholders=${getPlaceholders(sourceTexts.get(key))}`;
    }
  }
}

/** A key counts as used if the source has it as a literal, or has a template literal with its prefix. */
function* compareWithAppSource(keys) {
  const source = readSources('src', /test\.jsx?$|generated/);
  const literals = listMatches(source, /['"](\w+\.[\w.-]+)['"]/g);
  const prefixes = listMatches(source, /`(\w+\.[\w.]*)\$\{/g);
  const areas = new Set(keys.map((key) => key.split('.')[0]));
  const isInKnownArea = (key) => areas.has(key.split('.')[0]);

  for (const key of new Set([
    ...listMatches(source, /\bt\(\s*'([^']+)'/g),
    ...literals.filter(isInKnownArea),
  ])) {
    if (!keys.includes(key)) {
      yield `src: key=${key} has no text`;
    }
  }
  for (const prefix of prefixes.filter(isInKnownArea)) {
    if (!keys.some((key) => key.startsWith(prefix))) {
      yield `src: no key starts with prefix=${prefix}`;
    }
  }
  for (const key of keys) {
    if (!literals.includes(key) && !prefixes.some((prefix) => key.startsWith(prefix))) {
      yield `src: key=${key} is unused`;
    }
  }
}

function* compareWithServerErrorCodes(keys) {
  const source =
    readSources('server/src', /agent-console|realtime/) +
    readSources('server/trading-rules/src', /^$/);
  for (const code of listMatches(source, /(?:ApiError\(\s*\d+,|\bcode:)\s*'([a-z_]+)'/g)) {
    if (!OPERATOR_ERROR_CODES.includes(code) && !keys.includes(`apiErrors.${code}`)) {
      yield `server: code=${code} has no text at key=apiErrors.${code}`;
    }
  }
}

const languages = readdirSync(APP_LOCALES_DIRECTORY).filter((name) => !name.startsWith('.'));
const appKeys = [...readTexts(APP_LOCALES_DIRECTORY, SOURCE_LANGUAGE).keys()];
const problems = [
  ...compareWithAppSource(appKeys),
  ...compareWithServerErrorCodes(appKeys),
  ...languages.flatMap((language) => [
    ...compareWithSourceLanguage(APP_LOCALES_DIRECTORY, language),
    ...compareWithSourceLanguage(MAIL_LOCALES_DIRECTORY, language),
  ]),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
console.log(`${appKeys.length} keys are complete in ${languages.join(', ')}.`);
