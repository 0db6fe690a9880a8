import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { parseLocalDate } from '@/domain/localDate';
import { useTranslation } from '@/i18n/useTranslation';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

/** The largest scale at which two digits fit a day's disc. */
export const MAX_DAY_FONT_SCALE = 1.5;

interface CalendarDayProps {
  localDate: string;
  hasSessions: boolean;
  isSelected: boolean;
  isFuture: boolean;
  onPress: () => void;
}

export function CalendarDay({ localDate, hasSessions, isSelected, isFuture, onPress }: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const date = parseLocalDate(localDate);
  // A change of time zone can leave a session on a date that is still to come.
  const isDisabled = isFuture && !hasSessions;
  const plainColor = isDisabled ? 'textSecondary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={hasSessions ? t('history.activeDay', { date: format.day(date) }) : format.day(date)}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.ring, isSelected && styles.selected]}>
        <View style={[styles.disc, hasSessions && styles.active]}>
          <Text
            variant={isDisabled ? 'caption' : 'label'}
            color={hasSessions ? 'onPrimary' : plainColor}
            maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          >
            {date.getDate()}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const DISC_SIZE = 30;

const useStyles = createStyles(({ colors }) => ({
  cell: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  ring: { padding: 2, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.text },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  active: { backgroundColor: colors.primary },
}));
