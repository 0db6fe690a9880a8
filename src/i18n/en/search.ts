export const search = {
  fieldLabel: 'Exercise name',
  clearText: 'Clear the text',
  filters: 'Filters',
  activeFilters: {
    one: 'Filters, %{count} selected',
    other: 'Filters, %{count} selected',
  },
  group: {
    goalIds: 'Goal',
    situationIds: 'Situation',
    bodyAreaIds: 'Body area',
    categoryIds: 'Category',
    difficulties: 'Difficulty',
    postures: 'Position',
  },
  lowImpactOnly: 'Low impact only',
  removeFilter: 'Remove filter: %{label}',
  clearFilters: 'Clear all',
  showResults: {
    one: 'Show %{count} exercise',
    other: 'Show %{count} exercises',
  },
  noResults: 'No matches',
  showBlocked: 'Show blocked',
  noMatch: 'No exercises match.\nClear a filter?',
  reset: 'Reset search',
  onlyBlockedTitle: 'Only blocked exercises match',
  onlyBlockedMessage: {
    one: '%{count} exercise is hidden because you blocked it or avoid its movement.',
    other: '%{count} exercises are hidden because you blocked them or avoid their movements.',
  },
  revealBlocked: 'Show anyway',
};
