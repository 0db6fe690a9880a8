import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AddToMenuSheet } from '@/components/menus/AddToMenuSheet';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/iconGlyphs';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { WrapRow } from '@/components/ui/WrapRow';
import { useExerciseActions } from '@/components/useExerciseActions';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n/useTranslation';
import { usePreferenceStore } from '@/stores/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';

import { StartButton } from './StartButton';

/** The footer is pinned, so these labels grow less than other text and leave room for the steps. */
const MAX_LABEL_FONT_SCALE = 1.3;

function ActionButton({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable onPress={onPress} style={[styles.action, !hasLargeText && styles.narrowAction]}>
      <Icon name={icon} size={24} />
      <Text variant="badge" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ExerciseActions({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const { blockExercise, unblockExercise } = useExerciseActions();
  const isBlocked = usePreferenceStore((state) => state.blockedIds.has(exercise.id));
  const [isAddingToMenu, setIsAddingToMenu] = useState(false);
  return (
    <ScreenFooter>
      <WrapRow gap="tight" style={styles.row}>
        <ActionButton
          icon={isBlocked ? 'restart' : 'block'}
          label={t(isBlocked ? 'common.unblock' : 'common.block')}
          onPress={() => (isBlocked ? unblockExercise : blockExercise)(exercise.id)}
        />
        <ActionButton icon="addToMenu" label={t('exercise.addToMenu')} onPress={() => setIsAddingToMenu(true)} />
        <StartButton exercise={exercise} />
      </WrapRow>
      <AddToMenuSheet exerciseId={exercise.id} isVisible={isAddingToMenu} onClose={() => setIsAddingToMenu(false)} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-evenly' },
  action: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    minWidth: 60,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  // A long label wraps, so that Start stays on the same line.
  narrowAction: { maxWidth: 100 },
});
