import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { useCatalogueText } from '@/components/useCatalogueText';
import { useDownloadSummary } from '@/components/video/useVideoStatus';
import type { Course } from '@/domain/course';
import type { Exercise } from '@/domain/exercise';
import { EQUIPMENT_IDS } from '@/domain/taxonomy';
import { useTranslation } from '@/i18n/useTranslation';
import type { VideoIds } from '@/stores/downloadStore';
import { SPACING } from '@/theme/metrics';

function DownloadBadge({ videoIds }: { videoIds: VideoIds }): ReactElement | null {
  const { t, format } = useTranslation();
  const { state, videoCount, totalBytes, readyBytes, percent } = useDownloadSummary(videoIds, (summary) => summary);
  if (videoCount === 0) return null;

  if (state === 'ready') {
    return <Badge icon="downloaded" label={format.facts([t('downloads.downloaded'), format.bytes(totalBytes)])} />;
  }
  const label =
    state === 'downloading'
      ? t('downloads.downloadingSize', { size: format.bytes(totalBytes), percent })
      : t('downloads.remainingSize', { size: format.bytes(totalBytes - readyBytes) });
  return <Badge icon="download" label={label} />;
}

interface CourseSummaryProps {
  course: Course;
  /** The exercises that the next run plays. */
  exercises: readonly Exercise[];
  totalSeconds: number;
}

export function CourseSummary({ course, exercises, totalSeconds }: CourseSummaryProps): ReactElement {
  const { t, format } = useTranslation();
  const { getCourseText, tags } = useCatalogueText();
  const { title, description } = getCourseText(course.id);
  const equipmentIds = EQUIPMENT_IDS.filter((equipmentId) =>
    exercises.some((exercise) => exercise.equipmentIds.includes(equipmentId)),
  );

  return (
    <View style={styles.summary}>
      <Text variant="overline" color="textSecondary">
        {tags.theme[course.theme]}
      </Text>
      <Text isHeading variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{description}</Text>
      <WrapRow gap="compact" style={styles.badges}>
        <Badge variant="tonal" icon="time" label={format.clock(totalSeconds)} />
        <Badge label={tags.difficulty[course.difficulty]} />
        {equipmentIds.map((equipmentId) => (
          <Badge key={equipmentId} label={tags.equipment[equipmentId]} />
        ))}
        {equipmentIds.length === 0 && exercises.length > 0 && <Badge label={t('courses.noEquipment')} />}
      </WrapRow>
      <DownloadBadge videoIds={exercises.map((exercise) => exercise.videoId)} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  // The download badge has a line of its own, so that its changing width never moves the content below.
  badges: { marginTop: SPACING.sm, marginBottom: 2 },
});
