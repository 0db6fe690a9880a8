import { useEffect, useRef, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { IconButton } from './ui/IconButton';
import { TextField, type TextFieldHandle } from './ui/TextField';

interface SearchFieldProps {
  /** Starts empty. The owner may change it only to the value of `onChangeQuery`, or to '' to clear the field. */
  query: string;
  onChangeQuery: (query: string) => void;
}

/** The input is uncontrolled, because writing its text back would interrupt an input method's composition. */
export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldRef = useRef<TextFieldHandle>(null);
  const fieldTextRef = useRef('');

  useEffect(() => {
    if (query !== '' || fieldTextRef.current === '') return;
    fieldTextRef.current = '';
    fieldRef.current?.clear();
  }, [query]);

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
        query !== '' && (
          <IconButton icon="close" variant="plain" size={40} label={t('search.clearText')} onPress={clearText} />
        )
      }
    />
  );
}
