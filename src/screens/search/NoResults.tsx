import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/i18n/useTranslation';
import { useSearchStore } from '@/stores/hooks';
import { COURSE_TINTS } from '@/theme/colors';

const PICTURE_EXERCISE_ID = 'squat';

export function NoResults({ hiddenCount }: { hiddenCount: number }): ReactElement {
  const { t } = useTranslation();
  const replaceFilters = useSearchStore((state) => state.replaceFilters);
  const setShowingBlocked = useSearchStore((state) => state.setShowingBlocked);
  const resetProps = { label: t('search.reset'), onPress: () => replaceFilters({}) };

  if (hiddenCount === 0) {
    return (
      <EmptyState exerciseId={PICTURE_EXERCISE_ID} title={t('search.noMatch')}>
        <Button icon="restart" {...resetProps} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      exerciseId={PICTURE_EXERCISE_ID}
      tint={COURSE_TINTS['morning-wake-up']}
      title={t('search.onlyBlockedTitle')}
      message={t('search.onlyBlockedMessage', { count: hiddenCount })}
    >
      <Button label={t('search.revealBlocked')} onPress={() => setShowingBlocked(true)} />
      <Button variant="link" {...resetProps} />
    </EmptyState>
  );
}
