import type { ReactElement, ReactNode } from 'react';

import { MenuNameSheet } from '@/components/menus/MenuNameSheet';
import type { Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { useMenuStore } from '@/stores/hooks';

interface RenameMenuSheetProps {
  menu: Menu;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

export function RenameMenuSheet({ menu, ...props }: RenameMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const renameMenu = useMenuStore((state) => state.renameMenu);
  return (
    <MenuNameSheet
      submitLabel={t('common.save')}
      defaultName={menu.name}
      write={(name) => renameMenu(menu.id, name)}
      onSaved={props.onClose}
      {...props}
    />
  );
}
