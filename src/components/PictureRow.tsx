import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';

import { PictureTile } from './PictureTile';
import { Text } from './ui/Text';
import { TouchableCell } from './ui/TouchableCell';

interface PictureRowProps {
  exerciseId: string;
  title: string;
  description?: string;
  tint?: string;
  pictureSize?: number;
  /** Dims the picture and strikes the title through. */
  isSkipped?: boolean;
  /** A value or chevron inside the pressable area. */
  trailing?: ReactNode;
  /** Controls beside the pressable area. */
  actions?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A row for an exercise, course or menu. Put it in a `Card` with `isPadded={false}`, or use it bare in a list. */
export function PictureRow(props: PictureRowProps): ReactElement {
  const { exerciseId, title, description, tint, pictureSize, isSkipped, trailing, actions, onPress, style } = props;
  const content = (
    <>
      <PictureTile exerciseId={exerciseId} size={pictureSize} tint={tint} isDimmed={isSkipped} />
      <View style={styles.text}>
        <Text variant="subheading" color={isSkipped ? 'textSecondary' : 'text'} style={isSkipped && styles.skipped}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <TouchableCell onPress={onPress} style={styles.main}>
          {content}
        </TouchableCell>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: 2 },
  skipped: { textDecorationLine: 'line-through' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
});
