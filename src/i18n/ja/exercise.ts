import type { Messages } from '../messages';

export const exercise: Messages['exercise'] = {
  addToMenu: 'メニューに追加',
  pauseVideo: '動画を一時停止',
  playVideo: '動画を再生',
  reps: {
    one: '%{count}回',
    other: '%{count}回',
  },
  repsPerSide: {
    one: '左右%{count}回ずつ',
    other: '左右%{count}回ずつ',
  },
  bothSides: '左右それぞれ',
  alternatives: 'きついときは',
  about: 'この種目について',
  equipment: '使うもの',
  goals: 'こんな目的に',
  situations: 'こんなときに',
  blockedMessage: '検索には表示されず、コースやメニューではスキップされます。',
  changeAvoided: '避ける動きを変更',
  confirmStart: {
    title: 'この種目を始めますか？',
    blocked: 'ブロック中の種目です。終わった後もブロックは続きます。',
    avoided: '避ける動き「%{movement}」が含まれています。',
    confirm: 'このまま始める',
  },
};
