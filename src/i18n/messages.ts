import type { Language } from '@/domain/language';

import type { messages as englishMessages } from './en';

export type Messages = typeof englishMessages;

interface PluralMessage {
  one: string;
  other: string;
}

type MessagePaths<Group> = {
  [Key in keyof Group & string]: Group[Key] extends string | PluralMessage ? Key : `${Key}.${MessagePaths<Group[Key]>}`;
}[keyof Group & string];

export type MessageKey = MessagePaths<Messages>;

interface MessagesModule {
  messages: Messages;
}

// `require` inside a function evaluates a language only when it is used.
const MESSAGE_LOADERS: Record<Language, () => MessagesModule> = {
  ja: () => require('./ja') as MessagesModule,
  en: () => require('./en') as MessagesModule,
  zh: () => require('./zh') as MessagesModule,
  ko: () => require('./ko') as MessagesModule,
  es: () => require('./es') as MessagesModule,
  fr: () => require('./fr') as MessagesModule,
};

export function loadMessages(language: Language): Messages {
  return MESSAGE_LOADERS[language]().messages;
}
