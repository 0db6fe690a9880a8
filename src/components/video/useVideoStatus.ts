import { useShallow } from 'zustand/react/shallow';

import { summarizeDownloads, type DownloadSummary } from '@/downloads/downloadSummary';
import { getVideoStatus, type ReadyVideo } from '@/downloads/videoStatus';
import type { VideoIds } from '@/stores/downloadStore';
import { useDownloadStore } from '@/stores/hooks';

/** Does not re-render on download progress. */
export function useReadyVideo(videoId: string | null): ReadyVideo | null {
  return useDownloadStore((state) => {
    const status = getVideoStatus(state.statuses, videoId);
    return status.state === 'ready' ? status : null;
  });
}

export function useIsVideoReady(videoId: string | null): boolean {
  return useReadyVideo(videoId) !== null;
}

/** Re-renders only when the result of `selector` changes. */
export function useDownloadSummary<Selection>(
  videoIds: VideoIds,
  selector: (summary: DownloadSummary) => Selection,
): Selection {
  return useDownloadStore(
    useShallow((state) => selector(summarizeDownloads(state.listAssets(videoIds), state.statuses))),
  );
}
