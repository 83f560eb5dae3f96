import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ejs from 'ejs';
import { createInstance } from 'i18next';

const LOCALES_DIRECTORY = path.join(import.meta.dirname, 'locales');

/** Reads locales/<language>/<area>.json into one object with a key per area. */
function loadTranslation(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  return Object.fromEntries(
    readdirSync(directory).map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
  );
}

function formatUtcTime(time, language) {
  const options = { dateStyle: 'long', timeStyle: 'short', hourCycle: 'h23', timeZone: 'UTC' };
  return `${new Date(time).toLocaleString(language, options)} UTC`;
}

/** Digits stay ungrouped, so that the only separator in an amount is the decimal one. */
function formatDecimal(decimal, language) {
  const parts = new Intl.NumberFormat(language).formatToParts(0.5);
  return String(decimal).replace('.', parts.find(({ type }) => type === 'decimal').value);
}

const i18n = createInstance();
await i18n.init({
  fallbackLng: 'en',
  resources: Object.fromEntries(
    readdirSync(LOCALES_DIRECTORY).map((language) => [
      language,
      { translation: loadTranslation(language) },
    ]),
  ),
  // layout.ejs escapes the HTML part.
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add('utc', formatUtcTime);
i18n.services.formatter.add('decimal', formatDecimal);

const renderLayout = ejs.compile(readFileSync(new URL('layout.ejs', import.meta.url), 'utf8'));

export function assertTemplateExists(template) {
  if (!i18n.exists(`${template}.subject`)) {
    throw new Error(`template=${template} is not defined in mail/locales/en`);
  }
}

/** Returns `{ subject, text, html }`. A template has `subject`, `body` and an optional `heading`. */
export function renderMail(template, language, values = {}) {
  const translateKey = (key) => i18n.t(key, { lng: language, replace: values });
  const heading = translateKey([`${template}.heading`, `${template}.subject`]);
  const body = translateKey(`${template}.body`);
  const footer = translateKey('layout.footer');
  const { code } = values;
  return {
    subject: translateKey(`${template}.subject`),
    text: [heading, code, body, footer].filter(Boolean).join('\n\n'),
    html: renderLayout({ language, heading, code, paragraphs: body.split('\n\n'), footer }),
  };
}
