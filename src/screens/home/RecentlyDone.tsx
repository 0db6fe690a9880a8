import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PictureRow } from '@/components/PictureRow';
import { SessionRow } from '@/components/SessionRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { addDays, parseLocalDate } from '@/domain/localDate';
import { useTranslation } from '@/i18n/useTranslation';
import { useHistoryStore } from '@/stores/hooks';
import { COURSE_TINTS } from '@/theme/colors';

export function RecentlyDone({ today }: { today: string }): ReactElement {
  const { t, format } = useTranslation();
  const navigation = useNavigation();
  const recentSessions = useHistoryStore((state) => state.recentSessions);

  const getDayLabel = (localDate: string): string => {
    if (localDate === today) return t('history.today');
    return localDate === addDays(today, -1) ? t('history.yesterday') : format.date(parseLocalDate(localDate));
  };

  return (
    <Section
      title={t('home.recentlyDone')}
      action={
        <Button variant="link" size="small" label={t('history.title')} onPress={() => navigation.navigate('History')} />
      }
    >
      {recentSessions.map((session) => (
        <SessionRow key={session.id} session={session} timeLabel={getDayLabel(session.localDate)} />
      ))}
      {recentSessions.length === 0 && (
        <Card isPadded={false}>
          <PictureRow
            exerciseId="march-in-place"
            tint={COURSE_TINTS['loosening-up']}
            pictureSize={64}
            title={t('home.noSessionsTitle')}
            description={t('home.noSessionsMessage')}
          />
        </Card>
      )}
    </Section>
  );
}
