import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import type { VideoIds } from '@/stores/downloadStore';

import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { DownloadProblemNote } from './DownloadProblemNote';
import { useDownloadSummary } from './useVideoStatus';

/** The progress of `videoIds`, or why they are not downloading. Renders nothing when they are ready or text-only. */
export function VideoNote({ videoIds }: { videoIds: VideoIds }): ReactElement | null {
  const { t } = useTranslation();
  const { state, percent, videoCount } = useDownloadSummary(videoIds, (summary) => summary);

  const isMissingFromManifest = videoCount === 0 && videoIds.some((videoId) => videoId !== null);
  if (isMissingFromManifest) return <Notice tone="info" icon="textGuide" messages={[t('common.textGuideOnly')]} />;
  if (state !== 'downloading' && state !== 'queued') return <DownloadProblemNote videoIds={videoIds} />;
  return (
    <Notice tone="info" icon="download" messages={[t('downloads.downloadingVideo', { percent })]}>
      <ProgressBar progress={percent / 100} label={t('downloads.progress')} />
    </Notice>
  );
}
