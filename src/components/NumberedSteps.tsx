import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';
import { MAX_ICON_FONT_SCALE } from '@/theme/typography';

import { LineMarker } from './ui/LineMarker';
import { Text } from './ui/Text';

export const STEP_MARKER_SIZE = 26;

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  const styles = useStyles();
  const diameter = STEP_MARKER_SIZE * Math.min(useWindowDimensions().fontScale, MAX_ICON_FONT_SCALE);
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <LineMarker width={STEP_MARKER_SIZE}>
            <View style={[styles.number, { width: diameter, height: diameter }]}>
              <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_ICON_FONT_SCALE}>
                {index + 1}
              </Text>
            </View>
          </LineMarker>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  step: { flexDirection: 'row', gap: SPACING.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, paddingTop: 2 },
}));
