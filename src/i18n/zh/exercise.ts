import type { Messages } from '../messages';

export const exercise: Messages['exercise'] = {
  addToMenu: '加入计划',
  pauseVideo: '暂停视频',
  playVideo: '播放视频',
  reps: {
    one: '%{count}次',
    other: '%{count}次',
  },
  repsPerSide: {
    one: '每侧%{count}次',
    other: '每侧%{count}次',
  },
  bothSides: '两侧轮流',
  alternatives: '更轻松的选择',
  about: '关于这个动作',
  equipment: '所需物品',
  goals: '适合目标',
  situations: '适合场景',
  blockedMessage: '它不会出现在搜索中，在课程和计划中会被跳过。',
  changeAvoided: '更改要避开的动作类型',
  confirmStart: {
    title: '仍要开始这个动作吗？',
    blocked: '你已屏蔽这个动作。练习后它仍会保持屏蔽。',
    avoided: '它属于你要避开的动作类型：%{movement}。',
    confirm: '仍然开始',
  },
};
