import type { Messages } from '../messages';

export const exercise: Messages['exercise'] = {
  addToMenu: '루틴에 추가',
  pauseVideo: '영상 일시정지',
  playVideo: '영상 재생',
  reps: {
    one: '%{count}회',
    other: '%{count}회',
  },
  repsPerSide: {
    one: '좌우 %{count}회씩',
    other: '좌우 %{count}회씩',
  },
  bothSides: '한쪽씩 차례로',
  alternatives: '더 쉬운 방법',
  about: '운동 정보',
  equipment: '준비물',
  goals: '이런 목표에 좋아요',
  situations: '이럴 때 좋아요',
  blockedMessage: '검색에 표시되지 않고 코스와 루틴에서는 건너뛰어요.',
  changeAvoided: '피하는 동작 변경',
  confirmStart: {
    title: '그래도 이 운동을 시작할까요?',
    blocked: '차단한 운동이에요. 마친 뒤에도 차단은 유지돼요.',
    avoided: '피하는 동작이 들어 있어요: %{movement}',
    confirm: '그래도 시작',
  },
};
