import type { Messages } from '../messages';

export const blocked: Messages['blocked'] = {
  emptyTitle: '차단한 운동이 없어요',
  emptyMessage: '맞지 않는 운동은 해당 페이지에서 ‘차단’을 누르면 더 이상 나오지 않아요.',
  onlyAvoidedTitle: '따로 차단한 운동이 없어요',
  unblockExercise: '%{name} 차단 해제',
  avoidTitle: '동작 종류로 피하기',
  avoidMessage: '그 동작이 들어간 운동은 모두 차단된 것으로 보고, 검색에서 숨기고 코스와 루틴에서 건너뛰어요.',
  availableCount: '운동 %{total}개 중 %{available}개 이용 가능',
};
