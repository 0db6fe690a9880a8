import type { Messages } from '../messages';

export const history: Messages['history'] = {
  title: 'Historial',
  openHint: 'Abre el historial',
  thisWeek: 'Esta semana',
  dayCount: {
    one: '%{count} día',
    other: '%{count} días',
  },
  today: 'Hoy',
  yesterday: 'Ayer',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  activeDay: '%{date}, con ejercicio',
  unfinished: 'Sin terminar',
  sourceMissing: 'Eliminado',
  playAgain: 'Repetir %{title}',
  deleteEntry: 'Eliminar %{title} del historial',
  entryDeleted: 'Eliminado del historial',
  emptyTodayTitle: 'Hoy aún no hay nada',
  emptyTodayMessage: 'Cuando te apetezca, tienes una rutina corta en Inicio.',
  emptyDayTitle: 'Día de descanso',
  emptyDayMessage: 'Elige un día verde para ver lo que hiciste.',
};
