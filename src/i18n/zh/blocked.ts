import type { Messages } from '../messages';

export const blocked: Messages['blocked'] = {
  emptyTitle: '没有屏蔽任何动作',
  emptyMessage: '如果某个动作不适合你，在它的页面点按“屏蔽”，之后就不会再出现。',
  onlyAvoidedTitle: '没有单独屏蔽的动作',
  unblockExercise: '取消屏蔽%{name}',
  avoidTitle: '按动作类型避开',
  avoidMessage: '包含该类型的动作都会视为已屏蔽：搜索中不显示，课程和计划中会跳过。',
  availableCount: '%{total}个动作中有%{available}个可用',
};
