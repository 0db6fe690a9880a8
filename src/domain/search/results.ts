import { isBlocked, type BlockRules } from '../blocking';
import type { Exercise } from '../exercise';
import { matchesFilters, type SearchFilters } from './filters';

interface ResultCriteria {
  filters: SearchFilters;
  rules: BlockRules;
  isShowingBlocked: boolean;
}

export interface SearchResults {
  exercises: readonly Exercise[];
  /** Matches that are left out only because they are blocked or avoided. */
  hiddenCount: number;
}

/** Narrows `textMatches` and keeps their order. */
export function selectResults(
  textMatches: readonly Exercise[],
  { filters, rules, isShowingBlocked }: ResultCriteria,
): SearchResults {
  const matches = textMatches.filter((exercise) => matchesFilters(exercise, filters));
  const exercises = isShowingBlocked ? matches : matches.filter((exercise) => !isBlocked(exercise, rules));
  return { exercises, hiddenCount: matches.length - exercises.length };
}
