import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/i18n/useTranslation';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { usePlayerLayout } from './usePlayerLayout';
import { useDispatch, useIsPaused, useIsSingleExercise } from './useRunState';

const REGULAR_SIZES = { main: 76, side: 58 };
const COMPACT_SIZES = { main: 58, side: 48 };

const COURSE_CONTROLS = {
  left: { icon: 'skipBack', labelKey: 'player.back', eventType: 'back' },
  right: { icon: 'skipForward', labelKey: 'player.skip', eventType: 'skip' },
} as const;

const EXERCISE_CONTROLS = {
  left: { icon: 'restart', labelKey: 'player.restart', eventType: 'restart' },
  right: { icon: 'check', labelKey: 'common.done', eventType: 'done' },
} as const;

/** Anchored to the bottom, so that each control keeps its coordinates in every phase. */
export function PlayerControls(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isPaused = useIsPaused();
  const dispatch = useDispatch();
  const sizes = usePlayerLayout().isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const { left, right } = useIsSingleExercise() ? EXERCISE_CONTROLS : COURSE_CONTROLS;

  const renderSideButton = ({ icon, labelKey, eventType }: typeof left | typeof right): ReactElement => (
    <IconButton icon={icon} label={t(labelKey)} size={sizes.side} onPress={() => dispatch({ type: eventType })} />
  );

  return (
    <View style={styles.controls}>
      {renderSideButton(left)}
      <View style={styles.mainButtonRing}>
        <IconButton
          variant="primary"
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'player.resume' : 'player.pause')}
          size={sizes.main}
          onPress={() => dispatch(isPaused ? { type: 'resume' } : { type: 'pause', reason: 'user' })}
        />
      </View>
      {renderSideButton(right)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    marginTop: 'auto',
    paddingTop: 6,
  },
  mainButtonRing: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.primaryContainer },
}));
