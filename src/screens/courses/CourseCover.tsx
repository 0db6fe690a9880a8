import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackdropCircle } from '@/components/BackdropCircle';
import { TrainerPicture } from '@/components/TrainerPicture';
import type { Course } from '@/domain/course';
import { SPACING } from '@/theme/metrics';

export function CourseCover({ course, height }: { course: Course; height: number }): ReactElement {
  return (
    <View style={styles.cover}>
      <BackdropCircle diameter={height} style={styles.circle} />
      <TrainerPicture exerciseId={course.coverExerciseId} inset={SPACING.xl} style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center' },
  circle: { top: SPACING.lg },
  picture: { flex: 1, width: '80%' },
});
