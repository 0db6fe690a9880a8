import type { Messages } from '../messages';

export const blocked: Messages['blocked'] = {
  emptyTitle: 'No hay nada bloqueado',
  emptyMessage: 'Si un ejercicio no te va bien, toca Bloquear en su página y dejará de aparecer.',
  onlyAvoidedTitle: 'Ningún ejercicio bloqueado por separado',
  unblockExercise: 'Desbloquear %{name}',
  avoidTitle: 'Evitar un tipo de movimiento',
  avoidMessage:
    'Todo ejercicio con ese movimiento cuenta como bloqueado: se oculta al buscar y se omite en rutinas y planes.',
  availableCount: 'Ejercicios disponibles: %{available} de %{total}',
};
