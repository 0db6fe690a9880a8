import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  language: '言語',
  sections: {
    blocking: '避けたい動き',
    data: 'マイデータ',
  },
  skipBlocked: {
    title: 'ブロック中の種目をスキップ',
    description: 'コースでの設定です。マイメニューでは常にスキップします。',
  },
  backup: {
    export: 'バックアップを書き出す',
    exportDescription: '保管や機種変更に使えるファイルを作ります',
    exportFailed: 'バックアップを書き出せませんでした。空き容量を確認して、もう一度お試しください。',
    import: 'バックアップを読み込む',
    importDescription: '内容を確認してから復元できます',
    summaryTitle: 'このバックアップを復元しますか？',
    exportedOn: '%{date}に書き出し',
    favourites: 'お気に入り',
    menus: 'メニュー',
    sessions: '運動の記録',
    blocked: 'ブロック中の種目',
    replaceWarning: 'この端末のお気に入り、メニュー、履歴、ブロックリスト、設定はすべて置き換えられます。',
    confirm: 'データを置き換える',
    restoring: '復元しています…',
    restored: 'バックアップを復元しました',
    errorTitle: 'このファイルは読み込めません',
    unchanged: 'データは変更されていません。',
    chooseAnother: '別のファイルを選ぶ',
    errors: {
      tooLarge: 'ファイルがバックアップの上限（%{megabytes} MB）を超えています。',
      unreadable:
        'ファイルをテキストとして読み取れませんでした。クラウド上にある場合は、先にダウンロードしてください。',
      wrongEncoding: 'ファイルがUTF-8のテキストではありません。元のバックアップを使うか、UTF-8で保存し直してください。',
      truncated: 'ファイルが途中で切れているか、壊れています。もう一度コピーするか、書き出してください。',
      foreign: 'Yururiのバックアップではありません。名前が「yururi-backup」で始まるファイルを選んでください。',
      newer: '新しいバージョンのYururiで作られたバックアップです。アプリを更新してから読み込んでください。',
      invalidValue: 'バックアップ内の値が見つからないか、正しくありません：%{path}',
    },
    menuErrors: {
      emptyName: 'バックアップに名前のないメニューがあります。',
      nameTooLong: 'メニュー名「%{name}」が%{max}文字を超えています。',
      duplicateName: '「%{name}」という名前のメニューが複数あります。',
      tooManyItems: 'メニュー「%{name}」の種目が%{max}個を超えています。',
      invalidSeconds: 'メニュー「%{name}」の各種目の時間は、%{min}〜%{max}秒の整数である必要があります。',
      invalidRestSeconds: 'メニュー「%{name}」の各休憩の時間は、%{min}〜%{max}秒の整数である必要があります。',
    },
  },
  reset: {
    title: 'データをリセット',
    confirmTitle: 'データをリセットしますか？',
    confirmMessage:
      'お気に入り、メニュー、履歴、ブロックリスト、設定、ダウンロードした動画を削除します。元には戻せません。残しておきたい場合は、先にバックアップを書き出してください。',
    confirm: 'すべて削除',
    done: 'データをリセットしました',
  },
  about: {
    title: 'このアプリについて',
    description: '安全・プライバシーなど',
    subtitle: 'おうち運動ガイド',
    version: 'バージョン %{version}',
    exercises: '種目',
    videos: '動画',
    courses: 'コース',
    safety: '安全に動くために',
    notTreatment:
      'Yururiが紹介するのは一般的な運動で、治療ではありません。種目、コース、翻訳はAIモデルが作成したもので、医療の専門家による確認は受けていません。',
    emergency: {
      title: '中止して、ただちに受診してください',
      chest: '胸の痛み、めまい、強い息切れ',
      nerves: '陰部やお尻のしびれ、または新たな排尿・排便の異常を伴う腰や背中の痛み',
      legs: '両脚の痛み・脱力・しびれを伴う、または大きな事故の後の腰や背中の痛み',
    },
    seeDoctor: {
      title: '中止して、早めに受診してください',
      joints: '関節や筋肉の痛みが続くとき（翌日の軽い筋肉痛は正常です）',
      back: '発熱を伴う、または横になると悪化して眠りを妨げる腰や背中の痛み',
      knee: 'ひざをけがした、ひざに熱・赤み・腫れがある、または体重をかけられないとき',
    },
    askFirst: {
      title: '始める前に医師に相談してください',
      conditions: '原因不明の新しい症状、不整脈、血栓、痛みのあるヘルニア（脱腸）がある場合',
      recovery: '最近転倒した、最近目の手術を受けた、または人工股関節の手術を受けた場合',
      bonesAndEyes: '骨粗しょう症や緑内障がある場合（適さない動きがあります）',
      pregnancy:
        '妊娠中の場合（妊娠中向けのコースはありません）。産後は少なくとも3か月、衝撃の少ない運動にとどめてください。',
    },
    everyday:
      '体調が悪い日は休み、運動中は呼吸を止めないでください。長く運動していなかった方は、初めてのバランス運動では誰かにそばにいてもらいましょう。',
    privacy: {
      title: 'プライバシー',
      localTitle: 'アカウントも追跡もありません',
      local: 'お気に入り、メニュー、履歴、設定はこの端末に保存されます。Yururiが送信することはありません。',
      videosTitle: '通信は動画のダウンロードだけ',
      videos: '一般的なダウンロードと同様に、動画サーバーにはIPアドレスと取得したファイル名が伝わります。',
      backupsTitle: 'バックアップ',
      backups:
        '書き出したバックアップは暗号化されず、ご自身で選んだ場所にだけ送られます。iPhoneとiPadでは、iCloudやパソコンのバックアップにもデータが含まれることがあります。',
    },
  },
  licences: {
    title: 'ライセンス',
    introduction:
      'Yururiは次のフォントとオープンソースライブラリを使用しています。タップするとライセンスを表示します。',
  },
};
