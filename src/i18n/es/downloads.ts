import type { Messages } from '../messages';

export const downloads: Messages['downloads'] = {
  notDownloaded: 'Vídeo no descargado: conéctate para descargarlo.',
  waitingForWifi: 'Esperando una red wifi para descargar.',
  useMobileData: 'Usar datos esta vez (%{size})',
  lowStorage:
    'Las descargas se han detenido por falta de espacio. Borra la caché de vídeos en Ajustes o libera espacio.',
  downloadingVideo: 'Descargando el vídeo · %{percent} %',
  progress: 'Progreso de la descarga',
  downloaded: 'Vídeos descargados',
  downloadingSize: 'Descargando %{size} · %{percent} %',
  remainingSize: '%{size} por descargar',
  title: 'Descarga de vídeos',
  downloadAll: 'Descargar todo',
  downloadingAll: 'Descargando todo',
  paused: 'Descarga en pausa',
  cancelDownloadAll: 'Cancelar la descarga',
  allDownloaded: 'Todos los vídeos descargados',
  videoCount: {
    one: '%{count} vídeo',
    other: '%{count} vídeos',
  },
  readyCount: '%{readyCount} de %{videoCount} vídeos',
  wifiOnly: 'Solo con wifi',
  wifiOnlyDescription: 'Los vídeos no se descargan con datos móviles',
  cacheSize: 'Tamaño de la caché',
  clearCache: 'Borrar la caché',
  clearTitle: '¿Borrar la caché de vídeos?',
  clearMessage:
    'Liberarás %{size} y se detendrán todas las descargas. Cada vídeo volverá a descargarse al abrir su rutina o ejercicio.',
  clearConfirm: 'Borrar',
  cacheCleared: 'Caché de vídeos borrada',
};
