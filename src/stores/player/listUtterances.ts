import { getCatalogueReader } from '@/catalogue/text';
import { listExtraEquipmentIds, type Exercise } from '@/domain/exercise';
import type { Language } from '@/domain/language';
import type { Cue } from '@/domain/player/cues';
import { getTranslator } from '@/i18n/translator';

import type { Utterance } from './speechQueue';

function createUtterances(priority: Utterance['priority'], texts: readonly string[]): Utterance[] {
  return texts.map((text) => ({ text, priority }));
}

/** The posture, then each support that the posture does not already imply. */
function describeSetup(exercise: Exercise, language: Language): Utterance[] {
  const { t } = getTranslator(language);
  const supports = listExtraEquipmentIds(exercise)
    .filter((equipmentId) => equipmentId !== 'mat')
    .map((equipmentId) => t(`voice.support.${equipmentId}`));
  return createUtterances('normal', [t(`voice.posture.${exercise.posture}`), ...supports]);
}

function describeStart(cue: Extract<Cue, { kind: 'start' }>, language: Language): Utterance[] {
  const { t } = getTranslator(language);
  const { name, cautions, formTips, steps } = getCatalogueReader(language).getExerciseText(cue.exercise.id);
  const opening: Utterance = cue.wasAnnounced
    ? { text: t('voice.start'), priority: 'low' }
    : { text: t('voice.startNamed', { name }), priority: 'high' };
  const advice = cue.hasUndismissedCautions ? cautions : formTips.slice(0, 1);
  // Without a video, the spoken steps are the only demonstration.
  const instructions = cue.exercise.videoId === null ? steps : [];
  return [opening, ...createUtterances('normal', [...advice, ...instructions])];
}

/** What the voice says for `cue`, in order. */
export function listUtterances(cue: Cue, language: Language): Utterance[] {
  const { t } = getTranslator(language);
  const { getExerciseText } = getCatalogueReader(language);
  switch (cue.kind) {
    case 'getReady':
    case 'rest': {
      const text = t(`voice.${cue.kind}`, { name: getExerciseText(cue.exercise.id).name });
      return [{ text, priority: 'high' }, ...describeSetup(cue.exercise, language)];
    }
    case 'start':
      return describeStart(cue, language);
    case 'secondSide':
      return [
        { text: t('voice.start'), priority: 'low' },
        ...createUtterances('normal', getExerciseText(cue.exercise.id).formTips.slice(-1)),
      ];
    case 'switchSides':
    case 'resume':
    case 'finish':
      return [{ text: t(`voice.${cue.kind}`), priority: 'high' }];
    case 'count':
      return [];
  }
}
