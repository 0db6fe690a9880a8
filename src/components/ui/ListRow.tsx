import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { getMaxFontScale } from '@/theme/typography';

import { Icon } from './Icon';
import type { IconName } from './iconGlyphs';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  title: string;
  description?: string;
  icon?: IconName;
  /** A value, mark or chevron at the end. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** Window width divided by the font scale. Below it, a long word of the title does not fit beside the icon. */
const MIN_WIDTH_FOR_ICON = 180;

export function ListRow(props: ListRowProps): ReactElement {
  const { title, description, icon, trailing, isDestructive, onPress, style, ...touchableProps } = props;
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcon = width / Math.min(fontScale, getMaxFontScale('bodyStrong')) >= MIN_WIDTH_FOR_ICON;
  // Between an icon and a switch, large text would have room for only a word or two on each line.
  const isDescriptionBelow = useHasLargeText() && icon !== undefined;
  const descriptionText = description !== undefined && (
    <Text variant="caption" color="textSecondary" style={styles.description}>
      {description}
    </Text>
  );
  const rowStyle = [styles.row, isDescriptionBelow && styles.wrappingRow];
  const content = (
    <>
      {icon && hasRoomForIcon && <Icon isScalable name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {!isDescriptionBelow && descriptionText}
      </View>
      {trailing}
      {isDescriptionBelow && descriptionText}
    </>
  );
  if (!onPress) return <View style={[rowStyle, style]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[rowStyle, props.disabled && styles.disabled, style]} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center' },
  description: { width: '100%' },
  disabled: { opacity: 0.5 },
  text: { flex: 1 },
});
