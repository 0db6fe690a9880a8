import { memo, useCallback, useDeferredValue, useEffect, useRef, type ReactElement, type Ref } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { IconButton } from './ui/IconButton';
import { TextField, type TextFieldHandle } from './ui/TextField';

interface QueryInputProps {
  ref: Ref<TextFieldHandle>;
  hasClearButton: boolean;
  onChangeText: (text: string) => void;
  onClear: () => void;
}

const QueryInput = memo(function QueryInput({ hasClearButton, onClear, ...props }: QueryInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      icon="search"
      label={t('search.fieldLabel')}
      placeholder={t('search.fieldLabel')}
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="search"
      trailing={
        hasClearButton && (
          <IconButton icon="close" variant="plain" size={40} label={t('search.clearText')} onPress={onClear} />
        )
      }
      {...props}
    />
  );
});

interface SearchFieldProps {
  /** Whether the last value of `onChangeQuery` had any text. The owner sets it to false to clear the field. */
  hasQuery: boolean;
  onChangeQuery: (query: string) => void;
}

/** The input is uncontrolled, because writing its text back would interrupt an input method's composition. */
export function SearchField({ hasQuery, onChangeQuery }: SearchFieldProps): ReactElement {
  const fieldRef = useRef<TextFieldHandle>(null);
  const fieldTextRef = useRef('');
  // The results of the first keystroke do not wait for the button.
  const hasClearButton = useDeferredValue(hasQuery);

  useEffect(() => {
    if (hasQuery || fieldTextRef.current === '') return;
    fieldTextRef.current = '';
    fieldRef.current?.clear();
  }, [hasQuery]);

  const changeText = useCallback(
    (text: string) => {
      fieldTextRef.current = text;
      onChangeQuery(text);
    },
    [onChangeQuery],
  );

  const clearText = useCallback(() => {
    onChangeQuery('');
    fieldRef.current?.focus();
  }, [onChangeQuery]);

  return <QueryInput ref={fieldRef} hasClearButton={hasClearButton} onChangeText={changeText} onClear={clearText} />;
}
