import { useState } from 'react';

import { cleanMenuName, countCharacters, type Menu } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import type { MenuResult } from '@/stores/menuStore';

import { attemptMenuWrite } from './menuWrite';

export interface MenuNameFormOptions {
  defaultName?: string;
  write: (name: string) => MenuResult;
  onSaved: (menu: Menu) => void;
}

export interface MenuNameForm {
  defaultName: string;
  characterCount: number;
  errorMessage: string | undefined;
  hasUnsavedInput: boolean;
  changeName: (name: string) => void;
  submit: () => void;
}

/** The name is validated on submit only, because text in the middle of a composition may be longer than its result. */
export function useMenuNameForm({ defaultName = '', write, onSaved }: MenuNameFormOptions): MenuNameForm {
  const { t } = useTranslation();
  const [name, setName] = useState(defaultName);
  const [errorMessage, setErrorMessage] = useState<string>();
  const cleanName = cleanMenuName(name);

  return {
    defaultName,
    characterCount: countCharacters(cleanName),
    errorMessage,
    hasUnsavedInput: cleanName !== '' && cleanName !== defaultName,
    changeName: (typedName) => {
      setName(typedName);
      setErrorMessage(undefined);
    },
    submit: () => {
      const outcome = attemptMenuWrite(() => write(name), t);
      if (outcome.isOk) onSaved(outcome.menu);
      else setErrorMessage(outcome.message);
    },
  };
}
