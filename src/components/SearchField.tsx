import { memo, useEffect, useRef, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { IconButton } from './ui/IconButton';
import { TextField, type TextFieldHandle } from './ui/TextField';

interface SearchFieldProps {
  /** Whether the last value of `onChangeQuery` had any text. The owner sets it to false to clear the field. */
  hasQuery: boolean;
  onChangeQuery: (query: string) => void;
}

/** The input is uncontrolled, because writing its text back would interrupt an input method's composition. */
export const SearchField = memo(function SearchField({ hasQuery, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldRef = useRef<TextFieldHandle>(null);
  const fieldTextRef = useRef('');

  useEffect(() => {
    if (hasQuery || fieldTextRef.current === '') return;
    fieldTextRef.current = '';
    fieldRef.current?.clear();
  }, [hasQuery]);

  function changeText(text: string): void {
    fieldTextRef.current = text;
    onChangeQuery(text);
  }

  function clearText(): void {
    onChangeQuery('');
    fieldRef.current?.focus();
  }

  return (
    <TextField
      ref={fieldRef}
      isLabelHidden
      role="searchbox"
      icon="search"
      label={t('search.fieldLabel')}
      placeholder={t('search.fieldLabel')}
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="search"
      onChangeText={changeText}
      trailing={
        hasQuery && (
          <IconButton icon="close" variant="plain" size={40} label={t('search.clearText')} onPress={clearText} />
        )
      }
    />
  );
});
