import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MenuSummary } from '@/components/menus/useMenuSummary';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import type { Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { RADIUS, SPACING } from '@/theme/metrics';

import { MenuCover } from './MenuCover';

interface MenuOverviewProps {
  menu: Menu;
  summary: MenuSummary;
  onAddExercises: () => void;
}

/** Everything above the editor's rows. */
export function MenuOverview({ menu, summary, onAddExercises }: MenuOverviewProps): ReactElement {
  const { t, format } = useTranslation();
  const { totalSeconds, skippedCount } = summary;
  return (
    <View style={styles.overview}>
      <MenuCover summary={summary} style={styles.cover} />
      <View style={styles.titles}>
        <Text isHeading variant="title">
          {menu.name}
        </Text>
        <WrapRow gap="compact">
          <Badge variant="tonal" icon="time" label={format.clock(totalSeconds)} />
          <Badge label={t('common.exerciseCount', { count: menu.items.length })} />
          {skippedCount > 0 && (
            <Badge variant="warning" icon="block" label={t('folder.skippedCount', { count: skippedCount })} />
          )}
        </WrapRow>
      </View>
      <Section
        title={t('folder.itemsTitle')}
        action={
          <Button
            variant="link"
            size="small"
            icon="add"
            label={t('folder.add')}
            aria-label={t('folder.addExercises')}
            onPress={onAddExercises}
          />
        }
      >
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('folder.itemsHint')}
        </Text>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
  cover: { height: 144, borderRadius: RADIUS.sheet },
  titles: { gap: SPACING.sm },
  hint: { marginTop: -6 },
});
