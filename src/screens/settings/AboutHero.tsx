import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COURSES } from '@/catalogue/courses';
import { EXERCISES } from '@/catalogue/exercises';
import { TrainerPicture } from '@/components/TrainerPicture';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useTranslation } from '@/i18n/useTranslation';
import { useServices } from '@/stores/hooks';
import { COURSE_TINTS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

const APP_NAME = 'Yururi';

const CATALOGUE_COUNTS = [
  { key: 'exercises', count: EXERCISES.length },
  { key: 'videos', count: EXERCISES.filter((exercise) => exercise.videoId !== null).length },
  { key: 'courses', count: COURSES.length },
] as const;

export function AboutHero(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().configuration;
  const hasLargeText = useHasLargeText();
  return (
    <Card isPadded={false}>
      <View style={styles.banner}>
        <View style={styles.names}>
          <Text variant="display" color="onPicture">
            {APP_NAME}
          </Text>
          <Text variant="bodyStrong" color="onPicture">
            {t('settings.about.subtitle')}
          </Text>
          <Text variant="caption" color="onPictureSecondary">
            {t('settings.about.version', { version: appVersion })}
          </Text>
        </View>
        <TrainerPicture
          exerciseId="arm-sweep-breathing"
          inset={hasLargeText ? SPACING.xs : SPACING.md}
          style={hasLargeText ? styles.narrowPicture : styles.picture}
        />
      </View>
      <View style={styles.counts}>
        {CATALOGUE_COUNTS.map(({ key, count }) => (
          <View key={key} accessible style={styles.count}>
            <Text variant="title">{count}</Text>
            <Text variant="caption" color="textSecondary" align="center">
              {t(`settings.about.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', minHeight: 176, backgroundColor: COURSE_TINTS['loosening-up'] },
  names: { flex: 3, justifyContent: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl, paddingLeft: SPACING.xl },
  picture: { flex: 2 },
  narrowPicture: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.lg },
  count: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});
