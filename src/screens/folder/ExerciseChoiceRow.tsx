import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PictureRow } from '@/components/PictureRow';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useCatalogueText } from '@/components/useCatalogueText';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n/useTranslation';

interface ExerciseChoiceRowProps {
  exercise: Exercise;
  isFavourite: boolean;
  /** How many items of the menu have this exercise. */
  itemCount: number;
  onSelect: (exercise: Exercise) => void;
}

export const ExerciseChoiceRow = memo(function ExerciseChoiceRow(props: ExerciseChoiceRowProps): ReactElement {
  const { exercise, isFavourite, itemCount, onSelect } = props;
  const { t, format } = useTranslation();
  const { getExerciseText, tags } = useCatalogueText();
  const hasLargeText = useHasLargeText();
  const addedLabel = useMemo(() => itemCount > 0 && t('folder.addedCount', { count: itemCount }), [t, itemCount]);
  return (
    <PictureRow
      exerciseId={exercise.id}
      title={getExerciseText(exercise.id).name}
      description={format.facts([
        hasLargeText && addedLabel,
        isFavourite && t('folder.favourite'),
        tags.difficulty[exercise.difficulty],
        format.duration(exercise.defaultSeconds),
      ])}
      trailing={
        addedLabel && !hasLargeText ? (
          <Badge variant="tonal" icon="checkBold" label={addedLabel} style={styles.badge} />
        ) : (
          <Icon isScalable name={addedLabel ? 'checkBold' : 'add'} size={24} color="primary" />
        )
      }
      onPress={() => onSelect(exercise)}
    />
  );
});

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', maxWidth: '40%' },
});
