import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RadioChips, type RadioChipsProps } from '@/components/ui/RadioChips';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/theme/metrics';

/** Takes one line, so that the courses above it stay in view while the user refines them. */
export function OptionalChoice<Value extends string | number>(props: RadioChipsProps<Value>): ReactElement {
  return (
    <Section title={props.label} titleVariant="overline">
      <RadioChips style={styles.chips} {...props} />
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
});
