import type { Messages } from '../messages';

export const history: Messages['history'] = {
  title: 'Historique',
  openHint: 'Ouvre l’historique',
  thisWeek: 'Cette semaine',
  dayCount: {
    one: '%{count} jour',
    other: '%{count} jours',
  },
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  activeDay: '%{date}, activité enregistrée',
  unfinished: 'Inachevé',
  sourceMissing: 'Supprimé',
  playAgain: 'Relancer %{title}',
  deleteEntry: 'Supprimer %{title} de l’historique',
  entryDeleted: 'Supprimé de l’historique',
  emptyTodayTitle: 'Rien encore aujourd’hui',
  emptyTodayMessage: 'Quand vous le voudrez, une courte séance vous attend à l’accueil.',
  emptyDayTitle: 'Jour de repos',
  emptyDayMessage: 'Choisissez un jour en vert pour voir votre activité.',
};
