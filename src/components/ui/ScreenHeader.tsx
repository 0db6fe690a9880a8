import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  /** Omitted when the content starts with the title. */
  title?: string;
  /** Shows the back button and a smaller title. Tab screens omit it. */
  onBack?: () => void;
  /** Icon buttons at the end. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, onBack, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} />}
      {title === undefined ? (
        <View style={styles.title} />
      ) : (
        <Text isHeading variant={onBack ? 'heading' : 'title'} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
