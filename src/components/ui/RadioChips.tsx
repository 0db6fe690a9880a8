import { memo, type ReactElement } from 'react';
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

interface RadioChipProps<Value> {
  value: Value;
  label: string;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

function RadioChip<Value>({ value, label, isSelected, onSelect }: RadioChipProps<Value>): ReactElement {
  return <Chip role="radio" label={label} isSelected={isSelected} onPress={() => onSelect(value)} />;
}

/** With a constant `onSelect`, a selection renders two chips. The cast restores the type parameter that `memo` drops. */
const MemoizedRadioChip = memo(RadioChip) as typeof RadioChip;

/** One scrolling line of chips, with the page padding, that selects one value or none. */
export function RadioChips<Value extends string | number>(props: RadioChipsProps<Value>): ReactElement {
  const { label, anyLabel, values, getLabel, selectedValue, onSelect, style } = props;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={style}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {[null, ...values].map((value) => (
          <MemoizedRadioChip
            key={String(value)}
            value={value}
            label={value === null ? anyLabel : getLabel(value)}
            isSelected={value === selectedValue}
            onSelect={onSelect}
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
