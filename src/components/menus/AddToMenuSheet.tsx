import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { getExercise } from '@/catalogue/exercises';
import { createMenuStep, type Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppStores, useMenuStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { Button } from '../ui/Button';
import { useShowToast } from '../ui/toast';
import { FormSheet } from './FormSheet';
import { MenuChoiceRow } from './MenuChoiceRow';
import { MenuNameField } from './MenuNameField';
import { useMenuNameForm } from './useMenuNameForm';
import { useSaveMenu } from './useSaveMenu';

interface AddToMenuSheetProps {
  exerciseId: string;
  isVisible: boolean;
  onClose: () => void;
}

const INITIAL_ROW_COUNT = 8;

function OpenAddToMenuSheet({ exerciseId, onClose }: AddToMenuSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const showToast = useShowToast();
  const saveMenu = useSaveMenu();
  const menus = useMenuStore((state) => state.menus);
  const { createMenu, addItem } = useAppStores().menu.getState();
  const step = createMenuStep(getExercise(exerciseId));
  const form = useMenuNameForm({ write: (name) => createMenu(name, [step]), onSaved: confirmAddition });
  const hasMenus = menus.length > 0;

  function confirmAddition({ name }: Menu): void {
    onClose();
    showToast({ message: t('folder.addedTo', { name }) });
  }

  function addToMenu(menu: Menu): void {
    if (saveMenu(() => addItem(menu.id, step))) confirmAddition(menu);
  }

  return (
    <FormSheet
      title={t('exercise.addToMenu')}
      isScrollable={false}
      isFullHeight={false}
      hasUnsavedInput={form.hasUnsavedInput}
      onClose={onClose}
      footer={
        <>
          <MenuNameField form={form} label={t('folder.newNameLabel')} autoFocus={!hasMenus} />
          <Button
            size="large"
            icon="add"
            label={t('folder.createAndAdd')}
            onPress={form.submit}
            style={styles.createButton}
          />
        </>
      }
    >
      {hasMenus && (
        <FlatList
          data={menus}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          contentContainerStyle={styles.rows}
          renderItem={({ item }) => (
            <MenuChoiceRow menu={item} exerciseId={exerciseId} onPress={() => addToMenu(item)} />
          )}
        />
      )}
    </FormSheet>
  );
}

export function AddToMenuSheet(props: AddToMenuSheetProps): ReactElement | null {
  return props.isVisible ? <OpenAddToMenuSheet {...props} /> : null;
}

const useStyles = createStyles(({ colors }) => ({
  list: { flexGrow: 0, borderBottomWidth: 1, borderColor: colors.border },
  createButton: { marginTop: SPACING.xs },
  rows: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
}));
