import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

const PICTURE_SIZE = 148;

export function EmptyState({ exerciseId, title, message, tint, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <TrainerPicture
        exerciseId={exerciseId}
        inset={SPACING.lg}
        style={[styles.picture, { backgroundColor: tint ?? COURSE_TINTS['loosening-up'] }]}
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
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, marginBottom: SPACING.sm, borderRadius: RADIUS.pill },
  actions: { marginTop: SPACING.sm, gap: SPACING.sm },
});
