import * as valibot from 'valibot';

import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from './backup';
import { LANGUAGES } from './language';
import { parseLocalDate, toLocalDate } from './localDate';
import {
  cleanMenuName,
  getMenuNameKey,
  type Menu,
  type MenuNameError,
  type MenuStepsError,
  validateMenuName,
  validateMenuSteps,
} from './menu';
import { SOURCE_TYPES } from './session';
import type { Settings } from './settings';
import { MOVEMENT_FLAGS } from './taxonomy';

export type BackupError =
  | { kind: 'tooLarge' | 'unreadable' | 'wrongEncoding' | 'truncated' | 'foreign' | 'newer' }
  /** `path` locates the value in the file, such as `sessions[3].startedAt`. */
  | { kind: 'invalidValue'; path: string }
  | { kind: 'invalidMenu'; menuName: string; rule: MenuNameError | MenuStepsError };

export type BackupResult = { isOk: true; backup: Backup } | { isOk: false; error: BackupError };

/** March 1973. A smaller value is a time in seconds. */
const MIN_DATE_EPOCH_MS = 1e11;
const MAX_DATE_EPOCH_MS = 8.64e15;

const idSchema = valibot.pipe(valibot.string(), valibot.regex(/^\P{Cc}+$/u));
const epochMsSchema = valibot.pipe(
  valibot.number(),
  valibot.safeInteger(),
  valibot.minValue(MIN_DATE_EPOCH_MS),
  valibot.maxValue(MAX_DATE_EPOCH_MS),
);
// `isoDate` alone accepts a day that the month does not have.
const localDateSchema = valibot.pipe(
  valibot.string(),
  valibot.isoDate(),
  valibot.check((localDate) => toLocalDate(parseLocalDate(localDate)) === localDate),
);

const headerSchema = valibot.object({
  format: valibot.literal(BACKUP_FORMAT),
  version: valibot.optional(valibot.unknown()),
});

const settingsSchema = valibot.object({
  language: valibot.picklist(LANGUAGES),
  wifiOnly: valibot.boolean(),
  skipBlockedInCourses: valibot.boolean(),
  isMuted: valibot.boolean(),
  isVoiceEnabled: valibot.boolean(),
  areTonesEnabled: valibot.boolean(),
  isVibrationEnabled: valibot.boolean(),
  hasLongerRests: valibot.boolean(),
  avoidedMovementFlags: valibot.array(valibot.picklist(MOVEMENT_FLAGS)),
} satisfies Record<keyof Settings, valibot.GenericSchema>);

const exercisePrefSchema = valibot.object({
  exerciseId: idSchema,
  favourite: valibot.boolean(),
  blocked: valibot.boolean(),
  favouritedAt: valibot.nullable(epochMsSchema),
  blockedAt: valibot.nullable(epochMsSchema),
});

const menuSchema = valibot.object({
  id: idSchema,
  name: valibot.pipe(valibot.string(), valibot.transform(cleanMenuName)),
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
  items: valibot.array(
    valibot.object({ id: idSchema, exerciseId: idSchema, seconds: valibot.number(), restSeconds: valibot.number() }),
  ),
});

const sessionSchema = valibot.object({
  id: idSchema,
  sourceType: valibot.picklist(SOURCE_TYPES),
  sourceId: idSchema,
  title: valibot.string(),
  startedAt: epochMsSchema,
  localDate: localDateSchema,
  completedSeconds: valibot.pipe(valibot.number(), valibot.safeInteger(), valibot.minValue(0)),
  finished: valibot.boolean(),
});

const backupSchema = valibot.object({
  version: valibot.literal(BACKUP_VERSION),
  exportedAt: epochMsSchema,
  settings: settingsSchema,
  dismissedCautionIds: valibot.array(idSchema),
  exercisePrefs: valibot.array(exercisePrefSchema),
  menus: valibot.array(menuSchema),
  sessions: valibot.array(sessionSchema),
});

function formatPath(pathItems: readonly valibot.IssuePathItem[]): string {
  return pathItems
    .map(({ key }) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .slice(1);
}

function findDuplicateId({ exercisePrefs, menus, sessions }: Backup): BackupError | null {
  const idAndPathLists: (readonly [id: string, path: string])[][] = [
    exercisePrefs.map(({ exerciseId }, index) => [exerciseId, `exercisePrefs[${index}].exerciseId`]),
    menus.map(({ id }, index) => [id, `menus[${index}].id`]),
    menus.flatMap(({ items }, menuIndex) =>
      items.map(({ id }, index) => [id, `menus[${menuIndex}].items[${index}].id`] as const),
    ),
    sessions.map(({ id }, index) => [id, `sessions[${index}].id`]),
  ];
  for (const idsAndPaths of idAndPathLists) {
    const usedIds = new Set<string>();
    for (const [id, path] of idsAndPaths) {
      if (usedIds.has(id)) return { kind: 'invalidValue', path };
      usedIds.add(id);
    }
  }
  return null;
}

function findInvalidMenu(menus: readonly Menu[]): BackupError | null {
  const usedNameKeys = new Set<string>();
  for (const { name, items } of menus) {
    const rule = validateMenuName(name, usedNameKeys) ?? validateMenuSteps(items);
    if (rule) return { kind: 'invalidMenu', menuName: name, rule };
    usedNameKeys.add(getMenuNameKey(name));
  }
  return null;
}

function validateBackup(value: unknown): BackupResult {
  if (!valibot.is(headerSchema, value)) return { isOk: false, error: { kind: 'foreign' } };
  if (typeof value.version === 'number' && value.version > BACKUP_VERSION) {
    return { isOk: false, error: { kind: 'newer' } };
  }

  const parsed = valibot.safeParse(backupSchema, value, { abortEarly: true });
  if (!parsed.success) {
    return { isOk: false, error: { kind: 'invalidValue', path: formatPath(parsed.issues[0].path ?? []) } };
  }
  const error = findDuplicateId(parsed.output) ?? findInvalidMenu(parsed.output.menus);
  return error ? { isOk: false, error } : { isOk: true, backup: parsed.output };
}

/** Detects a backup that an editor saved as UTF-16 or in a legacy code page, which would garble its names. */
function isUndecodedText(text: string): boolean {
  // A replacement character at the very end is a file cut inside a character.
  return /\0|\uFFFD[^\uFFFD]/.test(text) && text.replaceAll('\0', '').includes(BACKUP_FORMAT);
}

export function parseBackup(fileText: string): BackupResult {
  if (isUndecodedText(fileText)) return { isOk: false, error: { kind: 'wrongEncoding' } };
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    const isDamagedBackup = text === '' || text.startsWith('{') || text.includes(`"${BACKUP_FORMAT}"`);
    return { isOk: false, error: { kind: isDamagedBackup ? 'truncated' : 'foreign' } };
  }
  return validateBackup(value);
}
