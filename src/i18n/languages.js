import en from './locales/en';

export const DEFAULT_LANGUAGE = 'en';

/** The shipped languages by tag. `name` is written in the language itself. */
export const LANGUAGES = {
  en: { name: 'English', translation: en },
};
