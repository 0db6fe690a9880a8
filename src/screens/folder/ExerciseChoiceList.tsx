import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ResultList, type ResultListHandle } from '@/components/ui/ResultList';
import { useTextSearch } from '@/components/useTextSearch';
import { isBlocked } from '@/domain/blocking';
import type { Exercise } from '@/domain/exercise';
import type { Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { useBlockRules, usePreferenceStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { ExerciseChoiceRow } from './ExerciseChoiceRow';

const INITIAL_ROW_COUNT = 9;

function NoMatches({ blockedCount }: { blockedCount: number }): ReactElement {
  const { t } = useTranslation();
  const [title, message] =
    blockedCount > 0
      ? [t('search.onlyBlockedTitle'), t('search.onlyBlockedMessage', { count: blockedCount })]
      : [t('search.noResults'), t('folder.tryAnotherName')];
  return <EmptyState exerciseId="seated-trunk-turn" title={title} message={message} />;
}

interface ExerciseChoiceListProps {
  menu: Menu;
  query: string;
  onSelect: (exercise: Exercise) => void;
}

/** The unblocked exercises that match `query`, favourites first. */
export function ExerciseChoiceList({ menu, query, onSelect }: ExerciseChoiceListProps): ReactElement {
  const favouriteIds = usePreferenceStore((state) => state.favouriteIds);
  const favouriteIdSet = useMemo(() => new Set(favouriteIds), [favouriteIds]);
  const rules = useBlockRules();
  const matches = useTextSearch(query);
  const unblockedMatches = matches.filter((exercise) => !isBlocked(exercise, rules));
  const exercises = [
    ...unblockedMatches.filter(({ id }) => favouriteIdSet.has(id)),
    ...unblockedMatches.filter(({ id }) => !favouriteIdSet.has(id)),
  ];

  const listRef = useRef<ResultListHandle<Exercise>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  return (
    <ResultList
      ref={listRef}
      data={exercises}
      initialRowCount={INITIAL_ROW_COUNT}
      contentContainerStyle={styles.rows}
      ListEmptyComponent={<NoMatches blockedCount={matches.length} />}
      renderItem={({ item: exercise }) => (
        <ExerciseChoiceRow
          exercise={exercise}
          isFavourite={favouriteIdSet.has(exercise.id)}
          itemCount={menu.items.filter((item) => item.exerciseId === exercise.id).length}
          onSelect={onSelect}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACING.sm },
});
