import type { Messages } from '../messages';

export const blocked: Messages['blocked'] = {
  emptyTitle: 'Rien n’est bloqué',
  emptyMessage: 'Si un exercice ne vous convient pas, touchez Bloquer sur sa page pour l’écarter.',
  onlyAvoidedTitle: 'Aucun exercice bloqué individuellement',
  unblockExercise: 'Débloquer %{name}',
  avoidTitle: 'Éviter un type de mouvement',
  avoidMessage:
    'Tout exercice comportant ce mouvement est considéré comme bloqué : masqué dans la recherche, ignoré dans les séances et programmes.',
  availableCount: 'Exercices disponibles : %{available} sur %{total}',
};
