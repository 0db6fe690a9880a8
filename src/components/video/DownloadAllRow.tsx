import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { useDownloadStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { useHasLargeText } from '../ui/useHasLargeText';
import { useSave } from '../useSave';
import { DownloadProblemNote } from './DownloadProblemNote';
import { useDownloadSummary } from './useVideoStatus';

export function DownloadAllRow(): ReactElement {
  const { t, format } = useTranslation();
  const save = useSave();
  const hasLargeText = useHasLargeText();
  const allVideoIds = useDownloadStore((state) => state.allVideoIds);
  const isEnabled = useDownloadStore((state) => state.isDownloadAllEnabled);
  const downloadAll = useDownloadStore((state) => state.downloadAll);
  const cancelDownloadAll = useDownloadStore((state) => state.cancelDownloadAll);
  const summary = useDownloadSummary(allVideoIds, (value) => value);
  const { state, videoCount, readyCount } = summary;

  if (state === 'ready') {
    const description = t('downloads.videoCount', { count: videoCount });
    return <ListRow icon="downloaded" title={t('downloads.allDownloaded')} description={description} />;
  }
  if (!isEnabled) {
    return (
      <ListRow
        icon="download"
        title={t('downloads.downloadAll')}
        description={format.facts([
          t('downloads.videoCount', { count: videoCount - readyCount }),
          format.bytes(summary.totalBytes - summary.readyBytes),
        ])}
        onPress={() => void save(downloadAll)}
      />
    );
  }

  const cancelButton = (
    <Button
      variant={hasLargeText ? 'secondary' : 'link'}
      size="small"
      label={t('common.cancel')}
      aria-label={t('downloads.cancelDownloadAll')}
      onPress={() => void save(cancelDownloadAll)}
    />
  );
  return (
    <View>
      <ListRow
        icon="download"
        title={t(state === 'downloading' || state === 'queued' ? 'downloads.downloadingAll' : 'downloads.paused')}
        description={t('downloads.readyCount', { readyCount, videoCount })}
        trailing={!hasLargeText && cancelButton}
      />
      <View style={styles.details}>
        <ProgressBar progress={summary.percent / 100} label={t('downloads.progress')} />
        <DownloadProblemNote videoIds={allVideoIds} />
        {hasLargeText && cancelButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
