import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getMonthStart, listMonthWeeks } from '@/domain/calendar';
import { parseLocalDate } from '@/domain/localDate';
import { summarizeSessions, type Session } from '@/domain/session';
import { useTranslation } from '@/i18n/useTranslation';
import { useServices } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { CalendarDay, MAX_DAY_FONT_SCALE } from './CalendarDay';

interface MonthCalendarProps {
  today: string;
  /** Its month is the one shown. */
  selectedDate: string;
  monthSessions: readonly Session[];
  onSelectDate: (localDate: string) => void;
  onChangeMonth: (monthOffset: number) => void;
}

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { today, selectedDate, monthSessions, onSelectDate, onChangeMonth } = props;
  const { t, format } = useTranslation();
  const monthStart = getMonthStart(selectedDate);
  const monthLabel = format.month(parseLocalDate(monthStart));
  const weeks = listMonthWeeks(monthStart, useServices().deviceLocale.firstWeekday);
  const { activeDates, completedSeconds } = summarizeSessions(monthSessions);

  const renderDay = (localDate: string): ReactElement =>
    getMonthStart(localDate) === monthStart ? (
      <CalendarDay
        key={localDate}
        localDate={localDate}
        hasSessions={activeDates.has(localDate)}
        isSelected={localDate === selectedDate}
        isFuture={localDate > today}
        onPress={() => onSelectDate(localDate)}
      />
    ) : (
      <View key={localDate} style={styles.column} />
    );

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon="previous"
          label={t('history.previousMonth')}
          onPress={() => onChangeMonth(-1)}
        />
        <View style={styles.column}>
          <Text isHeading variant="subheading" align="center">
            {monthLabel}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {format.facts([t('history.dayCount', { count: activeDates.size }), format.minutes(completedSeconds)])}
          </Text>
        </View>
        <IconButton
          variant="plain"
          icon="next"
          label={t('history.nextMonth')}
          disabled={monthStart >= getMonthStart(today)}
          onPress={() => onChangeMonth(1)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0]?.map((localDate) => (
          <Text
            key={localDate}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
            style={styles.column}
          >
            {format.weekdayInitial(parseLocalDate(localDate))}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={monthLabel}>
        {weeks.map((weekDates) => (
          <View key={weekDates[0]} style={styles.row}>
            {weekDates.map(renderDay)}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { marginTop: SPACING.sm },
  column: { flex: 1 },
});
