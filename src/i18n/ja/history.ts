import type { Messages } from '../messages';

export const history: Messages['history'] = {
  title: '履歴',
  openHint: '履歴を開きます',
  thisWeek: '今週',
  dayCount: {
    one: '%{count}日間',
    other: '%{count}日間',
  },
  today: '今日',
  yesterday: '昨日',
  previousMonth: '前の月',
  nextMonth: '次の月',
  activeDay: '%{date}、運動した日',
  unfinished: '途中まで',
  sourceMissing: '削除済み',
  playAgain: '%{title}をもう一度再生',
  deleteEntry: '%{title}を履歴から削除',
  entryDeleted: '履歴から削除しました',
  emptyTodayTitle: '今日の記録はまだありません',
  emptyTodayMessage: '気が向いたら、ホームの短いコースをどうぞ。',
  emptyDayTitle: 'お休みの日',
  emptyDayMessage: '緑色の日を選ぶと、その日の運動を見られます。',
};
