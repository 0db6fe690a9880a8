import type { Messages } from '../messages';

export const downloads: Messages['downloads'] = {
  notDownloaded: 'Vidéo non téléchargée : connectez-vous pour la télécharger.',
  waitingForWifi: 'En attente du Wi-Fi pour télécharger.',
  useMobileData: 'Données mobiles cette fois (%{size})',
  lowStorage: 'Téléchargements arrêtés, faute d’espace. Videz le cache vidéo dans les réglages ou libérez de l’espace.',
  downloadingVideo: 'Téléchargement de la vidéo · %{percent} %',
  progress: 'Progression du téléchargement',
  downloaded: 'Vidéos téléchargées',
  downloadingSize: 'Téléchargement de %{size} · %{percent} %',
  remainingSize: '%{size} à télécharger',
  title: 'Téléchargement des vidéos',
  downloadAll: 'Tout télécharger',
  downloadingAll: 'Téléchargement en cours',
  paused: 'Téléchargement en pause',
  cancelDownloadAll: 'Annuler le téléchargement',
  allDownloaded: 'Toutes les vidéos sont téléchargées',
  videoCount: {
    one: '%{count} vidéo',
    other: '%{count} vidéos',
  },
  readyCount: 'Vidéos : %{readyCount} sur %{videoCount}',
  wifiOnly: 'Wi-Fi uniquement',
  wifiOnlyDescription: 'Aucun téléchargement avec les données mobiles',
  cacheSize: 'Taille du cache',
  clearCache: 'Vider le cache',
  clearTitle: 'Vider le cache vidéo ?',
  clearMessage:
    'Vous libérez %{size} et tous les téléchargements s’arrêtent. Chaque vidéo sera de nouveau téléchargée à l’ouverture de sa séance ou de son exercice.',
  clearConfirm: 'Vider',
  cacheCleared: 'Cache vidéo vidé',
};
