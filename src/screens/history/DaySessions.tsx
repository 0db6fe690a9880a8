import type { ReactElement } from 'react';

import { PictureRow } from '@/components/PictureRow';
import { SessionRow } from '@/components/SessionRow';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useSaveWithUndo } from '@/components/useSaveWithUndo';
import { parseLocalDate } from '@/domain/localDate';
import type { Session } from '@/domain/session';
import { useTranslation } from '@/i18n/useTranslation';
import { useHistoryStore } from '@/stores/hooks';
import { COURSE_TINTS } from '@/theme/colors';

interface DaySessionsProps {
  localDate: string;
  isToday: boolean;
  sessions: readonly Session[];
}

export function DaySessions({ localDate, isToday, sessions }: DaySessionsProps): ReactElement {
  const { t, format } = useTranslation();
  const saveSession = useHistoryStore((state) => state.saveSession);
  const deleteSession = useHistoryStore((state) => state.deleteSession);
  const saveWithUndo = useSaveWithUndo();
  const hasLargeText = useHasLargeText();

  const deleteWithUndo = (session: Session): void =>
    saveWithUndo({
      message: t('history.entryDeleted'),
      write: () => deleteSession(session.id),
      undo: () => saveSession(session),
    });

  return (
    <Section title={isToday ? t('history.today') : format.day(parseLocalDate(localDate))}>
      {sessions.map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          timeLabel={format.time(new Date(session.startedAt))}
          areActionsBelow={hasLargeText}
          onDelete={() => deleteWithUndo(session)}
        />
      ))}
      {sessions.length === 0 && (
        <Card isPadded={false}>
          <PictureRow
            exerciseId="seated-side-stretch"
            tint={COURSE_TINTS['relaxing-stretches']}
            pictureSize={64}
            title={t(isToday ? 'history.emptyTodayTitle' : 'history.emptyDayTitle')}
            description={t(isToday ? 'history.emptyTodayMessage' : 'history.emptyDayMessage')}
          />
        </Card>
      )}
    </Section>
  );
}
