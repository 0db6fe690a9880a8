import type { Messages } from '../messages';

export const courses: Messages['courses'] = {
  allThemes: '모든 테마',
  themeFilter: '테마',
  durationFilter: '시간',
  durationBand: '%{min}~%{max}분',
  count: {
    one: '코스 %{count}개',
    other: '코스 %{count}개',
  },
  emptyTitle: '조건에 맞는 코스가 없어요',
  emptyMessage: '이 테마에는 해당 길이의 코스가 없어요. 다른 시간을 골라 보세요.',
  clearFilters: '필터 초기화',
  playCourse: '코스 재생',
  noEquipment: '도구 없음',
  stepsTitle: '코스 순서',
  thenRest: '끝나고 %{duration} 휴식',
  noRest: '휴식 없이 이어서',
  lastStep: '마지막 운동',
  bothSides: '양쪽',
  timeWithRest: '%{duration} + 휴식 %{rest}',
  insteadOf: '%{name} 대신',
  skipBlocked: '차단한 운동 건너뛰기',
  blockedCount: {
    one: '운동 %{count}개가 차단 목록에 있어요',
    other: '운동 %{count}개가 차단 목록에 있어요',
  },
  replaceBlocked: '더 쉬운 운동으로 바꾸기',
  replaceableCount: {
    one: '운동 %{count}개를 바꿀 수 있어요',
    other: '운동 %{count}개를 바꿀 수 있어요',
  },
  openBlockedList: '차단 목록 열기',
};
