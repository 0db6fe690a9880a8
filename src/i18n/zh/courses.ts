import type { Messages } from '../messages';

export const courses: Messages['courses'] = {
  allThemes: '全部主题',
  themeFilter: '主题',
  durationFilter: '时长',
  durationBand: '%{min}–%{max}分钟',
  count: {
    one: '%{count}个课程',
    other: '%{count}个课程',
  },
  emptyTitle: '没有符合条件的课程',
  emptyMessage: '该主题没有这个时长的课程，试试其他时长吧。',
  clearFilters: '清除筛选',
  playCourse: '播放课程',
  noEquipment: '无需器材',
  stepsTitle: '课程内容',
  thenRest: '之后休息%{duration}',
  noRest: '之后不休息',
  lastStep: '最后一个动作',
  bothSides: '左右两侧',
  timeWithRest: '%{duration} + 休息%{rest}',
  insteadOf: '替代“%{name}”',
  skipBlocked: '跳过已屏蔽的动作',
  blockedCount: {
    one: '%{count}个动作在你的屏蔽列表中',
    other: '%{count}个动作在你的屏蔽列表中',
  },
  replaceBlocked: '换成更轻松的动作',
  replaceableCount: {
    one: '%{count}个动作可以替换',
    other: '%{count}个动作可以替换',
  },
  openBlockedList: '打开屏蔽列表',
};
