import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MenuSummary } from '@/components/menus/useMenuSummary';
import { TrainerPicture } from '@/components/TrainerPicture';
import { PICTURE_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

interface MenuCoverProps {
  summary: MenuSummary;
  /** The height and corner radius. */
  style: StyleProp<ViewStyle>;
}

const MAX_PICTURE_COUNT = 3;
const HALO_SIZE = 240;

/** The first exercises of a menu, side by side on its tint. */
export function MenuCover({ summary, style }: MenuCoverProps): ReactElement {
  return (
    <View style={[styles.cover, { backgroundColor: summary.tint }, style]}>
      <View style={styles.halo} />
      {summary.coverExerciseIds.slice(0, MAX_PICTURE_COUNT).map((exerciseId) => (
        <TrainerPicture key={exerciseId} exerciseId={exerciseId} inset={SPACING.sm} style={styles.picture} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', justifyContent: 'center', overflow: 'hidden', paddingHorizontal: SPACING.sm },
  halo: {
    position: 'absolute',
    top: SPACING.md,
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: PICTURE_COLORS.halo,
  },
  picture: { flex: 1 },
});
