import { readDeviceLocale } from './deviceLocale';

let mockFirstWeekday: number | null = null;

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageCode: 'de' }, { languageCode: null }, { languageCode: 'ja' }],
  getCalendars: () => [{ firstWeekday: mockFirstWeekday }],
}));

test('language codes keep the order of preference', () => {
  expect(readDeviceLocale().languageCodes).toEqual(['de', null, 'ja']);
});

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('the platform weekday %s is day %i of Date.getDay', (platformWeekday, expectedWeekday) => {
  mockFirstWeekday = platformWeekday;
  expect(readDeviceLocale().firstWeekday).toBe(expectedWeekday);
});
