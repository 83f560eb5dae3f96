import { getLocales } from 'react-native-localize';
import { locale } from './locale';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

test.each([
  [['pt'], 'pt-BR'],
  [['de', 'zh', 'en'], 'zh-Hans'],
  [['de'], undefined],
])('device languages %j select %s', (languageCodes, expectedTag) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
  expect(locale.findBestLanguage(['en', 'pt-BR', 'zh-Hans'])).toBe(expectedTag);
});
