export const LANGUAGES = ['ja', 'en', 'zh', 'ko', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

export function isLanguage(languageCode: unknown): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported entry of `deviceLanguageCodes`, which is in order of preference. */
export function selectDefaultLanguage(deviceLanguageCodes: readonly (string | null)[]): Language {
  return deviceLanguageCodes.find(isLanguage) ?? FALLBACK_LANGUAGE;
}
