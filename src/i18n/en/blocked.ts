export const blocked = {
  emptyTitle: 'Nothing blocked',
  emptyMessage: 'If an exercise does not suit you, tap Block on its page and it will stay out of your way.',
  onlyAvoidedTitle: 'No single exercise blocked',
  unblockExercise: 'Unblock %{name}',
  avoidTitle: 'Avoid a kind of movement',
  avoidMessage:
    'Every exercise with that movement is treated as blocked: hidden in Search and skipped in courses and menus.',
  availableCount: '%{available} of %{total} exercises available',
};
