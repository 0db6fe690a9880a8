import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_MENU_NAME_LENGTH } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import type { MenuNameForm } from './useMenuNameForm';

interface MenuNameFieldProps {
  form: MenuNameForm;
  label: string;
  autoFocus: boolean;
}

/** The input has neither `value` nor `maxLength`, because both interrupt an input method's composition. */
export function MenuNameField({ form, label, autoFocus }: MenuNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const isTooLong = form.characterCount > MAX_MENU_NAME_LENGTH;
  return (
    <TextField
      label={label}
      defaultValue={form.defaultName}
      placeholder={t('folder.namePlaceholder')}
      errorMessage={form.errorMessage}
      autoFocus={autoFocus}
      autoComplete="off"
      enterKeyHint="done"
      submitBehavior="submit"
      onChangeText={form.changeName}
      onSubmitEditing={form.submit}
      trailing={
        form.characterCount > 0 && (
          <Text variant="caption" color={isTooLong ? 'danger' : 'textSecondary'} style={styles.counter}>
            {form.characterCount}/{MAX_MENU_NAME_LENGTH}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  counter: { paddingRight: SPACING.sm },
});
