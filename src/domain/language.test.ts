import { selectDefaultLanguage } from './language';

test('the default language is the first supported device language', () => {
  expect(selectDefaultLanguage(['de', null, 'ko', 'ja'])).toBe('ko');
});

test('the default language is English when no device language is supported', () => {
  expect(selectDefaultLanguage(['de', 'pt'])).toBe('en');
});
