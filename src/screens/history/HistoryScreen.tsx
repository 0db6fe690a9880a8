import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentHour } from '@/components/useCurrentHour';
import { useSessions } from '@/components/useSessions';
import { WeekSummary } from '@/components/WeekSummary';
import { getMonthEnd, getMonthStart } from '@/domain/calendar';
import { toLocalDate } from '@/domain/localDate';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { useHistoryStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { DaySessions } from './DaySessions';
import { MonthCalendar } from './MonthCalendar';

export function HistoryScreen({ navigation }: RootScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const today = toLocalDate(useCurrentHour());
  const [selectedDate, setSelectedDate] = useState(today);
  const listSessions = useHistoryStore((state) => state.listSessions);
  const monthSessions = useSessions(getMonthStart(selectedDate), getMonthEnd(selectedDate));

  /** Opens the month on its latest active day, or on its first day when it has none. */
  const changeMonth = (monthOffset: number): void => {
    const monthStart = getMonthStart(selectedDate, monthOffset);
    const [latestSession] = listSessions(monthStart, getMonthEnd(monthStart));
    setSelectedDate(latestSession?.localDate ?? monthStart);
  };

  return (
    <Screen>
      <ScreenHeader title={t('history.title')} onBack={() => navigation.goBack()} />
      <ScreenBody contentContainerStyle={styles.body}>
        <WeekSummary />
        <MonthCalendar
          today={today}
          selectedDate={selectedDate}
          monthSessions={monthSessions}
          onSelectDate={setSelectedDate}
          onChangeMonth={changeMonth}
        />
        <DaySessions
          localDate={selectedDate}
          isToday={selectedDate === today}
          sessions={monthSessions.filter((session) => session.localDate === selectedDate)}
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg },
});
