import type { Messages } from '../messages';

export const history: Messages['history'] = {
  title: '기록',
  openHint: '기록을 열어요',
  thisWeek: '이번 주',
  dayCount: {
    one: '%{count}일',
    other: '%{count}일',
  },
  today: '오늘',
  yesterday: '어제',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  activeDay: '%{date}, 운동한 날',
  unfinished: '중간에 종료',
  sourceMissing: '삭제됨',
  playAgain: '%{title} 다시 재생',
  deleteEntry: '%{title} 기록에서 삭제',
  entryDeleted: '기록에서 삭제했어요',
  emptyTodayTitle: '오늘은 아직 기록이 없어요',
  emptyTodayMessage: '준비되면 홈에서 짧은 코스를 시작해 보세요.',
  emptyDayTitle: '쉬어 간 날',
  emptyDayMessage: '초록색 날짜를 고르면 그날의 운동을 볼 수 있어요.',
};
