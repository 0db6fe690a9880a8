import type { Messages } from '../messages';

export const voice: Messages['voice'] = {
  getReady: '準備しましょう。%{name}です。',
  rest: '休憩です。次は、%{name}。',
  start: '始めましょう。',
  startNamed: '%{name}、始めましょう。',
  switchSides: '反対側に替えましょう。',
  resume: '続けましょう。',
  finish: 'これで終わりです。お疲れさまでした。',
  posture: {
    standing: '立って行います。',
    seated: '椅子に座って行います。',
    'floor-seated': '床に座って行います。',
    kneeling: '床にひざをついて行います。',
    quadruped: '両手と両ひざをついて行います。',
    supine: 'あお向けで行います。',
    'side-lying': '横向きに寝て行います。',
    prone: 'うつ伏せで行います。',
  },
  support: {
    chair: '安定した椅子を使います。',
    wall: '壁のそばで行います。',
    desk: '動かない机を使います。',
    towel: 'タオルを使います。',
  },
};
