import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { useCatalogueText } from '@/components/useCatalogueText';
import { listExtraEquipmentIds } from '@/domain/exercise';
import { getStep } from '@/domain/player/playerState';
import { REST_EXTENSION_SECONDS } from '@/domain/player/timing';
import { useTranslation } from '@/i18n/useTranslation';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { CountdownRing } from './CountdownRing';
import { FadeIn } from './FadeIn';
import { RunNotices } from './RunNotices';
import { StepCautions, useHasUndismissedCautions } from './StepCautions';
import type { StepSheetKind } from './StepSheet';
import { usePlayerLayout } from './usePlayerLayout';
import { useDispatch, useIsSingleExercise, useRunState } from './useRunState';

/** What comes after the rest or countdown, and how to get into position for it. */
export function PreparationPanel({ onOpenSheet }: { onOpenSheet: (kind: StepSheetKind) => void }): ReactElement {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const { getExerciseText, tags } = useCatalogueText();
  const { isLandscape } = usePlayerLayout();
  const { exercise, seconds } = useRunState(getStep);
  const isResting = useRunState((state) => state.phase.kind === 'resting');
  const isSingleExercise = useIsSingleExercise();
  const hasUndismissedCautions = useHasUndismissedCautions(exercise.id);
  const dispatch = useDispatch();

  const equipmentLabels = listExtraEquipmentIds(exercise).map((equipmentId) => tags.equipment[equipmentId]);

  return (
    <FadeIn style={[styles.panel, isLandscape && styles.row]}>
      {isLandscape && <CountdownRing />}
      <ScrollView
        persistentScrollbar
        style={isLandscape && styles.rowScrollView}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.details, !isLandscape && styles.cardBottom]}>
          <View style={styles.titles}>
            <Text variant="overline" color="textSecondary">
              {format.facts([t('player.nextUp'), format.duration(seconds)])}
            </Text>
            <Text isHeading variant="heading" maxFontSizeMultiplier={1.5}>
              {getExerciseText(exercise.id).name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {format.facts([tags.posture[exercise.posture], ...equipmentLabels])}
            </Text>
          </View>
          <RunNotices />
          {hasUndismissedCautions && !isSingleExercise && <StepCautions isDismissible exerciseId={exercise.id} />}
        </View>
        <WrapRow style={!isLandscape && styles.centred}>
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
      </ScrollView>
    </FadeIn>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { flexShrink: 1 },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.lg },
  rowScrollView: { flex: 1 },
  content: { gap: 10, paddingBottom: SPACING.xs },
  details: { gap: SPACING.sm },
  cardBottom: {
    padding: 14,
    paddingTop: SPACING.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  titles: { gap: 1 },
  centred: { justifyContent: 'center' },
}));
