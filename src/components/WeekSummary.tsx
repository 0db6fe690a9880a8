import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listWeekDates } from '@/domain/calendar';
import { parseLocalDate, toLocalDate } from '@/domain/localDate';
import { summarizeSessions } from '@/domain/session';
import { useTranslation } from '@/i18n/useTranslation';
import { useServices } from '@/stores/hooks';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { Card } from './ui/Card';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';
import { useCurrentHour } from './useCurrentHour';
import { useSessions } from './useSessions';

interface WeekSummaryProps {
  /** Makes the card a button that opens History. */
  onPress?: () => void;
}

export function WeekSummary({ onPress }: WeekSummaryProps): ReactElement {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const today = toLocalDate(useCurrentHour());
  const weekDates = listWeekDates(today, useServices().deviceLocale.firstWeekday);
  const sessions = useSessions(weekDates[0] ?? today, weekDates.at(-1) ?? today);
  const { activeDates, completedSeconds } = summarizeSessions(sessions);

  const content = (
    <>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="bodyStrong">{t('history.thisWeek')}</Text>
          <Text variant="caption" color="textSecondary">
            {format.facts([t('history.dayCount', { count: activeDates.size }), format.minutes(completedSeconds)])}
          </Text>
        </View>
        {onPress && <Icon isScalable name="next" size={18} color="textSecondary" />}
      </View>
      <View aria-hidden style={styles.days}>
        {weekDates.map((localDate) => (
          <View key={localDate} style={styles.day}>
            <View
              style={[styles.mark, localDate === today && styles.today, activeDates.has(localDate) && styles.active]}
            >
              {activeDates.has(localDate) && <Icon name="check" size={18} color="onPrimary" />}
            </View>
            <Text variant="caption" color={localDate === today ? 'text' : 'textSecondary'}>
              {format.weekdayInitial(parseLocalDate(localDate))}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
  return (
    <Card isPadded={false}>
      {onPress ? (
        <Touchable accessibilityHint={t('history.openHint')} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
    </Card>
  );
}

const MARK_SIZE = 32;

const useStyles = createStyles(({ colors }) => ({
  content: { padding: SPACING.lg, gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: SPACING.xs },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.raised,
  },
  today: { borderWidth: 2, borderColor: colors.primary },
  active: { backgroundColor: colors.primary },
}));
