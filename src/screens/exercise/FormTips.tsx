import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STEP_MARKER_SIZE } from '@/components/NumberedSteps';
import { Icon } from '@/components/ui/Icon';
import { LineMarker } from '@/components/ui/LineMarker';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

export function FormTips({ tips }: { tips: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('common.formTips')}>
      {tips.map((tip) => (
        <View key={tip} style={styles.tip}>
          <LineMarker width={STEP_MARKER_SIZE}>
            <Icon isScalable name="check" color="primary" />
          </LineMarker>
          <Text style={styles.text}>{tip}</Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
