import type { Messages } from '../messages';

export const courses: Messages['courses'] = {
  allThemes: 'すべてのテーマ',
  themeFilter: 'テーマ',
  durationFilter: '時間',
  durationBand: '%{min}〜%{max}分',
  count: {
    one: '%{count}コース',
    other: '%{count}コース',
  },
  emptyTitle: '条件に合うコースがありません',
  emptyMessage: 'このテーマには、その長さのコースがありません。ほかの時間を選んでみてください。',
  clearFilters: '条件をクリア',
  playCourse: 'コースを再生',
  noEquipment: '道具なし',
  stepsTitle: 'コースの流れ',
  thenRest: 'このあと%{duration}休憩',
  noRest: '休憩なしで次へ',
  lastStep: '最後の種目',
  bothSides: '左右',
  timeWithRest: '%{duration}＋休憩%{rest}',
  insteadOf: '「%{name}」の代わり',
  skipBlocked: 'ブロック中の種目をスキップ',
  blockedCount: {
    one: '%{count}種目がブロックリストにあります',
    other: '%{count}種目がブロックリストにあります',
  },
  replaceBlocked: 'やさしい種目に置き換える',
  replaceableCount: {
    one: '%{count}種目を置き換えられます',
    other: '%{count}種目を置き換えられます',
  },
  openBlockedList: 'ブロックリストを開く',
};
