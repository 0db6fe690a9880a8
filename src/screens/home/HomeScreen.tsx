import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COURSES } from '@/catalogue/courses';
import { findExercise } from '@/catalogue/exercises';
import { BelowFold } from '@/components/ui/BelowFold';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { useCurrentHour } from '@/components/useCurrentHour';
import { useUnfinishedRun } from '@/components/useUnfinishedRun';
import { toLocalDate } from '@/domain/localDate';
import { listPlayableCourses } from '@/domain/playableCourse';
import { getTimeOfDay } from '@/domain/timeOfDay';
import { useBlockRules } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { ContinueCard } from './ContinueCard';
import { FeelingSection } from './FeelingSection';
import { HomeHeader } from './HomeHeader';
import { RecentlyDone } from './RecentlyDone';
import { RecommendedCourses } from './RecommendedCourses';
import { SituationChips } from './SituationChips';

export function HomeScreen(): ReactElement {
  const date = useCurrentHour();
  const rules = useBlockRules();
  const playableCourses = useMemo(() => listPlayableCourses(COURSES, rules, findExercise), [rules]);
  const unfinishedRun = useUnfinishedRun();
  return (
    <Screen>
      <ScreenBody hasBottomInset={false} contentContainerStyle={styles.body}>
        <View style={styles.top}>
          <HomeHeader date={date} />
          <SituationChips />
          {unfinishedRun && <ContinueCard run={unfinishedRun} />}
        </View>
        <RecommendedCourses playableCourses={playableCourses} date={date} />
        <FeelingSection playableCourses={playableCourses} timeOfDay={getTimeOfDay(date)} />
        <BelowFold>
          <RecentlyDone today={toLocalDate(date)} />
        </BelowFold>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: SPACING.md, gap: SPACING.xl },
  top: { gap: SPACING.md },
});
