import {
  ITEM_SECONDS_RANGE,
  MAX_MENU_ITEM_COUNT,
  MAX_MENU_NAME_LENGTH,
  REST_SECONDS_RANGE,
  type Menu,
} from '@/domain/menu';
import type { Translate } from '@/i18n/translate';
import type { MenuError, MenuResult } from '@/stores/menuStore';

type MenuWriteOutcome = { isOk: true; menu: Menu } | { isOk: false; message: string };

function describeMenuError(error: MenuError, t: Translate): string {
  switch (error) {
    case 'nameTooLong':
      return t('folder.error.nameTooLong', { max: MAX_MENU_NAME_LENGTH });
    case 'tooManyItems':
      return t('folder.error.tooManyItems', { max: MAX_MENU_ITEM_COUNT });
    case 'invalidSeconds':
      return t('folder.error.outOfRange', ITEM_SECONDS_RANGE);
    case 'invalidRestSeconds':
      return t('folder.error.outOfRange', REST_SECONDS_RANGE);
    default:
      return t(`folder.error.${error}`);
  }
}

/** Runs `write`, and turns a validation error or a storage failure into a message for the user. */
export function attemptMenuWrite(write: () => MenuResult, t: Translate): MenuWriteOutcome {
  try {
    const result = write();
    return result.isOk ? result : { isOk: false, message: describeMenuError(result.error, t) };
  } catch {
    return { isOk: false, message: t('common.saveFailed') };
  }
}
