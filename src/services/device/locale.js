import { getLocales, getNumberFormatSettings } from 'react-native-localize';

export const locale = {
  /** Matches on the language code alone, so that pt-PT gets pt-BR instead of the default language. */
  findBestLanguage: (languageTags) =>
    getLocales()
      .map(({ languageCode }) => languageTags.find((tag) => tag.split('-')[0] === languageCode))
      .find(Boolean),
  getNumberSeparators: () => getNumberFormatSettings(),
};
