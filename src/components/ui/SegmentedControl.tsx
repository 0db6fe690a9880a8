import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** The labels share one line, so they grow less than other text. */
const MAX_LABEL_FONT_SCALE = 1.3;

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const { segments, selectedValue, onSelect } = props;
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={SPACING.xs}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', padding: SPACING.xs, borderRadius: RADIUS.sheet, backgroundColor: colors.raised },
  segment: { flex: 1, justifyContent: 'center', minHeight: 40, padding: SPACING.sm, borderRadius: RADIUS.sheet },
  selected: { backgroundColor: colors.primary },
}));
