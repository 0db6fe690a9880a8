import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { FilterGroup } from '@/domain/search/filters';
import { useTranslation } from '@/i18n/useTranslation';

import { FilterSheet } from './FilterSheet';
import { SearchBar } from './SearchBar';
import { SearchResultGrid } from './SearchResultGrid';

/** Each part subscribes to the search store by itself, so that a keystroke or a filter re-renders only what changes. */
export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [openGroup, setOpenGroup] = useState<FilterGroup | null>(null);
  const openFilterSheet = useCallback((group: FilterGroup) => {
    Keyboard.dismiss();
    setOpenGroup(group);
  }, []);

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.search')} />
      <SearchBar onOpenFilters={() => openFilterSheet('goalIds')} />
      <SearchResultGrid isCovered={openGroup !== null} onOpenGroup={openFilterSheet} />
      {openGroup && <FilterSheet initialGroup={openGroup} onClose={() => setOpenGroup(null)} />}
    </Screen>
  );
}
