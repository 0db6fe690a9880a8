import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findExercise } from '@/catalogue/exercises';
import { ExerciseGrid, type ExerciseGridHandle } from '@/components/ExerciseGrid';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useExerciseActions } from '@/components/useExerciseActions';
import { useTranslation } from '@/i18n/useTranslation';
import { usePreferenceStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

function UnknownFavourite({ exerciseId }: { exerciseId: string }): ReactElement {
  const { t } = useTranslation();
  const { toggleFavourite } = useExerciseActions();
  const name = t('common.unknownExercise');
  return (
    <Card isPadded={false}>
      <ListRow
        icon="info"
        title={name}
        style={styles.unknownRow}
        trailing={
          <IconButton
            variant="plain"
            icon="delete"
            label={t('common.removeFavourite', { name })}
            onPress={() => toggleFavourite(exerciseId)}
          />
        }
      />
    </Card>
  );
}

export function FavouriteGrid(): ReactElement {
  const { t } = useTranslation();
  const favouriteIds = usePreferenceStore((state) => state.favouriteIds);
  const exercises = useMemo(() => favouriteIds.flatMap((exerciseId) => findExercise(exerciseId) ?? []), [favouriteIds]);
  const unknownIds = favouriteIds.filter((exerciseId) => !findExercise(exerciseId));
  const gridRef = useRef<ExerciseGridHandle>(null);
  useScrollToTop(gridRef);

  return (
    <ExerciseGrid
      ref={gridRef}
      exercises={exercises}
      header={
        <View style={styles.header}>
          <Text variant="subheading">{t('common.exerciseCount', { count: favouriteIds.length })}</Text>
          {unknownIds.map((exerciseId) => (
            <UnknownFavourite key={exerciseId} exerciseId={exerciseId} />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: 6 },
  unknownRow: { paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
});
