import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues';
import { observeStore } from '../store/observeStore';
import { selectPreference } from '../store/preferencesSlice';
import { createNumberFormatters } from '../utils/numberFormatters';
import { FORMAT_CONVENTIONS } from './formatConventions';
import { DEFAULT_LANGUAGE, LANGUAGES } from './languages';

/** Creates the i18next instance and keeps its language equal to the preference, or else the device's. */
export async function startI18n({ store, services }) {
  const deviceLanguage =
    services.locale.findBestLanguage(Object.keys(LANGUAGES)) ?? DEFAULT_LANGUAGE;
  const selectLanguage = (state) => selectPreference(state, 'language') ?? deviceLanguage;

  const i18n = createInstance();
  await i18n.init({
    lng: selectLanguage(store.getState()),
    fallbackLng: DEFAULT_LANGUAGE,
    resources: mapValues(LANGUAGES, ({ translation }) => ({ translation })),
    // <Text> renders strings literally, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  // `{{name, decimal}}` localizes a decimal string that no component formats, as in a server error.
  i18n.services.formatter.add('decimal', (value, language) => {
    const separators = services.locale.getNumberSeparators();
    return createNumberFormatters(separators, FORMAT_CONVENTIONS[language]).formatNumber(value);
  });
  return {
    i18n,
    stop: observeStore(store, selectLanguage, (language) => i18n.changeLanguage(language)),
  };
}
