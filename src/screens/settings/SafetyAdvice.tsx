import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { ColorRole } from '@/components/ui/colorRole';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/iconGlyphs';
import { LineMarker } from '@/components/ui/LineMarker';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { MessageKey } from '@/i18n/messages';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

interface Advice {
  icon: IconName;
  color: ColorRole;
  titleKey: MessageKey;
  signKeys: readonly MessageKey[];
}

/** Most urgent first. */
const ADVICE: readonly Advice[] = [
  {
    icon: 'error',
    color: 'danger',
    titleKey: 'settings.about.emergency.title',
    signKeys: ['settings.about.emergency.chest', 'settings.about.emergency.nerves', 'settings.about.emergency.legs'],
  },
  {
    icon: 'caution',
    color: 'warning',
    titleKey: 'settings.about.seeDoctor.title',
    signKeys: ['settings.about.seeDoctor.joints', 'settings.about.seeDoctor.back', 'settings.about.seeDoctor.knee'],
  },
  {
    icon: 'doctor',
    color: 'primary',
    titleKey: 'settings.about.askFirst.title',
    signKeys: [
      'settings.about.askFirst.conditions',
      'settings.about.askFirst.recovery',
      'settings.about.askFirst.bonesAndEyes',
      'settings.about.askFirst.pregnancy',
    ],
  },
];

const BULLET = '•';
const MARKER_WIDTH = 22;

export function SafetyAdvice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.about.safety')}>
      <Text color="textSecondary">{t('settings.about.notTreatment')}</Text>
      {ADVICE.map(({ icon, color, titleKey, signKeys }) => (
        <Card key={titleKey}>
          <View style={styles.line}>
            <LineMarker width={MARKER_WIDTH}>
              <Icon isScalable name={icon} color={color} />
            </LineMarker>
            <Text isHeading variant="bodyStrong" color={color} style={styles.text}>
              {t(titleKey)}
            </Text>
          </View>
          {signKeys.map((signKey) => (
            <View key={signKey} style={styles.line}>
              <LineMarker width={MARKER_WIDTH}>
                <Text aria-hidden color={color}>
                  {BULLET}
                </Text>
              </LineMarker>
              <Text style={styles.text}>{t(signKey)}</Text>
            </View>
          ))}
        </Card>
      ))}
      <Text color="textSecondary">{t('settings.about.everyday')}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
