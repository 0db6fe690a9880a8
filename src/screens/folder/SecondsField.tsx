import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { offsetSeconds, parseSeconds, type SecondsRange } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';

interface SecondsFieldProps {
  label: string;
  text: string;
  range: SecondsRange;
  /** False until the first save, so that a half-typed number is not an error. */
  isValidated: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

const STEP_SECONDS = 5;

export function SecondsField({
  label,
  text,
  range,
  isValidated,
  onChangeText,
  onSubmit,
}: SecondsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { min, max } = range;
  const seconds = parseSeconds(text, range);
  const applyOffset = (offset: number): void => onChangeText(String(offsetSeconds(text, offset, range)));
  return (
    <TextField
      label={label}
      value={text}
      placeholder={`${min}–${max}`}
      errorMessage={isValidated && seconds === null ? t('folder.error.outOfRange', { min, max }) : undefined}
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      trailing={
        <>
          <IconButton
            variant="link"
            icon="subtract"
            label={t('folder.decrease', { label })}
            disabled={seconds === min}
            onPress={() => applyOffset(-STEP_SECONDS)}
          />
          <IconButton
            variant="link"
            icon="add"
            label={t('folder.increase', { label })}
            disabled={seconds === max}
            onPress={() => applyOffset(STEP_SECONDS)}
          />
        </>
      }
    />
  );
}
