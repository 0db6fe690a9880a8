import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COURSE_TINTS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { TrainerPicture } from './TrainerPicture';
import { Text } from './ui/Text';

interface EmptyStateProps {
  /** The exercise whose picture illustrates the state. A full-body picture suits the round frame. */
  exerciseId: string;
  title: string;
  message?: string;
  tint?: string;
  /** What to do next, usually one button. */
  children?: ReactNode;
}

/** In a shorter window, the regular picture would push the action out of view. */
const MIN_REGULAR_HEIGHT = 640;

export function EmptyState({ exerciseId, title, message, tint, children }: EmptyStateProps): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <TrainerPicture
        exerciseId={exerciseId}
        inset={isCompact ? SPACING.sm : SPACING.lg}
        style={[
          styles.picture,
          isCompact && styles.compactPicture,
          { backgroundColor: tint ?? COURSE_TINTS['loosening-up'] },
        ]}
      />
      <Text isHeading variant="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', alignSelf: 'center', maxWidth: 360, padding: SPACING.xxl, gap: SPACING.sm },
  compactContainer: { paddingVertical: SPACING.sm },
  picture: { width: 148, height: 148, marginBottom: SPACING.sm, borderRadius: RADIUS.pill },
  compactPicture: { width: 88, height: 88, marginBottom: 0 },
  actions: { marginTop: SPACING.sm, gap: SPACING.sm },
});
