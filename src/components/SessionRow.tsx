import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '@/domain/session';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

import { PictureRow } from './PictureRow';
import { Card } from './ui/Card';
import { IconButton } from './ui/IconButton';
import { useRunSource } from './useRunSource';

interface SessionRowProps {
  session: Session;
  /** When it took place: a day or a time. */
  timeLabel: string;
  /** Gives the text the row's full width. */
  areActionsBelow?: boolean;
  onDelete?: () => void;
}

/** Stands for a source that has no picture: a deleted or empty menu. */
const DEFAULT_COVER_EXERCISE_ID = 'march-in-place';

export function SessionRow({ session, timeLabel, areActionsBelow, onDelete }: SessionRowProps): ReactElement {
  const { t, format } = useTranslation();
  const source = useRunSource(session);
  const title = source?.title ?? session.title;
  const description = format.facts([
    timeLabel,
    format.duration(session.completedSeconds),
    !session.finished && t('history.unfinished'),
    !source && t('history.sourceMissing'),
  ]);
  const actions = (
    <>
      {onDelete && (
        <IconButton variant="plain" icon="delete" label={t('history.deleteEntry', { title })} onPress={onDelete} />
      )}
      {source && (
        <IconButton
          variant="tonal"
          size={44}
          icon="play"
          label={t('history.playAgain', { title })}
          onPress={source.play}
        />
      )}
    </>
  );
  return (
    <Card isPadded={false}>
      <PictureRow
        exerciseId={source?.coverExerciseId ?? DEFAULT_COVER_EXERCISE_ID}
        tint={source?.tint}
        title={title}
        description={description}
        actions={!areActionsBelow && actions}
        onPress={source?.open}
      />
      {areActionsBelow && <View style={styles.actionRow}>{actions}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  actionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
