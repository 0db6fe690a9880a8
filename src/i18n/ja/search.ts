import type { Messages } from '../messages';

export const search: Messages['search'] = {
  fieldLabel: '種目名',
  clearText: '入力を消去',
  filters: '絞り込み',
  activeFilters: {
    one: '絞り込み、%{count}件選択中',
    other: '絞り込み、%{count}件選択中',
  },
  group: {
    goalIds: '目的',
    situationIds: 'シーン',
    bodyAreaIds: '部位',
    categoryIds: 'カテゴリー',
    difficulties: '難易度',
    postures: '姿勢',
  },
  lowImpactOnly: '低衝撃のみ',
  removeFilter: '絞り込みを解除：%{label}',
  clearFilters: 'すべて解除',
  showResults: {
    one: '%{count}種目を表示',
    other: '%{count}種目を表示',
  },
  noResults: '該当なし',
  showBlocked: 'ブロック中も表示',
  noMatch: '該当する種目がありません。\n絞り込みを外してみますか？',
  reset: '条件をリセット',
  onlyBlockedTitle: '該当するのはブロック中の種目だけです',
  onlyBlockedMessage: {
    one: 'ブロック中、または避ける動きを含む%{count}種目を非表示にしています。',
    other: 'ブロック中、または避ける動きを含む%{count}種目を非表示にしています。',
  },
  revealBlocked: '表示する',
};
