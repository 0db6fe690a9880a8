import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { THUMBNAILS } from '@/catalogue/thumbnails';
import { BackdropCircle } from '@/components/BackdropCircle';
import type { MenuSummary } from '@/components/menus/useMenuSummary';
import { TrainerImage } from '@/components/TrainerImage';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { SPACING } from '@/theme/metrics';

interface MenuCoverProps {
  summary: MenuSummary;
  /** The height and corner radius. */
  style: StyleProp<ViewStyle>;
}

const MAX_PICTURE_COUNT = { upright: 3, withWide: 2 };
const MIN_WIDE_ASPECT_RATIO = 1.3;
const CIRCLE_DIAMETER = 240;

function isWidePicture(exerciseId: string): boolean {
  return (THUMBNAILS[exerciseId]?.aspectRatio ?? 1) >= MIN_WIDE_ASPECT_RATIO;
}

/** A figure on the floor is limited by its width, so a cover with one shows fewer pictures. */
function selectPictureIds(exerciseIds: readonly string[]): string[] {
  const firstIds = exerciseIds.slice(0, MAX_PICTURE_COUNT.upright);
  return firstIds.some(isWidePicture) ? firstIds.slice(0, MAX_PICTURE_COUNT.withWide) : firstIds;
}

/** The first exercises of a menu, side by side on its tint. */
export function MenuCover({ summary, style }: MenuCoverProps): ReactElement {
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: summary.tint }, style]}>
      <BackdropCircle diameter={CIRCLE_DIAMETER} style={styles.circle} />
      {selectPictureIds(summary.coverExerciseIds).map((exerciseId) => (
        <DeferredContent
          key={exerciseId}
          itemId={exerciseId}
          renderContent={(id) => <TrainerImage exerciseId={id} inset={SPACING.sm} />}
          style={isWidePicture(exerciseId) ? styles.widePicture : styles.picture}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', justifyContent: 'center', overflow: 'hidden', paddingHorizontal: SPACING.sm },
  circle: { top: SPACING.md },
  picture: { flex: 1 },
  widePicture: { flex: 2 },
});
