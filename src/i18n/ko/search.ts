import type { Messages } from '../messages';

export const search: Messages['search'] = {
  fieldLabel: '운동 이름',
  clearText: '검색어 지우기',
  filters: '필터',
  activeFilters: {
    one: '필터, %{count}개 선택됨',
    other: '필터, %{count}개 선택됨',
  },
  group: {
    goalIds: '목표',
    situationIds: '상황',
    bodyAreaIds: '부위',
    categoryIds: '종류',
    difficulties: '난이도',
    postures: '자세',
  },
  lowImpactOnly: '저충격 운동만',
  removeFilter: '필터 해제: %{label}',
  clearFilters: '모두 해제',
  showResults: {
    one: '운동 %{count}개 보기',
    other: '운동 %{count}개 보기',
  },
  noResults: '결과 없음',
  showBlocked: '차단 항목 표시',
  noMatch: '조건에 맞는 운동이 없어요.\n필터를 해제할까요?',
  reset: '검색 초기화',
  onlyBlockedTitle: '조건에 맞는 운동이 모두 차단되어 있어요',
  onlyBlockedMessage: {
    one: '차단했거나 피하는 동작이 들어 있는 운동 %{count}개를 숨겼어요.',
    other: '차단했거나 피하는 동작이 들어 있는 운동 %{count}개를 숨겼어요.',
  },
  revealBlocked: '그래도 보기',
};
