import type { Messages } from '../messages';

export const voice: Messages['voice'] = {
  getReady: '请准备：%{name}。',
  rest: '休息一下。下一个：%{name}。',
  start: '开始。',
  startNamed: '%{name}，开始。',
  switchSides: '换另一侧。',
  resume: '继续。',
  finish: '练习结束，做得很好。',
  posture: {
    standing: '请站好。',
    seated: '请坐在椅子上。',
    'floor-seated': '请坐在地上。',
    kneeling: '请跪在垫子上。',
    quadruped: '请用双手和双膝撑地。',
    supine: '请仰卧。',
    'side-lying': '请侧卧。',
    prone: '请俯卧。',
  },
  support: {
    chair: '需要一把稳固的椅子。',
    wall: '请靠近墙壁。',
    desk: '需要一张稳固的桌子。',
    towel: '请准备一条毛巾。',
  },
};
