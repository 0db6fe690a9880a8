import { findExercise } from '@/catalogue/exercises';
import { selectPlayableSteps } from '@/domain/blocking';
import { calculateTotalSeconds } from '@/domain/course';
import type { Menu, MenuItem } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { useBlockRules } from '@/stores/hooks';
import { COURSE_TINTS } from '@/theme/colors';

export interface MenuSummary {
  playableItems: readonly MenuItem[];
  skippedCount: number;
  totalSeconds: number;
  /** "6 exercises · 4:30" */
  facts: string;
  /** Distinct and in play order. A menu with nothing to play has a default picture. */
  coverExerciseIds: readonly [string, ...string[]];
  tint: string | undefined;
}

const TINTS = Object.values(COURSE_TINTS);
const DEFAULT_COVER_EXERCISE_ID = 'hip-circle';

/** The tint depends on the id alone, so no edit changes it. */
function getMenuTint(menuId: string): string | undefined {
  const checksum = [...menuId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TINTS[checksum % TINTS.length];
}

/** Reads `menu.items`, which queries the database on first access: call it only for a menu that is on screen. */
export function useMenuSummary(menu: Menu): MenuSummary {
  const { t, format } = useTranslation();
  const playableItems = selectPlayableSteps(menu.items, useBlockRules(), findExercise);
  const totalSeconds = calculateTotalSeconds(playableItems);
  const [firstId = DEFAULT_COVER_EXERCISE_ID, ...otherIds] = new Set(playableItems.map((item) => item.exerciseId));
  return {
    playableItems,
    skippedCount: menu.items.length - playableItems.length,
    totalSeconds,
    facts:
      menu.items.length === 0
        ? t('folder.noItems')
        : format.facts([t('common.exerciseCount', { count: menu.items.length }), format.clock(totalSeconds)]),
    coverExerciseIds: [firstId, ...otherIds],
    tint: getMenuTint(menu.id),
  };
}
