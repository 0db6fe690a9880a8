import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useMenuSummary } from '@/components/menus/useMenuSummary';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { useMenuStore } from '@/stores/hooks';

import { ExercisePickerSheet } from './ExercisePickerSheet';
import { ItemList } from './ItemList';
import { PlayMenuFooter } from './PlayMenuFooter';
import { RenameMenuSheet } from './RenameMenuSheet';
import { useMenuActions } from './useMenuActions';

function EmptyMenu({ menu, onAddExercises }: { menu: Menu; onAddExercises: () => void }): ReactElement {
  const { t } = useTranslation();
  const { coverExerciseIds, tint } = useMenuSummary(menu);
  return (
    <ScreenBody hasBottomInset={false} contentContainerStyle={styles.centred}>
      <EmptyState exerciseId={coverExerciseIds[0]} tint={tint} title={menu.name} message={t('folder.noItemsMessage')}>
        <Button icon="add" label={t('folder.addExercises')} onPress={onAddExercises} />
      </EmptyState>
    </ScreenBody>
  );
}

export function MenuEditorScreen({ route, navigation }: RootScreenProps<'MenuEditor'>): ReactElement {
  const { t } = useTranslation();
  const menu = useMenuStore((state) => state.menus.find(({ id }) => id === route.params.menuId));
  const { deleteMenu } = useMenuActions();
  const [openSheet, setOpenSheet] = useState<'rename' | 'picker' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openPicker = useCallback(() => setOpenSheet('picker'), []);
  const goBack = (): void => navigation.goBack();

  // A deleted menu's editor stays on screen during the transition back.
  if (!menu) {
    return (
      <Screen>
        <ScreenHeader onBack={goBack} />
      </Screen>
    );
  }

  const Body = menu.items.length === 0 ? EmptyMenu : ItemList;
  return (
    <Screen>
      <ScreenHeader
        onBack={goBack}
        actions={
          <>
            <IconButton icon="edit" label={t('folder.rename')} onPress={() => setOpenSheet('rename')} />
            <IconButton
              icon="delete"
              label={t('folder.deleteMenu')}
              onPress={() => {
                if (deleteMenu(menu)) goBack();
              }}
            />
          </>
        }
      />
      <Body menu={menu} onAddExercises={openPicker} />
      <PlayMenuFooter menu={menu} />
      {openSheet === 'rename' && <RenameMenuSheet menu={menu} title={t('folder.rename')} onClose={closeSheet} />}
      {openSheet === 'picker' && <ExercisePickerSheet menu={menu} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
});
