import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/iconGlyphs';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MessageKey } from '@/i18n/messages';
import { useTranslation } from '@/i18n/useTranslation';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import type { TabParamList } from './routes';

const TABS: Record<keyof TabParamList, { labelKey: MessageKey; icon: IconName; selectedIcon: IconName }> = {
  Home: { labelKey: 'common.tabs.home', icon: 'home', selectedIcon: 'homeSelected' },
  Search: { labelKey: 'common.tabs.search', icon: 'search', selectedIcon: 'search' },
  Courses: { labelKey: 'common.tabs.courses', icon: 'courses', selectedIcon: 'coursesSelected' },
  MyFolder: { labelKey: 'common.tabs.myFolder', icon: 'folder', selectedIcon: 'folderSelected' },
};

/** Four labels share one line, so they grow less than other text. */
const MAX_LABEL_FONT_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const padding = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="tablist" style={[styles.bar, padding]}>
      {state.routes.map((route, index) => {
        const { labelKey, icon, selectedIcon } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const selectTab = (): void => {
          // `useScrollToTop` listens for this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        };
        return (
          <Touchable key={route.key} role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
            <Icon name={isSelected ? selectedIcon : icon} size={25} color={color} />
            <Text variant="badge" color={color} align="center" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', minHeight: 60, paddingVertical: SPACING.sm, gap: 2, borderRadius: RADIUS.tile },
}));
