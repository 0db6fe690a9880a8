import type { ReactElement } from 'react';

import type { CourseStep } from '@/domain/course';
import type { Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { useMenuStore } from '@/stores/hooks';

import { useShowToast } from '../ui/toast';
import { MenuNameSheet } from './MenuNameSheet';

interface SaveAsMenuSheetProps {
  defaultName: string;
  steps: readonly CourseStep[];
  isVisible: boolean;
  onClose: () => void;
}

export function SaveAsMenuSheet({ defaultName, steps, isVisible, onClose }: SaveAsMenuSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const createMenu = useMenuStore((state) => state.createMenu);
  if (!isVisible) return null;

  function confirmSave({ name }: Menu): void {
    onClose();
    showToast({ message: t('folder.savedAs', { name }) });
  }

  return (
    <MenuNameSheet
      title={t('common.saveAsMenu')}
      submitLabel={t('common.save')}
      defaultName={defaultName}
      write={(name) => createMenu(name, steps)}
      onSaved={confirmSave}
      onClose={onClose}
    />
  );
}
