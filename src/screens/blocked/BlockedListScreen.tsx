import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { useBlockRules } from '@/stores/hooks';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/theme/metrics';

import { AvoidedMovements } from './AvoidedMovements';
import { BlockedRow } from './BlockedRow';

export function BlockedListScreen({ navigation }: RootScreenProps<'BlockedList'>): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { blockedExerciseIds, avoidedMovementFlags } = useBlockRules();
  const exerciseIds = [...blockedExerciseIds];
  const emptyTitle = t(avoidedMovementFlags.length > 0 ? 'blocked.onlyAvoidedTitle' : 'blocked.emptyTitle');

  return (
    <Screen>
      <ScreenHeader title={t('common.blockedList')} onBack={() => navigation.goBack()} />
      <FlatList
        data={exerciseIds}
        keyExtractor={(exerciseId) => exerciseId}
        contentContainerStyle={[styles.content, { paddingBottom: SPACING.xxl + bottom }]}
        ListHeaderComponent={
          exerciseIds.length > 0 ? (
            <Text isHeading variant="overline" color="textSecondary">
              {t('common.exerciseCount', { count: exerciseIds.length })}
            </Text>
          ) : null
        }
        renderItem={({ item: exerciseId }) => (
          <BlockedRow exerciseId={exerciseId} onOpen={() => navigation.navigate('ExerciseDetail', { exerciseId })} />
        )}
        ListEmptyComponent={
          <EmptyState exerciseId="warrior-two" title={emptyTitle} message={t('blocked.emptyMessage')} />
        }
        ListFooterComponent={AvoidedMovements}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN_STYLE,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  footer: { marginTop: SPACING.lg },
});
