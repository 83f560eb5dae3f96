import merge from 'lodash/merge';
import en from './locales/en';
import es from './locales/es';
import ptBR from './locales/pt-BR';
import tr from './locales/tr';
import zhHans from './locales/zh-Hans';

export const DEFAULT_LANGUAGE = 'en';

// The merge is deep, because each area adds its own server error codes to `apiErrors`.
const mergeAreas = (areas) => merge({}, ...areas);

/** The shipped languages by tag. `name` is written in the language itself. */
export const LANGUAGES = {
  en: { name: 'English', translation: mergeAreas(en) },
  es: { name: 'Español', translation: mergeAreas(es) },
  'pt-BR': { name: 'Português (Brasil)', translation: mergeAreas(ptBR) },
  tr: { name: 'Türkçe', translation: mergeAreas(tr) },
  'zh-Hans': { name: '简体中文', translation: mergeAreas(zhHans) },
};
