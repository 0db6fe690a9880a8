import { createContext, useContext } from 'react';

import { FALLBACK_LANGUAGE, type Language } from '@/domain/language';

import { getTranslator, type Translator } from './translator';

export const LanguageContext = createContext<Language>(FALLBACK_LANGUAGE);

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useTranslation(): Translator {
  return getTranslator(useLanguage());
}
