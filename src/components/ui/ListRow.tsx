import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Icon } from './Icon';
import type { IconName } from './iconGlyphs';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  title: string;
  description?: string;
  icon?: IconName;
  /** A value, mark or chevron at the end. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, description, icon, trailing, isDestructive, onPress, style, ...touchableProps } = props;
  const content = (
    <>
      {icon && <Icon isScalable name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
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
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.row, props.disabled && styles.disabled, style]} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  disabled: { opacity: 0.5 },
  text: { flex: 1 },
});
