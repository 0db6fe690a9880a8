import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BackdropCircle } from '@/components/BackdropCircle';
import type { MenuSummary } from '@/components/menus/useMenuSummary';
import { TrainerPicture } from '@/components/TrainerPicture';
import { SPACING } from '@/theme/metrics';

interface MenuCoverProps {
  summary: MenuSummary;
  /** The height and corner radius. */
  style: StyleProp<ViewStyle>;
}

const MAX_PICTURE_COUNT = 3;
const CIRCLE_DIAMETER = 240;

/** The first exercises of a menu, side by side on its tint. */
export function MenuCover({ summary, style }: MenuCoverProps): ReactElement {
  return (
    <View style={[styles.cover, { backgroundColor: summary.tint }, style]}>
      <BackdropCircle diameter={CIRCLE_DIAMETER} style={styles.circle} />
      {summary.coverExerciseIds.slice(0, MAX_PICTURE_COUNT).map((exerciseId) => (
        <TrainerPicture key={exerciseId} exerciseId={exerciseId} inset={SPACING.sm} style={styles.picture} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', justifyContent: 'center', overflow: 'hidden', paddingHorizontal: SPACING.sm },
  circle: { top: SPACING.md },
  picture: { flex: 1 },
});
