import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { Button } from '../ui/Button';
import { FormSheet } from './FormSheet';
import { MenuNameField } from './MenuNameField';
import { useMenuNameForm, type MenuNameFormOptions } from './useMenuNameForm';

interface MenuNameSheetProps extends MenuNameFormOptions {
  title: string;
  submitLabel: string;
  onClose: () => void;
  /** Further controls. With them, the keyboard stays closed until the field is tapped. */
  children?: ReactNode;
}

export function MenuNameSheet({ title, submitLabel, onClose, children, ...options }: MenuNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useMenuNameForm(options);
  return (
    <FormSheet
      title={title}
      hasUnsavedInput={form.hasUnsavedInput}
      onClose={onClose}
      footer={<Button size="large" label={submitLabel} onPress={form.submit} />}
    >
      <MenuNameField form={form} label={t('folder.nameLabel')} autoFocus={children === undefined} />
      {children}
    </FormSheet>
  );
}
