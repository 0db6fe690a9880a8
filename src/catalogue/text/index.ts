import type { CourseText } from '@/domain/course';
import type { ExerciseText } from '@/domain/exercise';
import { FALLBACK_LANGUAGE, type Language } from '@/domain/language';

import type { CatalogueText, TagLabels } from '../catalogueText';

interface CatalogueTextModule {
  catalogueText: CatalogueText;
}

// `require` inside a function evaluates a language only when it is used.
const TEXT_LOADERS: Record<Language, () => CatalogueTextModule> = {
  ja: () => require('./ja') as CatalogueTextModule,
  en: () => require('./en') as CatalogueTextModule,
  zh: () => require('./zh') as CatalogueTextModule,
  ko: () => require('./ko') as CatalogueTextModule,
  es: () => require('./es') as CatalogueTextModule,
  fr: () => require('./fr') as CatalogueTextModule,
};

/** Returns the text of `language` alone, without the English fallback. */
export function getCatalogueText(language: Language): CatalogueText {
  return TEXT_LOADERS[language]().catalogueText;
}

export interface CatalogueReader {
  getExerciseText: (exerciseId: string) => ExerciseText;
  getCourseText: (courseId: string) => CourseText;
  tags: TagLabels;
}

/** Reads `text`, and the English text for an entry that it lacks. */
export function createCatalogueReader(text: CatalogueText): CatalogueReader {
  return {
    getExerciseText: (exerciseId) => {
      const exerciseText = text.exercises[exerciseId] ?? getCatalogueText(FALLBACK_LANGUAGE).exercises[exerciseId];
      if (!exerciseText) throw new Error(`The catalogue has no text for exerciseId "${exerciseId}".`);
      return exerciseText;
    },
    getCourseText: (courseId) => {
      const courseText = text.courses[courseId] ?? getCatalogueText(FALLBACK_LANGUAGE).courses[courseId];
      if (!courseText) throw new Error(`The catalogue has no text for courseId "${courseId}".`);
      return courseText;
    },
    tags: text.tags,
  };
}

const readers = new Map<Language, CatalogueReader>();

export function getCatalogueReader(language: Language): CatalogueReader {
  const reader = readers.get(language) ?? createCatalogueReader(getCatalogueText(language));
  readers.set(language, reader);
  return reader;
}
