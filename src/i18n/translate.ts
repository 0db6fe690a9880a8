import { I18n } from 'i18n-js';

import { FALLBACK_LANGUAGE, type Language } from '@/domain/language';

import type { MessageKey } from './messages';

type MessageValues = Readonly<Record<string, string | number>>;

export type Translate = (key: MessageKey, values?: MessageValues) => string;

const PLACEHOLDER_PATTERN = /%\{(\w+)\}/g;

export function createTranslate(language: Language, messagesByLanguage: Partial<Record<Language, object>>): Translate {
  const i18n = new I18n(messagesByLanguage, {
    locale: language,
    defaultLocale: FALLBACK_LANGUAGE,
    enableFallback: true,
  });
  // French uses the singular for 0 too. The other languages follow the default rule.
  i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);
  // One pass, so that a value that looks like a placeholder, such as a menu name, stays as typed.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => String(values[name] ?? placeholder));

  // A lookup takes several passes through lodash, and every card of a list asks for the same few labels.
  const constantMessages = new Map<MessageKey, string>();
  return (key, values) => {
    if (values) return i18n.t(key, values);
    const message = constantMessages.get(key) ?? i18n.t<string>(key);
    constantMessages.set(key, message);
    return message;
  };
}
