import type { Messages } from '../messages';

export const search: Messages['search'] = {
  fieldLabel: 'Ejercicio',
  clearText: 'Borrar el texto',
  filters: 'Filtros',
  activeFilters: {
    one: 'Filtros, %{count} seleccionado',
    other: 'Filtros, %{count} seleccionados',
  },
  group: {
    goalIds: 'Objetivo',
    situationIds: 'Situación',
    bodyAreaIds: 'Zona del cuerpo',
    categoryIds: 'Categoría',
    difficulties: 'Dificultad',
    postures: 'Postura',
  },
  lowImpactOnly: 'Solo bajo impacto',
  removeFilter: 'Quitar filtro: %{label}',
  clearFilters: 'Borrar todo',
  showResults: {
    one: 'Ver %{count} ejercicio',
    other: 'Ver %{count} ejercicios',
  },
  noResults: 'Sin resultados',
  showBlocked: 'Ver bloqueados',
  noMatch: 'Ningún ejercicio coincide.\n¿Quitar un filtro?',
  reset: 'Restablecer búsqueda',
  onlyBlockedTitle: 'Solo coinciden ejercicios bloqueados',
  onlyBlockedMessage: {
    one: 'Hay %{count} ejercicio oculto porque lo bloqueaste o evitas su movimiento.',
    other: 'Hay %{count} ejercicios ocultos porque los bloqueaste o evitas sus movimientos.',
  },
  revealBlocked: 'Mostrar de todos modos',
};
