import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculateStepFraction, getStepNumber, listUnblockedSteps } from '@/domain/player/progress';
import { useTranslation } from '@/i18n/useTranslation';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { useRunState } from './useRunState';

/** With more steps than this, the regular gaps would take most of the bar. */
const MAX_SPACED_STEP_COUNT = 16;

function CurrentStepFill(): ReactElement {
  const styles = useStyles();
  const fraction = useRunState(calculateStepFraction);
  return <View style={[styles.fill, { width: `${fraction * 100}%` }]} />;
}

/** One segment for each step. */
export function StepProgress(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const number = useRunState(getStepNumber);
  const total = useRunState((state) => listUnblockedSteps(state.steps).length);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('player.progress')}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={number - 1}
      aria-valuetext={t('player.stepOf', { number, total })}
      style={[styles.bar, total > MAX_SPACED_STEP_COUNT && styles.denseBar]}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.segment, index + 1 < number && styles.pastSegment]}>
          {index + 1 === number && <CurrentStepFill />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: SPACING.xs, marginTop: 10, marginBottom: SPACING.md },
  denseBar: { gap: 2 },
  segment: { flex: 1, height: 5, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.border },
  pastSegment: { backgroundColor: colors.primary },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
