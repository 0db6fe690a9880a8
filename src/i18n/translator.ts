import { FALLBACK_LANGUAGE, type Language } from '@/domain/language';

import { createFormatter, type Formatter } from './formatter';
import { loadMessages } from './messages';
import { createTranslate, type Translate } from './translate';

export interface Translator {
  language: Language;
  t: Translate;
  format: Formatter;
}

const translators = new Map<Language, Translator>();

function createTranslator(language: Language): Translator {
  const t = createTranslate(language, {
    [FALLBACK_LANGUAGE]: loadMessages(FALLBACK_LANGUAGE),
    [language]: loadMessages(language),
  });
  return { language, t, format: createFormatter(language, t) };
}

export function getTranslator(language: Language): Translator {
  const translator = translators.get(language) ?? createTranslator(language);
  translators.set(language, translator);
  return translator;
}
