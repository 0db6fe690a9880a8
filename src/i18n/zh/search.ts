import type { Messages } from '../messages';

export const search: Messages['search'] = {
  fieldLabel: '动作名称',
  clearText: '清除文字',
  filters: '筛选',
  activeFilters: {
    one: '筛选，已选%{count}项',
    other: '筛选，已选%{count}项',
  },
  group: {
    goalIds: '目标',
    situationIds: '场景',
    bodyAreaIds: '部位',
    categoryIds: '类别',
    difficulties: '难度',
    postures: '姿势',
  },
  lowImpactOnly: '仅低冲击',
  removeFilter: '移除筛选：%{label}',
  clearFilters: '全部清除',
  showResults: {
    one: '查看%{count}个动作',
    other: '查看%{count}个动作',
  },
  noResults: '无匹配结果',
  showBlocked: '显示已屏蔽',
  noMatch: '没有符合条件的动作。\n要清除筛选条件吗？',
  reset: '重置搜索',
  onlyBlockedTitle: '只有已屏蔽的动作符合条件',
  onlyBlockedMessage: {
    one: '有%{count}个动作因已屏蔽或属于你要避开的动作类型而被隐藏。',
    other: '有%{count}个动作因已屏蔽或属于你要避开的动作类型而被隐藏。',
  },
  revealBlocked: '仍然显示',
};
