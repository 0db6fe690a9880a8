import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { WrapRow } from '@/components/ui/WrapRow';
import { REST_EXTENSION_SECONDS } from '@/domain/player/timing';
import { useTranslation } from '@/i18n/useTranslation';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { CountdownRing } from './CountdownRing';
import { FadeIn } from './FadeIn';
import { RunNotices } from './RunNotices';
import { StepCautions, useHasUndismissedCautions } from './StepCautions';
import type { StepSheetKind } from './StepSheet';
import { UpcomingStepTitles } from './UpcomingStepTitles';
import { usePlayerLayout } from './usePlayerLayout';
import { useCurrentExercise, useDispatch, useIsSingleExercise, useRunState } from './useRunState';

/** Titles that share their line with the ring do not scroll, so they grow less. */
const MAX_TITLE_FONT_SCALE = { pinned: 1.2, scrolling: 1.5 };

/** What comes after the rest or countdown, and how to get into position for it. */
export function PreparationPanel({ onOpenSheet }: { onOpenSheet: (kind: StepSheetKind) => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isLandscape, ringPosition, areActionsFirst } = usePlayerLayout();
  const exercise = useCurrentExercise();
  const isResting = useRunState((state) => state.phase.kind === 'resting');
  const isSingleExercise = useIsSingleExercise();
  const hasUndismissedCautions = useHasUndismissedCautions(exercise.id);
  const dispatch = useDispatch();

  const isCardBottom = ringPosition === 'aboveVideo';
  const actions = (
    <WrapRow style={!areActionsFirst && styles.pinnedActions}>
      <Chip
        icon="add"
        label={t(isResting ? 'player.moreRest' : 'player.moreTime', { seconds: REST_EXTENSION_SECONDS })}
        onPress={() => dispatch({ type: 'extendRest' })}
      />
      {isSingleExercise ? (
        <Chip icon="skipForward" label={t('player.startNow')} onPress={() => dispatch({ type: 'skip' })} />
      ) : (
        <Chip icon="howTo" label={t('player.howTo')} onPress={() => onOpenSheet('howTo')} />
      )}
    </WrapRow>
  );

  return (
    <FadeIn style={[styles.panel, isLandscape && styles.row]}>
      {ringPosition === 'besideDetails' && <CountdownRing />}
      {ringPosition === 'besideTitles' && (
        <View style={styles.titleRow}>
          <UpcomingStepTitles maxFontScale={MAX_TITLE_FONT_SCALE.pinned} />
          <CountdownRing />
        </View>
      )}
      <ScrollView
        persistentScrollbar
        style={[isLandscape && styles.rowScrollView, isCardBottom && styles.cardBottom]}
        contentContainerStyle={[styles.content, isCardBottom && styles.cardContent]}
      >
        {ringPosition !== 'besideTitles' && <UpcomingStepTitles maxFontScale={MAX_TITLE_FONT_SCALE.scrolling} />}
        {areActionsFirst && actions}
        <RunNotices />
        {hasUndismissedCautions && !isSingleExercise && <StepCautions isDismissible exerciseId={exercise.id} />}
      </ScrollView>
      {!areActionsFirst && actions}
    </FadeIn>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { flexShrink: 1 },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.lg },
  rowScrollView: { flex: 1 },
  content: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  cardContent: { paddingHorizontal: 14, paddingTop: SPACING.md, paddingBottom: 14 },
  cardBottom: {
    marginBottom: SPACING.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  pinnedActions: { justifyContent: 'center', paddingTop: 6, paddingBottom: SPACING.xs },
}));
