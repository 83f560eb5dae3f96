import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import zh from 'i18n-iso-countries/langs/zh.json';
import brazilianCountryNames from '../../../i18n/brazilianCountryNames.json';

// The library's Portuguese is European, and it swaps the names of CD and CG.
const ptBR = { countries: { ...pt.countries, ...brazilianCountryNames } };

// Hermes has no Intl.DisplayNames. An entry of `countries` is a name, or a name and its aliases.
const LOCALES_BY_LANGUAGE = { en, es, 'pt-BR': ptBR, tr, 'zh-Hans': zh };

/** Lists `{ code, name, searchTexts }`, sorted by the name in `language`. */
export function listCountries(language) {
  const { compare } = new Intl.Collator(language);
  return Object.entries(LOCALES_BY_LANGUAGE[language].countries)
    .map(([code, names]) => ({
      code,
      name: [names].flat()[0],
      searchTexts: [names, en.countries[code]].flat(),
    }))
    .sort((first, second) => compare(first.name, second.name));
}
