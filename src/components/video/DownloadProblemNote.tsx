import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import type { VideoIds } from '@/stores/downloadStore';
import { useDownloadStore } from '@/stores/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';

import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useDownloadSummary } from './useVideoStatus';

/** Unlike a `Button`'s centred label, this one stays aligned with the message when it wraps. */
function NoteLink({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable style={styles.link} onPress={onPress}>
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

/** Says why `videoIds` are not downloading, with the action that helps. Renders nothing when there is no obstacle. */
export function DownloadProblemNote({ videoIds }: { videoIds: VideoIds }): ReactElement | null {
  const { t, format } = useTranslation();
  const retryVideos = useDownloadStore((state) => state.retryVideos);
  const allowMobileData = useDownloadStore((state) => state.allowMobileData);
  const { state, remainingBytes } = useDownloadSummary(videoIds, (summary) => ({
    state: summary.state,
    remainingBytes: summary.totalBytes - summary.readyBytes,
  }));
  const retryLink = <NoteLink label={t('common.retry')} onPress={() => retryVideos(videoIds)} />;

  switch (state) {
    case 'offline':
    case 'failed':
      return (
        <Notice tone="info" icon="offline" messages={[t('downloads.notDownloaded')]}>
          {state === 'failed' && retryLink}
        </Notice>
      );
    case 'waitingForWifi':
      return (
        <Notice tone="info" icon="wifi" messages={[t('downloads.waitingForWifi')]}>
          <NoteLink
            label={t('downloads.useMobileData', { size: format.bytes(remainingBytes) })}
            onPress={() => allowMobileData(videoIds)}
          />
        </Notice>
      );
    case 'lowStorage':
      return (
        <Notice tone="caution" messages={[t('downloads.lowStorage')]}>
          {retryLink}
        </Notice>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  // The link's padding overlaps the notice's, which aligns its label with the message and keeps the notice short.
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -10,
    marginHorizontal: -SPACING.md,
    paddingVertical: 10,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
});
