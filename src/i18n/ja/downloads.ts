import type { Messages } from '../messages';

export const downloads: Messages['downloads'] = {
  notDownloaded: '動画は未ダウンロードです。ネットに接続するとダウンロードできます。',
  waitingForWifi: 'Wi-Fiに接続するとダウンロードします。',
  useMobileData: '今回だけモバイル通信（%{size}）',
  lowStorage:
    '空き容量が少ないため、ダウンロードを停止しました。設定で動画のキャッシュを削除するか、空き容量を増やしてください。',
  downloadingVideo: '動画をダウンロード中 · %{percent}%',
  progress: 'ダウンロードの進行状況',
  downloaded: '動画ダウンロード済み',
  downloadingSize: '%{size}をダウンロード中 · %{percent}%',
  remainingSize: '未ダウンロード %{size}',
  title: '動画のダウンロード',
  downloadAll: 'すべてダウンロード',
  downloadingAll: 'すべてダウンロード中',
  paused: 'ダウンロード停止中',
  cancelDownloadAll: 'ダウンロードをキャンセル',
  allDownloaded: 'すべてダウンロード済み',
  videoCount: {
    one: '動画%{count}本',
    other: '動画%{count}本',
  },
  readyCount: '%{videoCount}本中%{readyCount}本',
  wifiOnly: 'Wi-Fi接続時のみ',
  wifiOnlyDescription: 'モバイル通信ではダウンロードしません',
  cacheSize: 'キャッシュのサイズ',
  clearCache: 'キャッシュを削除',
  clearTitle: '動画のキャッシュを削除しますか？',
  clearMessage:
    '%{size}を削除し、ダウンロードをすべて停止します。動画は、コースや種目を開いたときにもう一度ダウンロードされます。',
  clearConfirm: '削除する',
  cacheCleared: '動画のキャッシュを削除しました',
};
