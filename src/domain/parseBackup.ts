// zod is slow to evaluate, so no module that start-up loads may import this one.
import { z } from 'zod';

import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from './backup';
import { LANGUAGES } from './language';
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

const idSchema = z.string().regex(/^\P{Cc}+$/u);
const epochMsSchema = z.int().min(MIN_DATE_EPOCH_MS).max(MAX_DATE_EPOCH_MS);

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown().optional() });

const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  wifiOnly: z.boolean(),
  skipBlockedInCourses: z.boolean(),
  isMuted: z.boolean(),
  isVoiceEnabled: z.boolean(),
  areTonesEnabled: z.boolean(),
  isVibrationEnabled: z.boolean(),
  hasLongerRests: z.boolean(),
  avoidedMovementFlags: z.array(z.enum(MOVEMENT_FLAGS)),
} satisfies Record<keyof Settings, z.ZodType>);

const exercisePrefSchema = z.object({
  exerciseId: idSchema,
  favourite: z.boolean(),
  blocked: z.boolean(),
  favouritedAt: epochMsSchema.nullable(),
  blockedAt: epochMsSchema.nullable(),
});

const menuSchema = z.object({
  id: idSchema,
  name: z.string().transform(cleanMenuName),
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
  items: z.array(z.object({ id: idSchema, exerciseId: idSchema, seconds: z.number(), restSeconds: z.number() })),
});

const sessionSchema = z.object({
  id: idSchema,
  sourceType: z.enum(SOURCE_TYPES),
  sourceId: idSchema,
  title: z.string(),
  startedAt: epochMsSchema,
  localDate: z.iso.date(),
  completedSeconds: z.int().min(0),
  finished: z.boolean(),
});

const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: epochMsSchema,
  settings: settingsSchema,
  dismissedCautionIds: z.array(idSchema),
  exercisePrefs: z.array(exercisePrefSchema),
  menus: z.array(menuSchema),
  sessions: z.array(sessionSchema),
});

function formatPath(segments: readonly PropertyKey[]): string {
  return segments
    .map((segment) => (typeof segment === 'number' ? `[${segment}]` : `.${String(segment)}`))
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
  const { data: header } = headerSchema.safeParse(value);
  if (!header) return { isOk: false, error: { kind: 'foreign' } };
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION) {
    return { isOk: false, error: { kind: 'newer' } };
  }

  const parsed = backupSchema.safeParse(value);
  if (!parsed.success) {
    return { isOk: false, error: { kind: 'invalidValue', path: formatPath(parsed.error.issues[0]?.path ?? []) } };
  }
  const error = findDuplicateId(parsed.data) ?? findInvalidMenu(parsed.data.menus);
  return error ? { isOk: false, error } : { isOk: true, backup: parsed.data };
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
