import type { Messages } from '../messages';

export const voice: Messages['voice'] = {
  getReady: 'Prepárate: %{name}.',
  rest: 'Descansa. A continuación: %{name}.',
  start: 'Empieza.',
  startNamed: '%{name}. Empieza.',
  switchSides: 'Cambia de lado.',
  resume: 'Continúa.',
  finish: 'Has terminado. Muy bien.',
  posture: {
    standing: 'Ponte de pie.',
    seated: 'Siéntate en una silla.',
    'floor-seated': 'Siéntate en el suelo.',
    kneeling: 'Ponte de rodillas.',
    quadruped: 'Apoya manos y rodillas.',
    supine: 'Acuéstate boca arriba.',
    'side-lying': 'Acuéstate de lado.',
    prone: 'Acuéstate boca abajo.',
  },
  support: {
    chair: 'Usa una silla firme.',
    wall: 'Quédate junto a una pared.',
    desk: 'Usa una mesa estable.',
    towel: 'Ten una toalla a mano.',
  },
};
