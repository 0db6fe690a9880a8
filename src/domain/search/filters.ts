import type { Exercise } from '../exercise';
import { BODY_AREA_IDS, CATEGORY_IDS, DIFFICULTIES, GOAL_IDS, POSTURES, SITUATION_IDS } from '../taxonomy';

/** The values of each multi-select group, in display order. */
export const FILTER_OPTIONS = {
  goalIds: GOAL_IDS,
  situationIds: SITUATION_IDS,
  bodyAreaIds: BODY_AREA_IDS,
  categoryIds: CATEGORY_IDS,
  difficulties: DIFFICULTIES,
  postures: POSTURES,
};

export type FilterGroup = keyof typeof FILTER_OPTIONS;
export type FilterValue<Group extends FilterGroup = FilterGroup> = (typeof FILTER_OPTIONS)[Group][number];

export const FILTER_GROUPS = Object.keys(FILTER_OPTIONS) as readonly FilterGroup[];

export type SearchFilters = { [Group in FilterGroup]: readonly FilterValue<Group>[] } & { isLowImpactOnly: boolean };

export const EMPTY_FILTERS: SearchFilters = {
  goalIds: [],
  situationIds: [],
  bodyAreaIds: [],
  categoryIds: [],
  difficulties: [],
  postures: [],
  isLowImpactOnly: false,
};

function matchesGroup<Value>(selectedValues: readonly Value[], exerciseValues: readonly Value[]): boolean {
  return selectedValues.length === 0 || selectedValues.some((value) => exerciseValues.includes(value));
}

/** Combines values with OR inside a group and with AND across groups. An empty group matches every exercise. */
export function matchesFilters(exercise: Exercise, filters: SearchFilters): boolean {
  return (
    matchesGroup(filters.goalIds, exercise.goalIds) &&
    matchesGroup(filters.situationIds, exercise.situationIds) &&
    matchesGroup(filters.bodyAreaIds, exercise.bodyAreaIds) &&
    matchesGroup(filters.categoryIds, [exercise.category]) &&
    matchesGroup(filters.difficulties, [exercise.difficulty]) &&
    matchesGroup(filters.postures, [exercise.posture]) &&
    (exercise.lowImpact || !filters.isLowImpactOnly)
  );
}

export function isFilterSelected(filters: SearchFilters, group: FilterGroup, value: FilterValue): boolean {
  return filters[group].some((selectedValue) => selectedValue === value);
}

export function toggleFilterValue(filters: SearchFilters, group: FilterGroup, value: FilterValue): SearchFilters {
  const values = isFilterSelected(filters, group, value)
    ? filters[group].filter((selectedValue) => selectedValue !== value)
    : [...filters[group], value];
  return { ...filters, [group]: values };
}

export function countActiveFilters(filters: SearchFilters): number {
  return FILTER_GROUPS.reduce((count, group) => count + filters[group].length, Number(filters.isLowImpactOnly));
}
