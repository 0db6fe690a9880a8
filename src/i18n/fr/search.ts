import type { Messages } from '../messages';

export const search: Messages['search'] = {
  fieldLabel: 'Exercice',
  clearText: 'Effacer le texte',
  filters: 'Filtres',
  activeFilters: {
    one: 'Filtres, %{count} sélectionné',
    other: 'Filtres, %{count} sélectionnés',
  },
  group: {
    goalIds: 'Objectif',
    situationIds: 'Situation',
    bodyAreaIds: 'Zone du corps',
    categoryIds: 'Catégorie',
    difficulties: 'Difficulté',
    postures: 'Position',
  },
  lowImpactOnly: 'Faible impact uniquement',
  removeFilter: 'Retirer le filtre : %{label}',
  clearFilters: 'Tout effacer',
  showResults: {
    one: 'Voir %{count} exercice',
    other: 'Voir %{count} exercices',
  },
  noResults: 'Aucun résultat',
  showBlocked: 'Voir les bloqués',
  noMatch: 'Aucun exercice ne correspond.\nRetirer un filtre ?',
  reset: 'Réinitialiser la recherche',
  onlyBlockedTitle: 'Seuls des exercices bloqués correspondent',
  onlyBlockedMessage: {
    one: '%{count} exercice est masqué, car vous l’avez bloqué ou évitez son mouvement.',
    other: '%{count} exercices sont masqués, car vous les avez bloqués ou évitez leurs mouvements.',
  },
  revealBlocked: 'Afficher quand même',
};
