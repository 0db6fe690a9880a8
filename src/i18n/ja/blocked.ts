import type { Messages } from '../messages';

export const blocked: Messages['blocked'] = {
  emptyTitle: 'ブロックはありません',
  emptyMessage: '合わない種目は、その種目のページで「ブロック」をタップすると表示されなくなります。',
  onlyAvoidedTitle: '個別のブロックはなし',
  unblockExercise: '%{name}のブロックを解除',
  avoidTitle: '動きの種類で避ける',
  avoidMessage:
    'その動きを含む種目はすべてブロック扱いになり、検索に表示されず、コースやメニューでもスキップされます。',
  availableCount: '全%{total}種目のうち%{available}種目を利用できます',
};
