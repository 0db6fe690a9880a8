import type { CourseStep } from './course';
import type { Exercise } from './exercise';

export const MAX_MENU_NAME_LENGTH = 40;
export const MAX_MENU_ITEM_COUNT = 50;
export const ITEM_SECONDS_RANGE = { min: 10, max: 600 } as const;
export const REST_SECONDS_RANGE = { min: 0, max: 120 } as const;
const DEFAULT_REST_SECONDS = 10;

export interface SecondsRange {
  min: number;
  max: number;
}

export interface MenuItem extends CourseStep {
  id: string;
}

export interface Menu {
  id: string;
  name: string;
  /** Milliseconds since the epoch. */
  createdAt: number;
  updatedAt: number;
  /** In play order. */
  items: readonly MenuItem[];
}

export type MenuNameError = 'emptyName' | 'nameTooLong' | 'duplicateName';
export type MenuStepsError = 'tooManyItems' | 'invalidSeconds' | 'invalidRestSeconds';

// Hermes has no Intl.Segmenter. Matches a flag, or a character with its marks, skin tone, tags and joined emoji.
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:\p{M}|\p{Grapheme_Extend}|\p{Emoji_Modifier}|\u200D\p{Extended_Pictographic}?)*/gsu;

/** Returns the name to store for `typedName`: trimmed, with control characters such as line breaks as spaces. */
export function cleanMenuName(typedName: string): string {
  return typedName.replace(/\p{Cc}+/gu, ' ').trim();
}

/** Counts user-perceived characters, so an emoji sequence or an accented letter is one. */
export function countCharacters(text: string): number {
  return text.normalize('NFC').match(GRAPHEME_PATTERN)?.length ?? 0;
}

/** Returns one key for all names that differ only in case, width, composition, spacing or invisible characters. */
export function getMenuNameKey(name: string): string {
  const visibleName = cleanMenuName(name).replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  // Neither mapping alone folds every case pair: ẞ needs lowering first, and ß and ς need raising.
  const foldedName = visibleName.normalize('NFKC').toLowerCase().toUpperCase();
  return foldedName.normalize('NFKC').replace(/\s+/g, ' ').trim();
}

export function validateMenuName(typedName: string, usedNameKeys: ReadonlySet<string>): MenuNameError | null {
  const nameKey = getMenuNameKey(typedName);
  if (nameKey === '') return 'emptyName';
  if (countCharacters(cleanMenuName(typedName)) > MAX_MENU_NAME_LENGTH) return 'nameTooLong';
  return usedNameKeys.has(nameKey) ? 'duplicateName' : null;
}

function isIntegerInRange(value: number, range: SecondsRange): boolean {
  return Number.isInteger(value) && value >= range.min && value <= range.max;
}

export function validateMenuSteps(steps: readonly CourseStep[]): MenuStepsError | null {
  if (steps.length > MAX_MENU_ITEM_COUNT) return 'tooManyItems';
  if (!steps.every((step) => isIntegerInRange(step.seconds, ITEM_SECONDS_RANGE))) return 'invalidSeconds';
  if (!steps.every((step) => isIntegerInRange(step.restSeconds, REST_SECONDS_RANGE))) return 'invalidRestSeconds';
  return null;
}

export function createMenuStep(exercise: Exercise): CourseStep {
  return { exerciseId: exercise.id, seconds: exercise.defaultSeconds, restSeconds: DEFAULT_REST_SECONDS };
}

/** Reads half-width or full-width digits. Returns null unless `text` is an integer within `range`. */
export function parseSeconds(text: string, range: SecondsRange): number | null {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) && isIntegerInRange(Number(digits), range) ? Number(digits) : null;
}

/** Adds `offset` to the number in `text`, or to 0 when it has none, and clamps the sum to `range`. */
export function offsetSeconds(text: string, offset: number, range: SecondsRange): number {
  const seconds = Number.parseInt(text.normalize('NFKC'), 10) || 0;
  return Math.min(range.max, Math.max(range.min, seconds + offset));
}
