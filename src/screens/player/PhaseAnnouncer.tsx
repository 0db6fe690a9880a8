import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useCatalogueText } from '@/components/useCatalogueText';
import { useTranslation } from '@/i18n/useTranslation';

import { useCurrentExercise, useIsPaused, useRunState } from './useRunState';

/** Tells screen readers of each phase and pause. The seconds are read only on request. */
export function PhaseAnnouncer(): null {
  const { t } = useTranslation();
  const phaseId = useRunState((state) => state.phase.id);
  const phaseKind = useRunState((state) => state.phase.kind);
  const isPaused = useIsPaused();
  const { name } = useCatalogueText().getExerciseText(useCurrentExercise().id);

  const status = t(isPaused ? 'player.paused' : `player.phase.${phaseKind}`);
  const subject = phaseKind === 'resting' ? `${t('player.nextUp')}: ${name}` : name;
  const announcement = phaseKind === 'complete' ? status : `${status}. ${subject}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement, phaseId]);
  return null;
}
