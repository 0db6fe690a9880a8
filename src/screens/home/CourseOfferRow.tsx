import type { ReactElement, ReactNode } from 'react';

import { PictureRow } from '@/components/PictureRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import type { PlayableCourse } from '@/domain/playableCourse';
import { COURSE_TINTS } from '@/theme/colors';

import { useCourseOffer } from './useCourseOffer';

interface CourseOfferRowProps {
  playableCourse: PlayableCourse;
  /** Runs before the row navigates. */
  onLeave?: () => void;
  /** Shown below the row, inside its card. */
  children?: ReactNode;
}

export function CourseOfferRow({ playableCourse, onLeave, children }: CourseOfferRowProps): ReactElement {
  const { title, facts, playLabel, open, play } = useCourseOffer(playableCourse, onLeave);
  return (
    <Card isPadded={false}>
      <PictureRow
        exerciseId={playableCourse.coverExerciseId}
        tint={COURSE_TINTS[playableCourse.course.theme]}
        pictureSize={64}
        title={title}
        description={facts}
        actions={<IconButton variant="tonal" size={44} icon="play" label={playLabel} onPress={play} />}
        onPress={open}
      />
      {children}
    </Card>
  );
}
