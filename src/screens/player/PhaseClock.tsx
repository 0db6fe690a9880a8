import type { ReactElement } from 'react';

import type { ColorRole } from '@/components/ui/colorRole';
import { Text } from '@/components/ui/Text';
import type { PlayerState } from '@/domain/player/playerState';
import { toClockSeconds } from '@/domain/player/timing';
import { useTranslation } from '@/i18n/useTranslation';

import { useRunState } from './useRunState';

/** A longer phase is shown as m:ss throughout, so that the clock keeps its format. */
const MAX_PLAIN_SECONDS = 99;
const MINUTES_FONT_RATIO = 0.62;
const LINE_HEIGHT_RATIO = 1.05;

export function getPhaseColor({ phase, pauseReason }: PlayerState): ColorRole {
  if (pauseReason !== null) return 'textSecondary';
  return phase.kind === 'playing' ? 'primary' : 'warning';
}

/** The seconds left in the current phase. */
export function PhaseClock({ fontSize }: { fontSize: number }): ReactElement {
  const { t, format } = useTranslation();
  const seconds = useRunState((state) => toClockSeconds(state.remainingMs));
  const showsMinutes = useRunState((state) => toClockSeconds(state.phase.durationMs) > MAX_PLAIN_SECONDS);
  const color = useRunState(getPhaseColor);
  return (
    <Text
      role="timer"
      aria-label={t('player.timeLeft', { time: format.duration(seconds) })}
      variant="clock"
      color={color}
      style={{
        fontSize: showsMinutes ? fontSize * MINUTES_FONT_RATIO : fontSize,
        lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
      }}
    >
      {showsMinutes ? format.clock(seconds) : seconds}
    </Text>
  );
}
