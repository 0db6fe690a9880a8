import type { CourseTextById } from '@/catalogue/catalogueText';

export const courses: CourseTextById = {
  'morning-in-bed': {
    title: 'ベッドで目覚めの体操',
    description: '起き上がる前に呼吸と伸びで、ゆっくり一日を始めます。',
  },
  'morning-three-minute-start': {
    title: '朝の3分スタート',
    description: '時間のない朝に、軽いステップと大きな伸びをします。',
  },
  'morning-chair': {
    title: '椅子でおはよう体操',
    description: '座ったまま、足から肩まで目覚めさせます。',
  },
  'morning-five': {
    title: '毎朝5分の体操',
    description: '軽い足踏みと肩から腰までのやさしい動きで、毎日続けられます。',
  },
  'morning-before-the-family-wakes': {
    title: '家族が起きる前に',
    description: '音を立てない動きで、寝た姿勢から立ち姿勢へ進みます。',
  },
  'morning-slow-flow': {
    title: 'ゆったり朝のフロー',
    description: 'ゆっくりした重心移動と太極拳で、穏やかに一日を始めます。',
  },
  'morning-energy': {
    title: '朝の元気チャージ',
    description: 'ほぐしたあと、ステップとスクワットで温まります。ジャンプはありません。',
  },
  'morning-head-to-toe': {
    title: '朝の全身体操',
    description: 'マットから始めて立って終わるころには、全身が目覚めます。',
  },
  'loosen-neck-shoulders': {
    title: '首・肩ほぐし',
    description: 'こった肩を、ゆっくり回して軽く伸ばします。',
  },
  'loosen-after-carrying': {
    title: '抱っこ疲れのケア',
    description: '抱っこでがんばった腕、肩、腰を休ませます。',
  },
  'loosen-before-a-walk': {
    title: '散歩前の準備体操',
    description: '出かける前に、股関節と足首を温めます。',
  },
  'loosen-travel-seat': {
    title: '長旅の座席ほぐし',
    description: '座席でできる小さな動きです。運転中は決して行わないでください。',
  },
  'loosen-first-day-back': {
    title: '久しぶりの運動デー',
    description: '余力を残して終われる、やさしい再スタートです。',
  },
  'loosen-hips': {
    title: '股関節ほぐし',
    description: '座りっぱなしの股関節を、回して、振って、マットで伸ばします。',
  },
  'loosen-upper-back': {
    title: '胸と背中を開く',
    description: '前かがみで過ごした日に、伸ばして、開いて、ひねります。',
  },
  'loosen-whole-body': {
    title: '全身モビリティ',
    description: '動きに自信のある方向けの、大きなランジとひねり、ストレッチです。',
  },
  'relax-three-minute-calm': {
    title: '3分でひと息',
    description: '肩とあごをゆるめ、呼吸をゆっくりにします。',
  },
  'relax-bedtime-five': {
    title: 'おやすみ前の5分',
    description: 'ベッドやマットで、やさしくゆれて静かに呼吸します。',
  },
  'relax-tired-legs': {
    title: '疲れた脚を休める',
    description: '足首を動かし、太ももを伸ばしてから、脚を上げて休みます。',
  },
  'relax-evening-chair': {
    title: '夜の椅子ストレッチ',
    description: '床に下りずに、首から脚までのんびり伸ばします。',
  },
  'relax-after-sport': {
    title: '散歩・運動後のクールダウン',
    description: 'ペースを落とし、体が温かいうちに脚と胸を伸ばします。',
  },
  'relax-after-bath': {
    title: 'お風呂上がりのストレッチ',
    description: '体をふいて落ち着いたら、股関節と脚をじっくり伸ばします。',
  },
  'relax-wind-down': {
    title: '眠りの準備',
    description: '椅子で一日の力みをほどき、横になって静かに休みます。',
  },
  'relax-long-stretch': {
    title: '夜のじっくりストレッチ',
    description: '時間のある夜に、流れる動きと長いストレッチで深く休みます。',
  },
  'balance-seated-start': {
    title: '椅子でバランス入門',
    description: '立たずに、バランスの基礎を作ります。',
  },
  'balance-daily-five': {
    title: '毎日5分のバランス',
    description: 'いつも支えのそばで、片脚立ちまで少しずつ進みます。',
  },
  'balance-feet-ankles': {
    title: '足と足首を安定させる',
    description: 'つま先を上げ、歩みを安定させる筋肉を鍛えます。',
  },
  'balance-chair-to-standing': {
    title: '椅子から立ち上がる',
    description: '椅子から立ち、足もとを安定させる練習です。',
  },
  'balance-tai-chi': {
    title: 'ゆったり太極拳',
    description: '流れるようなバランス練習です。丈夫な支えに手が届く場所で行いましょう。',
  },
  'balance-confident-walking': {
    title: '自信をもって歩く',
    description: '壁に沿って横歩き、後ろ歩き、つぎ足歩きをします。支えなしで歩ける方向けです。',
  },
  'balance-strong-and-steady': {
    title: '足腰しっかり体操',
    description: '脚の筋力とバランスをまとめて鍛えます。週3日が目安です。',
  },
  'balance-challenge': {
    title: 'バランスチャレンジ',
    description: '片脚の動きと一直線歩きです。足もとが安定し、最近転んでいない方向けです。',
  },
  'desk-quick-reset': {
    title: 'デスクでさっとリセット',
    description: '会議の合間にできる、目立たない動きです。',
  },
  'desk-eyes-neck': {
    title: '目と首の休憩',
    description: '画面から目を離し、首と目を休ませます。',
  },
  'desk-hands-wrists': {
    title: '手と手首の休憩',
    description: '入力やスクロールで働きづめの手を、動かして伸ばします。',
  },
  'desk-stand-up': {
    title: '立って動こう',
    description: '椅子から立って、脚をもう一度働かせます。',
  },
  'desk-sit-tall': {
    title: '座り姿勢リセット',
    description: '猫背になってきたら、背骨を動かして胸を開きます。',
  },
  'desk-afternoon-lift': {
    title: '午後の眠気覚まし',
    description: 'ステップ、パンチ、机での腕立て伏せで、昼食後のだるさを払います。',
  },
  'desk-end-of-day': {
    title: '仕事終わりのほぐし',
    description: '手、首、背中をゆるめて、仕事から気持ちを切り替えます。',
  },
  'desk-lunch-break': {
    title: '昼休みの全身運動',
    description: '仕事着のままできる、ほぐし、筋トレ、ストレッチです。',
  },
  'back-standing-break': {
    title: '立って腰の休憩',
    description: '同じ姿勢が続いた腰を、立ったままやさしく動かします。',
  },
  'back-chair': {
    title: '椅子で腰ケア',
    description: 'すべて座ったままできる、小さく心地よい動きです。',
  },
  'back-gentle-day': {
    title: '腰がこわばる日に',
    description: 'いつもの軽いこわばりに向けた、ごく小さな動きです。',
  },
  'back-after-birth': {
    title: '産後のやさしい体幹ケア',
    description: '助産師や医師の許可が出てから、呼吸、骨盤底筋、軽いお腹の運動を行います。',
  },
  'back-evening-ease': {
    title: '腰をいたわる夜の体操',
    description: '座り仕事や力仕事のあとの腰を、動かし、伸ばし、休ませます。',
  },
  'back-steady-core': {
    title: '腰を支える体幹づくり',
    description: '腰が落ち着いている日に、短いキープで体幹をぐるりと鍛えます。',
  },
  'back-foundations': {
    title: '腰ケアの基本',
    description: '椅子から始めてマットへ進む、ていねいな入門コースです。',
  },
  'back-lift-and-carry': {
    title: '持ち上げる力・運ぶ力',
    description: '毎日の持ち運びに必要な、脚と体幹の力をつけます。',
  },
  'knee-before-you-stand': {
    title: '立ち上がる前に',
    description: '席を立つ前に、こわばったひざを動かします。',
  },
  'knee-lying-basics': {
    title: '寝たままひざ体操',
    description: 'ひざに体重をかけずに、太ももを軽く鍛えます。',
  },
  'knee-standing-five': {
    title: 'ひざのための5分',
    description: '支えにつかまって、浅いひざ曲げと股関節の運動をします。',
  },
  'knee-chair-strength': {
    title: 'テレビを見ながらひざ筋トレ',
    description: '番組を見ながら、安定した椅子で太ももを鍛えます。',
  },
  'knee-friendly-cardio': {
    title: 'ひざにやさしい有酸素運動',
    description: 'ジャンプもスクワットもなしで、穏やかに心拍を上げます。',
  },
  'knee-hip-support': {
    title: 'お尻を鍛えてひざを守る',
    description: '寝たままの脚上げで、ひざを支える筋肉を鍛えます。',
  },
  'knee-foundations': {
    title: 'ひざケアの基本',
    description: '座ったりつかまったりして行う、初心者向けの筋トレです。週3日が目安です。',
  },
  'knee-ready-for-stairs': {
    title: '階段に備える',
    description: '基本が楽になったら、階段に必要な筋力と安定感を養います。',
  },
  'strength-one-small-step': {
    title: '小さな一歩',
    description: '押す運動、脚の運動、ストレッチをひとつずつ。今日はそれで十分です。',
  },
  'strength-nap-time': {
    title: 'お昼寝中の筋トレ',
    description: '子どもが寝ている間に、静かにスクワットと腕立て伏せをします。',
  },
  'strength-chair-workout': {
    title: '椅子で全身運動',
    description: '座ったまま、会話できるペースで腕と脚を交互に動かします。',
  },
  'strength-no-jump-cardio': {
    title: '跳ばない有酸素運動',
    description: 'ご近所に響かないステップとパンチを、2セット行います。',
  },
  'strength-core-challenge': {
    title: '体幹チャレンジ',
    description: 'さまざまな向きのプランクです。腰と手首に不安のない経験者向けです。',
  },
  'strength-beginner-full-body': {
    title: 'はじめての全身筋トレ',
    description: '壁とマットを支えにする、最初の筋トレコースです。',
  },
  'strength-full-body': {
    title: 'しっかり全身筋トレ',
    description: '週2、3日、脚と腕と体幹を鍛えます。ジムはいりません。',
  },
  'strength-power-circuit': {
    title: 'パワーサーキット',
    description: '体力と広い場所のある方向けの、ジャンプ、ランジ、プランクです。',
  },
};
