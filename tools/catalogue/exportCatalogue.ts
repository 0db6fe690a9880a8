import { COURSES } from '@/catalogue/courses';
import { EXERCISES } from '@/catalogue/exercises';
import { getCatalogueText } from '@/catalogue/text';
import videoAssets from '@/catalogue/videoAssets.json';

import { buildCatalogueExport } from './buildCatalogueExport';

const catalogue = buildCatalogueExport({
  exercises: EXERCISES,
  courses: COURSES,
  videoAssets,
  getText: getCatalogueText,
});

process.stdout.write(`${JSON.stringify(catalogue, null, 2)}\n`);
