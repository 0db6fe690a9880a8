import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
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
          <Icon name="check" color="primary" />
          <Text style={styles.text}>{tip}</Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  // The padding and the gap align the icon and the text with those of the numbered steps.
  tip: { flexDirection: 'row', paddingLeft: 2, gap: SPACING.md + 2 },
  text: { flex: 1 },
});
