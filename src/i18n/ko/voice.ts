import type { Messages } from '../messages';

export const voice: Messages['voice'] = {
  getReady: '준비해 주세요. %{name}.',
  rest: '쉬어요. 다음은 %{name}.',
  start: '시작해요.',
  startNamed: '%{name}, 시작해요.',
  switchSides: '반대쪽으로 바꿔요.',
  resume: '이어서 해요.',
  finish: '모두 끝났어요. 수고하셨어요.',
  posture: {
    standing: '서서 해요.',
    seated: '의자에 앉아서 해요.',
    'floor-seated': '바닥에 앉아서 해요.',
    kneeling: '바닥에 무릎을 대고 해요.',
    quadruped: '양손과 무릎을 바닥에 대고 해요.',
    supine: '등을 대고 누워서 해요.',
    'side-lying': '옆으로 누워서 해요.',
    prone: '엎드려서 해요.',
  },
  support: {
    chair: '튼튼한 의자를 사용해요.',
    wall: '벽 가까이에서 해요.',
    desk: '흔들리지 않는 책상을 사용해요.',
    towel: '수건을 준비해요.',
  },
};
