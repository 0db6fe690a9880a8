import type { Menu } from './menu';
import type { Session } from './session';
import type { Settings } from './settings';

export interface ExercisePref {
  exerciseId: string;
  favourite: boolean;
  blocked: boolean;
  /** Milliseconds since the epoch. */
  favouritedAt: number | null;
  blockedAt: number | null;
}

/** Everything that a backup holds and Reset deletes, apart from videos. */
export interface UserData {
  /** A missing setting has its default value. */
  settings: Partial<Settings>;
  dismissedCautionIds: readonly string[];
  exercisePrefs: readonly ExercisePref[];
  menus: readonly Menu[];
  sessions: readonly Session[];
}

export const EMPTY_USER_DATA: UserData = {
  settings: {},
  dismissedCautionIds: [],
  exercisePrefs: [],
  menus: [],
  sessions: [],
};
