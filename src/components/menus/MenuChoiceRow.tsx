import type { ReactElement } from 'react';

import { MAX_MENU_ITEM_COUNT, type Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';

import { PictureRow } from '../PictureRow';
import { Icon } from '../ui/Icon';
import { useMenuSummary } from './useMenuSummary';

interface MenuChoiceRowProps {
  menu: Menu;
  exerciseId: string;
  onPress: () => void;
}

export function MenuChoiceRow({ menu, exerciseId, onPress }: MenuChoiceRowProps): ReactElement {
  const { t, format } = useTranslation();
  const { facts, coverExerciseIds, tint } = useMenuSummary(menu);
  const isFull = menu.items.length >= MAX_MENU_ITEM_COUNT;
  const hasExercise = menu.items.some((item) => item.exerciseId === exerciseId);
  return (
    <PictureRow
      exerciseId={coverExerciseIds[0]}
      tint={tint}
      title={menu.name}
      description={
        isFull
          ? t('folder.full', { max: MAX_MENU_ITEM_COUNT })
          : format.facts([facts, hasExercise && t('folder.alreadyAdded')])
      }
      trailing={!isFull && <Icon isScalable name="add" size={24} color="primary" />}
      onPress={isFull ? undefined : onPress}
    />
  );
}
