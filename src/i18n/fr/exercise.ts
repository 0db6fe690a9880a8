import type { Messages } from '../messages';

export const exercise: Messages['exercise'] = {
  addToMenu: 'Ajouter à un programme',
  pauseVideo: 'Mettre la vidéo en pause',
  playVideo: 'Lire la vidéo',
  reps: {
    one: '%{count} répétition',
    other: '%{count} répétitions',
  },
  repsPerSide: {
    one: '%{count} répétition par côté',
    other: '%{count} répétitions par côté',
  },
  bothSides: 'Un côté puis l’autre',
  alternatives: 'Variantes plus faciles',
  about: 'À propos de cet exercice',
  equipment: 'Matériel',
  goals: 'Objectifs',
  situations: 'Bons moments',
  blockedMessage: 'Il est masqué dans la recherche et ignoré dans les séances et les programmes.',
  changeAvoided: 'Modifier ce que j’évite',
  confirmStart: {
    title: 'Commencer quand même ?',
    blocked: 'Vous avez bloqué cet exercice. Il le restera ensuite.',
    avoided: 'Il comprend un mouvement que vous évitez : %{movement}.',
    confirm: 'Commencer quand même',
  },
};
