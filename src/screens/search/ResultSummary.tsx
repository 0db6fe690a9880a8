import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/i18n/useTranslation';
import { useSearchStore } from '@/stores/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';

const ShowBlockedSwitch = memo(function ShowBlockedSwitch(): ReactElement {
  const { t } = useTranslation();
  const isOn = useSearchStore((state) => state.isShowingBlocked);
  const setShowingBlocked = useSearchStore((state) => state.setShowingBlocked);
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => setShowingBlocked(!isOn)} style={styles.switch}>
      <Text variant="caption" color="textSecondary" style={styles.switchLabel}>
        {t('search.showBlocked')}
      </Text>
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
});

export function ResultSummary({ resultCount }: { resultCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text accessibilityLiveRegion="polite" variant="bodyStrong">
        {t('common.exerciseCount', { count: resultCount })}
      </Text>
      <ShowBlockedSwitch />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  switch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
  },
  switchLabel: { flexShrink: 1 },
});
