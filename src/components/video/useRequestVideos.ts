import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { VideoIds } from '@/stores/downloadStore';
import { useDownloadStore } from '@/stores/hooks';

const ID_SEPARATOR = ',';

/** Moves `videoIds` to the front of the download queue when the screen gains focus, and when the ids change. */
export function useRequestVideos(videoIds: VideoIds): void {
  const requestVideos = useDownloadStore((state) => state.requestVideos);
  // A request restarts failed downloads, so a new array with the same ids must not repeat it.
  const joinedIds = videoIds.join(ID_SEPARATOR);
  useFocusEffect(useCallback(() => requestVideos(joinedIds.split(ID_SEPARATOR)), [requestVideos, joinedIds]));
}
