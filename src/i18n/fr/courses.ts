import type { Messages } from '../messages';

export const courses: Messages['courses'] = {
  allThemes: 'Tous les thèmes',
  themeFilter: 'Thème',
  durationFilter: 'Durée',
  durationBand: '%{min}–%{max} min',
  count: {
    one: '%{count} séance',
    other: '%{count} séances',
  },
  emptyTitle: 'Aucune séance ne correspond',
  emptyMessage: 'Ce thème n’a pas de séance de cette durée. Essayez-en une autre.',
  clearFilters: 'Effacer les filtres',
  playCourse: 'Lancer la séance',
  noEquipment: 'Sans matériel',
  stepsTitle: 'Déroulé',
  thenRest: 'Puis %{duration} de repos',
  noRest: 'Sans repos ensuite',
  lastStep: 'Dernière étape',
  bothSides: 'Des deux côtés',
  timeWithRest: '%{duration} + %{rest} de repos',
  insteadOf: 'Remplace : %{name}',
  skipBlocked: 'Ignorer les étapes bloquées',
  blockedCount: {
    one: '%{count} étape fait partie de vos exercices bloqués',
    other: '%{count} étapes font partie de vos exercices bloqués',
  },
  replaceBlocked: 'Utiliser des variantes plus faciles',
  replaceableCount: {
    one: '%{count} étape peut être remplacée',
    other: '%{count} étapes peuvent être remplacées',
  },
  openBlockedList: 'Voir les exercices bloqués',
};
