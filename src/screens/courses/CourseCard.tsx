import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getExercise } from '@/catalogue/exercises';
import { CardPicture } from '@/components/CardPicture';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TouchableCell } from '@/components/ui/TouchableCell';
import { useCatalogueText } from '@/components/useCatalogueText';
import { useDownloadSummary } from '@/components/video/useVideoStatus';
import type { Course } from '@/domain/course';
import { getCoursePosition } from '@/domain/coursePosition';
import { useTranslation } from '@/i18n/useTranslation';
import { COURSE_TINTS, PICTURE_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

const DownloadMark = memo(function DownloadMark(): ReactElement {
  return (
    <View style={styles.downloadMark}>
      <Icon name="downloaded" size={16} color="onPicture" />
    </View>
  );
});

export const CourseCard = memo(function CourseCard({ course }: { course: Course }): ReactElement {
  const navigation = useNavigation();
  const { t, format } = useTranslation();
  const { getCourseText, tags } = useCatalogueText();
  const exercises = course.steps.map((step) => getExercise(step.exerciseId));
  const videoIds = exercises.map((exercise) => exercise.videoId);
  const isDownloaded = useDownloadSummary(videoIds, (summary) => summary.state === 'ready');
  const { title } = getCourseText(course.id);
  const minutes = format.minutes(course.totalSeconds);
  const facts = format.facts([
    tags.difficulty[course.difficulty],
    t(`common.position.${getCoursePosition(exercises)}`),
  ]);

  return (
    <Card isPadded={false} style={styles.card}>
      <TouchableCell
        aria-label={format.facts([title, minutes, facts, isDownloaded && t('downloads.downloaded')])}
        onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
        style={styles.fill}
      >
        <CardPicture exerciseId={course.coverExerciseId} tint={COURSE_TINTS[course.theme]} />
        <Badge variant="onPicture" label={minutes} style={styles.minutes} />
        {isDownloaded && <DownloadMark />}
        <Text variant="subheading" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.facts}>
          {facts}
        </Text>
      </TouchableCell>
    </Card>
  );
});

const CAPTION_MARGIN = 10;

const styles = StyleSheet.create({
  card: { flex: 1 },
  fill: { flexGrow: 1 },
  minutes: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  downloadMark: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: PICTURE_COLORS.surface,
  },
  // Long French and Spanish words must fit one line of a card on a 320 dp screen.
  title: { margin: CAPTION_MARGIN, marginBottom: 2, fontSize: 15, lineHeight: 21 },
  facts: { margin: CAPTION_MARGIN, marginTop: 0 },
});
