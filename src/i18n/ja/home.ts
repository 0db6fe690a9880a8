import type { Messages } from '../messages';

export const home: Messages['home'] = {
  greeting: {
    morning: 'おはようございます',
    lateMorning: 'こんにちは',
    afternoon: 'こんにちは',
    evening: 'こんばんは',
    night: 'おつかれさまです',
  },
  situation: {
    morning: '朝',
    deskBreak: '仕事の合間',
    beforeBed: '寝る前',
  },
  recommendedCourses: 'おすすめコース',
  noRecommendations:
    'この時間帯のコースは、すべての種目がブロックされています。いくつか解除すると、おすすめが表示されます。',
  skippedStepCount: {
    one: '%{count}種目をスキップ',
    other: '%{count}種目をスキップ',
  },
  continue: {
    action: '続きから再開',
    discard: '再開しない',
    progress: 'ステップ%{stepNumber}/%{stepCount} · 残り%{time}',
  },
  feeling: {
    question: '今日の調子はどうですか？',
    label: {
      stiff: 'こっている',
      tired: 'つかれた',
      stressed: 'ストレス',
      achy: '少し痛む',
      lively: '元気',
    },
    title: {
      stiff: 'こりをほぐすなら',
      tired: 'つかれた日には',
      stressed: '気持ちを落ち着けるなら',
      achy: '痛む日はやさしく',
      lively: '元気な日には',
    },
    reason: {
      stiff: '%{total}種目中%{matched}種目が、ほぐす・伸ばす動き',
      tired: '%{total}種目中%{matched}種目が、座るか寝たままの楽な動き',
      stressed: '%{total}種目中%{matched}種目が、ゆったり落ち着く動き',
      achy: 'すべてやさしく、衝撃の少ない動き',
      lively: '%{total}種目中%{matched}種目が、有酸素運動か筋トレ',
    },
    worksArea: '%{area}：%{total}種目中%{matched}種目で動かします',
    sparesArea: '%{area}：負担の大きい種目はありません',
    loadsArea: '%{area}：%{total}種目中%{matched}種目は注意が必要です',
    seekCare:
      '鋭い痛み、広がる痛み、強くなる痛みがあれば中止してください。けがの後の痛み、引かない痛み、しびれや腫れを伴う場合は受診しましょう。',
    bodyArea: '部位',
    soreArea: 'どこが痛みますか？',
    anyArea: '全身',
    time: '時間',
    anyTime: '指定なし',
    upTo: '%{duration}以内',
    noRefinedMatch: 'この部位と時間に合う、再生できるコースはありません。時間を延ばすか、別の部位を選んでください。',
    allBlocked: '今の調子に合う種目は、すべてブロックされています。',
    showExercises: '合う種目をさがす',
  },
  recentlyDone: '最近の運動',
  noSessionsTitle: 'まだ記録はありません',
  noSessionsMessage: 'まずは3分から。再生したものがここに並びます。',
};
