import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { Text } from './ui/Text';

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const NUMBER_SIZE = 26;

const useStyles = createStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  step: { flexDirection: 'row', gap: SPACING.md },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, paddingTop: 2 },
}));
