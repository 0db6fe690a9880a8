import { createCatalogueReader, getCatalogueText } from '.';

const english = getCatalogueText('en');
const readerWithoutTranslations = createCatalogueReader({ ...getCatalogueText('ja'), exercises: {}, courses: {} });

test('an exercise without a translation is read in English', () => {
  expect(readerWithoutTranslations.getExerciseText('squat')).toBe(english.exercises.squat);
});

test('a course without a translation is read in English', () => {
  expect(readerWithoutTranslations.getCourseText('morning-five')).toBe(english.courses['morning-five']);
});

test('an unknown exercise id is named in the error', () => {
  expect(() => readerWithoutTranslations.getExerciseText('no-such-exercise')).toThrow('"no-such-exercise"');
});
