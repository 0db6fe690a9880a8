import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { useMenuStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import type { ListPosition } from './listPosition';
import { MenuCard } from './MenuCard';
import { MoveButtons } from './MoveButtons';
import { RenameMenuSheet } from './RenameMenuSheet';
import { SortableList } from './SortableList';
import { useMenuActions } from './useMenuActions';

const INITIAL_ROW_COUNT = 3;

export function MenuList({ onCreateMenu }: { onCreateMenu: () => void }): ReactElement {
  const { t } = useTranslation();
  const menus = useMenuStore((state) => state.menus);
  const { moveMenu, deleteMenu } = useMenuActions();
  const [editedMenuId, setEditedMenuId] = useState<string | null>(null);
  const editedMenu = menus.find(({ id }) => id === editedMenuId);
  const closeSheet = (): void => setEditedMenuId(null);

  function getPosition(menu: Menu): ListPosition {
    return { index: menus.indexOf(menu), count: menus.length, moveTo: (toIndex) => moveMenu(menu, toIndex) };
  }

  return (
    <>
      <SortableList
        items={menus}
        initialRowCount={INITIAL_ROW_COUNT}
        onMove={moveMenu}
        header={
          <View style={styles.header}>
            <Text variant="subheading" style={styles.count}>
              {t('folder.menuCount', { count: menus.length })}
            </Text>
            <Button
              variant="tonal"
              size="small"
              icon="add"
              label={t('folder.newMenu')}
              onPress={onCreateMenu}
              style={styles.createButton}
            />
          </View>
        }
        renderRow={(row) => (
          <MenuCard row={row} position={getPosition(row.item)} onEdit={() => setEditedMenuId(row.item.id)} />
        )}
      />
      {editedMenu && (
        <RenameMenuSheet menu={editedMenu} title={t('folder.editMenu')} onClose={closeSheet}>
          {menus.length > 1 && <MoveButtons position={getPosition(editedMenu)} />}
          <Button
            variant="dangerTonal"
            size="small"
            icon="delete"
            label={t('folder.deleteMenu')}
            onPress={() => {
              if (deleteMenu(editedMenu)) closeSheet();
            }}
          />
        </RenameMenuSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  count: { flexGrow: 1 },
  createButton: { maxWidth: '100%', paddingRight: SPACING.lg },
});
