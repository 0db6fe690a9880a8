import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Chip } from './Chip';

export interface RadioChipsProps<Value> {
  /** Read by screen readers. */
  label: string;
  /** The label of the chip that selects null. */
  anyLabel: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
  style?: StyleProp<ViewStyle>;
}

/** One scrolling line of chips, with the page padding, that selects one value or none. */
export function RadioChips<Value extends string | number>(props: RadioChipsProps<Value>): ReactElement {
  const { label, anyLabel, values, getLabel, selectedValue, onSelect, style } = props;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={style}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {[null, ...values].map((value) => (
          <Chip
            key={String(value)}
            role="radio"
            label={value === null ? anyLabel : getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The vertical padding contains the chips' hit slop.
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
