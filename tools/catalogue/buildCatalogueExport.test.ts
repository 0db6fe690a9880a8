import type { CatalogueText } from '@/catalogue/catalogueText';
import { getCourse } from '@/catalogue/courses';
import { getExercise } from '@/catalogue/exercises';
import { tags } from '@/catalogue/text/en/tags';
import type { Language } from '@/domain/language';

import { buildCatalogueExport } from './buildCatalogueExport';

function createText(language: Language, steps = [`${language} step 1`, `${language} step 2`]): CatalogueText {
  return {
    exercises: {
      squat: {
        name: `${language} name`,
        aliases: [`${language} alias`],
        steps,
        formTips: [`${language} tip`],
        cautions: [`${language} caution`],
        smallerVersion: `${language} smaller`,
      },
    },
    courses: { 'morning-five': { title: `${language} title`, description: `${language} description` } },
    tags: { ...tags, goal: { ...tags.goal, 'care-for-back': `${language} label` } },
  };
}

function createLocalizedText(text: string) {
  return { ja: `ja ${text}`, en: `en ${text}`, zh: `zh ${text}`, ko: `ko ${text}`, es: `es ${text}`, fr: `fr ${text}` };
}

const source = {
  exercises: [getExercise('squat')],
  courses: [getCourse('morning-five')],
  videoAssets: [
    { id: 'squat', remotePath: 'squat.00000000.mp4', bytes: 1000, sha256: '0'.repeat(64), durationMs: 5000 },
  ],
  getText: createText,
};

test('an exercise keeps its fields', () => {
  expect(buildCatalogueExport(source).exercises).toMatchObject([getExercise('squat')]);
});

test('an exercise has its name and each sentence in every language', () => {
  expect(buildCatalogueExport(source).exercises[0]).toMatchObject({
    name: createLocalizedText('name'),
    steps: [createLocalizedText('step 1'), createLocalizedText('step 2')],
    formTips: [createLocalizedText('tip')],
    cautions: [createLocalizedText('caution')],
  });
});

test('a thumbnail is exported as its path', () => {
  expect(buildCatalogueExport(source).exercises[0]?.thumbnail).toBe('assets/thumbnails/squat.webp');
});

test('the tags cover the four filter groups', () => {
  const groups = buildCatalogueExport(source).tags.map((tag) => tag.group);
  expect([...new Set(groups)]).toEqual(['goal', 'situation', 'bodyArea', 'category']);
});

test('a tag has its labels and its order within the group', () => {
  expect(buildCatalogueExport(source).tags).toContainEqual({
    id: 'care-for-back',
    group: 'goal',
    labels: createLocalizedText('label'),
    order: 1,
  });
});

test('a course has its total and its title in every language', () => {
  expect(buildCatalogueExport(source).courses).toMatchObject([
    { id: 'morning-five', totalSeconds: 300, title: createLocalizedText('title') },
  ]);
});

test('video assets are exported unchanged', () => {
  expect(buildCatalogueExport(source).videoAssets).toEqual(source.videoAssets);
});

test('a missing sentence throws an error that names its language and path', () => {
  const getText = (language: Language) =>
    language === 'ko' ? createText(language, ['only step']) : createText(language);
  expect(() => buildCatalogueExport({ ...source, getText })).toThrow('Missing "ko" text for squat.steps[1]');
});
