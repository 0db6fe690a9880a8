import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { BlockedStepMode, PlannedStep } from '@/domain/coursePlan';
import { useTranslation } from '@/i18n/useTranslation';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

interface BlockedStepsBannerProps {
  plan: readonly PlannedStep[];
  mode: BlockedStepMode;
  onChange: (mode: BlockedStepMode) => void;
}

export function BlockedStepsBanner({ plan, mode, onChange }: BlockedStepsBannerProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const blockedCount = plan.filter((step) => step.blockReason).length;
  const replaceableCount = plan.filter((step) => step.alternative).length;
  if (blockedCount === 0) return null;

  return (
    <View style={styles.banner}>
      <SwitchRow
        icon="block"
        title={t('courses.skipBlocked')}
        description={t('courses.blockedCount', { count: blockedCount })}
        isOn={mode !== 'play'}
        onChange={(isOn) => onChange(isOn ? 'skip' : 'play')}
        style={styles.row}
      />
      {mode !== 'play' && replaceableCount > 0 && (
        <SwitchRow
          icon="easier"
          title={t('courses.replaceBlocked')}
          description={t('courses.replaceableCount', { count: replaceableCount })}
          isOn={mode === 'replace'}
          onChange={(isOn) => onChange(isOn ? 'replace' : 'skip')}
          style={styles.row}
        />
      )}
      <Button
        variant="warning"
        size="small"
        label={t('courses.openBlockedList')}
        onPress={() => navigation.navigate('BlockedList')}
        style={styles.link}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.warningContainer },
  row: { paddingVertical: 10 },
  link: { borderTopWidth: 1, borderColor: colors.border, borderRadius: 0, paddingHorizontal: SPACING.lg },
}));
