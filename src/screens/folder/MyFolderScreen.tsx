import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuNameSheet } from '@/components/menus/MenuNameSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import type { TabScreenProps } from '@/navigation/routes';
import { useMenuStore, usePreferenceStore } from '@/stores/hooks';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/theme/metrics';

import { EmptyFolder, type FolderTab } from './EmptyFolder';
import { FavouriteGrid } from './FavouriteGrid';
import { MenuList } from './MenuList';

const TABS: readonly FolderTab[] = ['favourites', 'myMenus'];

function TabContent({ tab, onCreateMenu }: { tab: FolderTab; onCreateMenu: () => void }): ReactElement {
  const hasFavourites = usePreferenceStore((state) => state.favouriteIds.length > 0);
  const hasMenus = useMenuStore((state) => state.menus.length > 0);
  if (tab === 'myMenus') {
    return hasMenus ? <MenuList onCreateMenu={onCreateMenu} /> : <EmptyFolder tab={tab} onCreateMenu={onCreateMenu} />;
  }
  return hasFavourites ? <FavouriteGrid /> : <EmptyFolder tab={hasMenus ? tab : 'both'} onCreateMenu={onCreateMenu} />;
}

export function MyFolderScreen({ navigation }: TabScreenProps<'MyFolder'>): ReactElement {
  const { t } = useTranslation();
  const createMenu = useMenuStore((state) => state.createMenu);
  const [tab, setTab] = useState<FolderTab>('favourites');
  const [isCreatingMenu, setIsCreatingMenu] = useState(false);

  function openNewMenu(menu: Menu): void {
    setIsCreatingMenu(false);
    setTab('myMenus');
    navigation.navigate('MenuEditor', { menuId: menu.id });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.myFolder')}
        actions={
          <IconButton icon="block" label={t('common.blockedList')} onPress={() => navigation.navigate('BlockedList')} />
        }
      />
      <View style={styles.tabs}>
        <SegmentedControl
          segments={TABS.map((value) => ({ value, label: t(`folder.${value}`) }))}
          selectedValue={tab}
          onSelect={setTab}
        />
      </View>
      <TabContent tab={tab} onCreateMenu={() => setIsCreatingMenu(true)} />
      {isCreatingMenu && (
        <MenuNameSheet
          title={t('folder.newMenu')}
          submitLabel={t('folder.create')}
          write={createMenu}
          onSaved={openNewMenu}
          onClose={() => setIsCreatingMenu(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {
    ...CONTENT_COLUMN_STYLE,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
