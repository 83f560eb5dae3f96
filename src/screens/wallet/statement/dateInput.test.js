import { parseDateInput } from './dateInput';

test.each([
  ['2026-03-25', 'en'],
  [' 2026/3/25 ', 'en'],
  ['2026. 03. 25.', 'en'],
  ['20260325', 'en'],
  ['3/25/2026', 'en'],
  ['Mar 25, 2026', 'en'],
  ['25th MARCH 2026', 'en'],
  ['25-Mar-2026', 'zh-Hans'],
  ['25.03.2026', 'tr'],
  ['25 Mart 2026', 'tr'],
  ['25 de marzo de 2026', 'es'],
  ['25 de marco de 2026', 'pt-BR'],
  ['2026年3月25日', 'zh-Hans'],
  ['２０２６-０３-２５', 'zh-Hans'],
])('%j in the language %s is 25 March 2026', (text, language) => {
  expect(parseDateInput(text, language)).toEqual({ date: new Date(2026, 2, 25) });
});

test('a date whose day equals its month is not ambiguous', () => {
  expect(parseDateInput('03/03/2026', 'en')).toEqual({ date: new Date(2026, 2, 3) });
});

test('an ambiguous date is refused with both readings', () => {
  expect(parseDateInput('03/05/2026', 'en')).toEqual({
    error: 'ambiguous_date',
    candidates: [new Date(2026, 2, 5), new Date(2026, 4, 3)],
  });
});

test.each([
  ['', 'incomplete_date'],
  ['25/03/26', 'incomplete_date'],
  ['March 2026', 'incomplete_date'],
  ['0026-03-05', 'incomplete_date'],
  ['2026-02-30', 'nonexistent_date'],
  ['2026-13-01', 'nonexistent_date'],
  ['2026-03-00', 'nonexistent_date'],
  ['31/04/2026', 'nonexistent_date'],
])('%j is refused with %s', (text, expectedError) => {
  expect(parseDateInput(text, 'en')).toEqual({ error: expectedError });
});
