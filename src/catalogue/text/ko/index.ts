import type { CatalogueText } from '../../catalogueText';
import { balance } from './balance';
import { breathingRelaxation } from './breathingRelaxation';
import { cardio } from './cardio';
import { coreStability } from './coreStability';
import { courses } from './courses';
import { mobility } from './mobility';
import { strength } from './strength';
import { stretching } from './stretching';
import { tags } from './tags';
import { yogaTaiChi } from './yogaTaiChi';

export const catalogueText: CatalogueText = {
  exercises: {
    ...mobility,
    ...stretching,
    ...strength,
    ...coreStability,
    ...balance,
    ...cardio,
    ...yogaTaiChi,
    ...breathingRelaxation,
  },
  courses,
  tags,
};
