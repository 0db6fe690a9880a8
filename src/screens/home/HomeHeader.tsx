import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getTimeOfDay } from '@/domain/timeOfDay';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';
import { getMaxFontScale } from '@/theme/typography';

const NOON_HOUR = 12;

export function HomeHeader({ date }: { date: Date }): ReactElement {
  const { t, format } = useTranslation();
  const navigation = useNavigation();
  const timeOfDay = getTimeOfDay(date);
  // The afternoon's recommendations start before noon, when "Good afternoon" would be wrong.
  const greeting = timeOfDay === 'afternoon' && date.getHours() < NOON_HOUR ? 'lateMorning' : timeOfDay;
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={getMaxFontScale('title')}>
          {format.day(date)}
        </Text>
        <Text isHeading variant="title">
          {t(`home.greeting.${greeting}`)}
        </Text>
      </View>
      <IconButton icon="settings" label={t('common.settings')} onPress={() => navigation.navigate('Settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
