import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import type { VideoIds } from '@/stores/downloadStore';
import { useDownloadStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useDownloadSummary } from './useVideoStatus';

/** Says why `videoIds` are not downloading, with the action that helps. Renders nothing when there is no obstacle. */
export function DownloadProblemNote({ videoIds }: { videoIds: VideoIds }): ReactElement | null {
  const { t, format } = useTranslation();
  const retryVideos = useDownloadStore((state) => state.retryVideos);
  const allowMobileData = useDownloadStore((state) => state.allowMobileData);
  const { state, remainingBytes } = useDownloadSummary(videoIds, (summary) => ({
    state: summary.state,
    remainingBytes: summary.totalBytes - summary.readyBytes,
  }));
  const buttonProps = { variant: 'link', size: 'small', style: styles.button } as const;
  const retryButton = (
    <Button {...buttonProps} icon="restart" label={t('common.retry')} onPress={() => retryVideos(videoIds)} />
  );

  switch (state) {
    case 'offline':
    case 'failed':
      return (
        <Notice tone="info" icon="offline" messages={[t('downloads.notDownloaded')]}>
          {state === 'failed' && retryButton}
        </Notice>
      );
    case 'waitingForWifi':
      return (
        <Notice tone="info" icon="wifi" messages={[t('downloads.waitingForWifi')]}>
          <Button
            {...buttonProps}
            label={t('downloads.useMobileData', { size: format.bytes(remainingBytes) })}
            onPress={() => allowMobileData(videoIds)}
          />
        </Notice>
      );
    case 'lowStorage':
      return (
        <Notice tone="caution" messages={[t('downloads.lowStorage')]}>
          {retryButton}
        </Notice>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  // The button's padding overlaps the notice's, which aligns its label with the message and keeps the notice short.
  button: { alignSelf: 'flex-start', marginVertical: -10, marginHorizontal: -SPACING.md },
});
