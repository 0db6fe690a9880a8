import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { attemptMenuWrite } from '@/components/menus/menuWrite';
import { useMenuSummary } from '@/components/menus/useMenuSummary';
import { SearchField } from '@/components/SearchField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTextSearch } from '@/components/useTextSearch';
import { isBlocked } from '@/domain/blocking';
import type { Exercise } from '@/domain/exercise';
import { createMenuStep, type Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { useBlockRules, useMenuStore, usePreferenceStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { ExerciseChoiceRow } from './ExerciseChoiceRow';

const INITIAL_ROW_COUNT = 9;
/** The facts share one line with the Done button, so they grow less than other text. */
const MAX_FACTS_FONT_SCALE = 1.3;

function NoMatches({ blockedCount }: { blockedCount: number }): ReactElement {
  const { t } = useTranslation();
  const [title, message] =
    blockedCount > 0
      ? [t('search.onlyBlockedTitle'), t('search.onlyBlockedMessage', { count: blockedCount })]
      : [t('search.noResults'), t('folder.tryAnotherName')];
  return <EmptyState exerciseId="seated-trunk-turn" title={title} message={message} />;
}

export function ExercisePickerSheet({ menu, onClose }: { menu: Menu; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const addItem = useMenuStore((state) => state.addItem);
  const favouriteIds = usePreferenceStore((state) => state.favouriteIds);
  const rules = useBlockRules();
  const { facts } = useMenuSummary(menu);
  const [query, setQuery] = useState('');
  const [failureMessage, setFailureMessage] = useState<string>();
  const listRef = useRef<FlatList<Exercise>>(null);

  const matches = useTextSearch(query);
  const isFavourite = (exercise: Exercise): boolean => favouriteIds.includes(exercise.id);
  const unblockedMatches = matches.filter((exercise) => !isBlocked(exercise, rules));
  const exercises = [
    ...unblockedMatches.filter(isFavourite),
    ...unblockedMatches.filter((match) => !isFavourite(match)),
  ];

  function changeQuery(typedQuery: string): void {
    setQuery(typedQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function addExercise(exercise: Exercise): void {
    const outcome = attemptMenuWrite(() => addItem(menu.id, createMenuStep(exercise)), t);
    setFailureMessage(outcome.isOk ? undefined : outcome.message);
    if (outcome.isOk) AccessibilityInfo.announceForAccessibility(t('folder.addedTo', { name: menu.name }));
  }

  return (
    <Sheet
      isVisible
      isScrollable={false}
      title={t('folder.addExercises')}
      onClose={onClose}
      footer={
        <>
          {failureMessage !== undefined && <Notice tone="error" messages={[failureMessage]} />}
          <View style={styles.footer}>
            <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FACTS_FONT_SCALE} style={styles.facts}>
              {facts}
            </Text>
            <Button label={t('common.done')} onPress={onClose} style={styles.doneButton} />
          </View>
        </>
      }
    >
      <View style={styles.search}>
        <SearchField hasQuery={query !== ''} onChangeQuery={changeQuery} />
      </View>
      <FlatList
        ref={listRef}
        data={exercises}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        ListEmptyComponent={<NoMatches blockedCount={matches.length} />}
        renderItem={({ item: exercise }) => (
          <ExerciseChoiceRow
            exercise={exercise}
            isFavourite={isFavourite(exercise)}
            itemCount={menu.items.filter((item) => item.exerciseId === exercise.id).length}
            onPress={() => addExercise(exercise)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  rows: { paddingHorizontal: SPACING.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  facts: { flex: 1 },
  doneButton: { minWidth: '38%' },
});
