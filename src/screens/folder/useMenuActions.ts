import { useSaveMenu } from '@/components/menus/useSaveMenu';
import { useShowToast } from '@/components/ui/toast';
import type { Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppStores } from '@/stores/hooks';
import type { MenuResult } from '@/stores/menuStore';

/** Each action shows its own failure, and returns whether the change was stored. */
interface MenuActions {
  moveMenu: (menu: Menu, toIndex: number) => boolean;
  deleteMenu: (menu: Menu) => boolean;
  moveItem: (menuId: string, itemId: string, toIndex: number) => boolean;
  removeItem: (menuId: string, itemId: string, name: string) => boolean;
}

export function useMenuActions(): MenuActions {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const saveMenu = useSaveMenu();
  const store = useAppStores().menu.getState();

  function attemptWrite(write: () => void): boolean {
    try {
      write();
      return true;
    } catch {
      showToast({ message: t('common.saveFailed') });
      return false;
    }
  }

  // Undo can break a rule, for example when another menu has taken the name, so it goes through `saveMenu`.
  function offerUndo(message: string, restore: () => MenuResult): void {
    showToast({ message, action: { label: t('common.undo'), onPress: () => saveMenu(restore) } });
  }

  return {
    moveMenu: (menu, toIndex) => attemptWrite(() => store.moveMenu(menu.id, toIndex)),
    deleteMenu: ({ id, name }) =>
      attemptWrite(() => {
        const deletedMenu = store.deleteMenu(id);
        if (deletedMenu) offerUndo(t('folder.menuDeleted', { name }), () => store.restoreMenu(deletedMenu));
      }),
    moveItem: (menuId, itemId, toIndex) => saveMenu(() => store.moveItem(menuId, itemId, toIndex)),
    removeItem: (menuId, itemId, name) =>
      attemptWrite(() => {
        const removedItem = store.removeItem(menuId, itemId);
        if (removedItem) offerUndo(t('folder.itemRemoved', { name }), () => store.restoreItem(removedItem));
      }),
  };
}
