import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { VideoNote } from '@/components/video/VideoNote';
import { useTranslation } from '@/i18n/useTranslation';

import { useCurrentExercise, useRunState } from './useRunState';

/** Why the run paused by itself, and why the current step has no video. */
export function RunNotices(): ReactElement {
  const { t } = useTranslation();
  const { videoId } = useCurrentExercise();
  const wasInterrupted = useRunState((state) => state.pauseReason === 'interruption');
  return (
    <>
      {wasInterrupted && <Notice tone="info" icon="pause" messages={[t('player.pausedByInterruption')]} />}
      <VideoNote videoIds={[videoId]} />
    </>
  );
}
