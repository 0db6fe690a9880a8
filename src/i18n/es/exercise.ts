import type { Messages } from '../messages';

export const exercise: Messages['exercise'] = {
  addToMenu: 'Añadir a un plan',
  pauseVideo: 'Pausar el vídeo',
  playVideo: 'Reproducir el vídeo',
  reps: {
    one: '%{count} repetición',
    other: '%{count} repeticiones',
  },
  repsPerSide: {
    one: '%{count} repetición por lado',
    other: '%{count} repeticiones por lado',
  },
  bothSides: 'Un lado y luego el otro',
  alternatives: 'Alternativas más fáciles',
  about: 'Sobre este ejercicio',
  equipment: 'Necesitas',
  goals: 'Objetivos',
  situations: 'Buenos momentos',
  blockedMessage: 'No aparece en las búsquedas y se omite en rutinas y planes.',
  changeAvoided: 'Cambiar lo que evito',
  confirmStart: {
    title: '¿Empezar de todos modos?',
    blocked: 'Has bloqueado este ejercicio. Seguirá bloqueado después.',
    avoided: 'Incluye un movimiento que evitas: %{movement}.',
    confirm: 'Empezar igualmente',
  },
};
