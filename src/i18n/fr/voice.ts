import type { Messages } from '../messages';

export const voice: Messages['voice'] = {
  getReady: 'Préparez-vous : %{name}.',
  rest: 'Repos. Ensuite : %{name}.',
  start: 'C’est parti.',
  startNamed: '%{name}. C’est parti.',
  switchSides: 'Changez de côté.',
  resume: 'On reprend.',
  finish: 'C’est terminé. Bravo.',
  posture: {
    standing: 'Tenez-vous debout.',
    seated: 'Asseyez-vous sur une chaise.',
    'floor-seated': 'Asseyez-vous au sol.',
    kneeling: 'Mettez-vous à genoux.',
    quadruped: 'Mettez-vous à quatre pattes.',
    supine: 'Allongez-vous sur le dos.',
    'side-lying': 'Allongez-vous sur le côté.',
    prone: 'Allongez-vous sur le ventre.',
  },
  support: {
    chair: 'Prenez une chaise stable.',
    wall: 'Placez-vous près d’un mur.',
    desk: 'Utilisez une table stable.',
    towel: 'Prenez une serviette.',
  },
};
