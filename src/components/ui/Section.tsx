import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Text } from './Text';

interface SectionProps {
  title: string;
  /** `overline` is the quieter title for groups of settings or filters. */
  titleVariant?: 'heading' | 'overline';
  /** A small link button at the end of the title line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, titleVariant = 'heading', action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <Text
          isHeading
          variant={titleVariant}
          color={titleVariant === 'overline' ? 'textSecondary' : 'text'}
          style={styles.title}
        >
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  // The button's padding overlaps the gaps around the title, so the line is no taller than one without an action.
  action: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
