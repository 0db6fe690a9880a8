import type { Messages } from '../messages';

export const history: Messages['history'] = {
  title: '记录',
  openHint: '打开记录',
  thisWeek: '本周',
  dayCount: {
    one: '%{count}天',
    other: '%{count}天',
  },
  today: '今天',
  yesterday: '昨天',
  previousMonth: '上个月',
  nextMonth: '下个月',
  activeDay: '%{date}，已运动',
  unfinished: '未完成',
  sourceMissing: '已删除',
  playAgain: '再次播放%{title}',
  deleteEntry: '从记录中删除%{title}',
  entryDeleted: '已从记录中删除',
  emptyTodayTitle: '今天还没有记录',
  emptyTodayMessage: '想动的时候，首页有简短的课程等着你。',
  emptyDayTitle: '休息日',
  emptyDayMessage: '选择绿色的日期，查看当天练了什么。',
};
