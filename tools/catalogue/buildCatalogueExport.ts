import type { CatalogueText } from '@/catalogue/catalogueText';
import type { Course } from '@/domain/course';
import type { Exercise, ExerciseText } from '@/domain/exercise';
import { FALLBACK_LANGUAGE, type Language, LANGUAGES } from '@/domain/language';
import { BODY_AREA_IDS, CATEGORY_IDS, GOAL_IDS, SITUATION_IDS } from '@/domain/taxonomy';
import type { VideoAsset } from '@/domain/videoAsset';

const THUMBNAIL_DIRECTORY = 'assets/thumbnails';

const TAG_GROUPS = [
  ['goal', GOAL_IDS],
  ['situation', SITUATION_IDS],
  ['bodyArea', BODY_AREA_IDS],
  ['category', CATEGORY_IDS],
] as const;

type LocalizedText = Record<Language, string>;
type TextLoader = (language: Language) => CatalogueText;

interface ExportedExercise extends Exercise {
  name: LocalizedText;
  aliases: Record<Language, readonly string[]>;
  steps: LocalizedText[];
  formTips: LocalizedText[];
  cautions: LocalizedText[];
  smallerVersion: LocalizedText;
  /** Path from the project root. */
  thumbnail: string;
}

interface ExportedTag {
  id: string;
  group: (typeof TAG_GROUPS)[number][0];
  labels: LocalizedText;
  order: number;
}

interface ExportedCourse extends Course {
  title: LocalizedText;
  description: LocalizedText;
}

interface CatalogueSource {
  exercises: readonly Exercise[];
  courses: readonly Course[];
  videoAssets: readonly VideoAsset[];
  getText: TextLoader;
}

interface CatalogueExport {
  exercises: ExportedExercise[];
  tags: ExportedTag[];
  courses: ExportedCourse[];
  videoAssets: readonly VideoAsset[];
}

/** Applies `selectValue` to the text of each language. Throws an error that names `path` when a value is missing. */
function localizeValue<Value>(
  getText: TextLoader,
  path: string,
  selectValue: (text: CatalogueText) => Value | undefined,
): Record<Language, Value> {
  const entries = LANGUAGES.map((language) => {
    const value = selectValue(getText(language));
    if (value === undefined) {
      throw new Error(`Missing "${language}" text for ${path}`);
    }
    return [language, value];
  });
  return Object.fromEntries(entries) as Record<Language, Value>;
}

function buildExercise(exercise: Exercise, getText: TextLoader): ExportedExercise {
  const localizeField = <Field extends keyof ExerciseText>(field: Field): Record<Language, ExerciseText[Field]> =>
    localizeValue(getText, `${exercise.id}.${field}`, (text) => text.exercises[exercise.id]?.[field]);
  const localizeList = (field: 'steps' | 'formTips' | 'cautions'): LocalizedText[] =>
    localizeField(field)[FALLBACK_LANGUAGE].map((_sentence, index) =>
      localizeValue(
        getText,
        `${exercise.id}.${field}[${index}]`,
        (text) => text.exercises[exercise.id]?.[field][index],
      ),
    );

  return {
    ...exercise,
    name: localizeField('name'),
    aliases: localizeField('aliases'),
    steps: localizeList('steps'),
    formTips: localizeList('formTips'),
    cautions: localizeList('cautions'),
    smallerVersion: localizeField('smallerVersion'),
    thumbnail: `${THUMBNAIL_DIRECTORY}/${exercise.id}.webp`,
  };
}

function buildTags(getText: TextLoader): ExportedTag[] {
  return TAG_GROUPS.flatMap(([group, tagIds]) =>
    tagIds.map((id, order) => ({
      id,
      group,
      labels: localizeValue(getText, `${group}.${id}`, (text) => {
        const labelsById: Record<string, string> = text.tags[group];
        return labelsById[id];
      }),
      order,
    })),
  );
}

function buildCourse(course: Course, getText: TextLoader): ExportedCourse {
  return {
    ...course,
    title: localizeValue(getText, `${course.id}.title`, (text) => text.courses[course.id]?.title),
    description: localizeValue(getText, `${course.id}.description`, (text) => text.courses[course.id]?.description),
  };
}

/** Joins the catalogue with its text in every language. */
export function buildCatalogueExport({ exercises, courses, videoAssets, getText }: CatalogueSource): CatalogueExport {
  return {
    exercises: exercises.map((exercise) => buildExercise(exercise, getText)),
    tags: buildTags(getText),
    courses: courses.map((course) => buildCourse(course, getText)),
    videoAssets,
  };
}
