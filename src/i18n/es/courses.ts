import type { Messages } from '../messages';

export const courses: Messages['courses'] = {
  allThemes: 'Todos los temas',
  themeFilter: 'Tema',
  durationFilter: 'Duración',
  durationBand: '%{min}–%{max} min',
  count: {
    one: '%{count} rutina',
    other: '%{count} rutinas',
  },
  emptyTitle: 'Ninguna rutina coincide',
  emptyMessage: 'Este tema no tiene rutinas de esa duración. Prueba con otra.',
  clearFilters: 'Quitar filtros',
  playCourse: 'Empezar la rutina',
  noEquipment: 'Sin material',
  stepsTitle: 'Pasos',
  thenRest: 'Después, descansa %{duration}',
  noRest: 'Sin descanso después',
  lastStep: 'Último paso',
  bothSides: 'Ambos lados',
  timeWithRest: '%{duration} + %{rest} de descanso',
  insteadOf: 'En lugar de %{name}',
  skipBlocked: 'Omitir pasos bloqueados',
  blockedCount: {
    one: '%{count} paso está en tu lista de bloqueados',
    other: '%{count} pasos están en tu lista de bloqueados',
  },
  replaceBlocked: 'Usar alternativas más fáciles',
  replaceableCount: {
    one: '%{count} paso se puede sustituir',
    other: '%{count} pasos se pueden sustituir',
  },
  openBlockedList: 'Abrir la lista de bloqueados',
};
