import { MAX_BACKUP_MEGABYTES } from '@/domain/backup';
import { ITEM_SECONDS_RANGE, MAX_MENU_ITEM_COUNT, MAX_MENU_NAME_LENGTH, REST_SECONDS_RANGE } from '@/domain/menu';
import type { BackupError } from '@/domain/parseBackup';
import type { Translate } from '@/i18n/translate';

const LIMITS_BY_MENU_RULE = {
  emptyName: {},
  duplicateName: {},
  nameTooLong: { max: MAX_MENU_NAME_LENGTH },
  tooManyItems: { max: MAX_MENU_ITEM_COUNT },
  invalidSeconds: ITEM_SECONDS_RANGE,
  invalidRestSeconds: REST_SECONDS_RANGE,
};

const MAX_QUOTED_NAME_LENGTH = 80;

function shortenName(name: string): string {
  const codePoints = [...name];
  return codePoints.length > MAX_QUOTED_NAME_LENGTH ? `${codePoints.slice(0, MAX_QUOTED_NAME_LENGTH).join('')}…` : name;
}

export function describeBackupError(error: BackupError, t: Translate): string {
  switch (error.kind) {
    case 'invalidMenu':
      return t(`settings.backup.menuErrors.${error.rule}`, {
        name: shortenName(error.menuName),
        ...LIMITS_BY_MENU_RULE[error.rule],
      });
    case 'invalidValue':
      return t('settings.backup.errors.invalidValue', { path: error.path });
    case 'tooLarge':
      return t('settings.backup.errors.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
    default:
      return t(`settings.backup.errors.${error.kind}`);
  }
}
