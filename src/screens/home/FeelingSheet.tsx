import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useCatalogueText } from '@/components/useCatalogueText';
import {
  getFeelingFilters,
  listBodyAreasFor,
  rankCoursesForFeeling,
  TIME_LIMITS_SECONDS,
  type Feeling,
} from '@/domain/feeling';
import type { PlayableCourse } from '@/domain/playableCourse';
import type { BodyAreaId, TimeOfDay } from '@/domain/taxonomy';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

import { CourseOfferRow } from './CourseOfferRow';
import { FeelingReason } from './FeelingReason';
import { OptionalChoice } from './OptionalChoice';
import { useOpenSearch } from './useOpenSearch';

interface FeelingSheetProps {
  feeling: Feeling;
  playableCourses: readonly PlayableCourse[];
  timeOfDay: TimeOfDay;
  onClose: () => void;
}

export function FeelingSheet({ feeling, playableCourses, timeOfDay, onClose }: FeelingSheetProps): ReactElement {
  const { t, format } = useTranslation();
  const { tags } = useCatalogueText();
  const navigation = useNavigation();
  const openSearch = useOpenSearch();
  const [bodyAreaId, setBodyAreaId] = useState<BodyAreaId | null>(null);
  const [maxSeconds, setMaxSeconds] = useState<number | null>(null);
  const query = { feeling, bodyAreaId, maxSeconds, timeOfDay };
  const matches = rankCoursesForFeeling(playableCourses, query);
  const isRefined = bodyAreaId !== null || maxSeconds !== null;

  const showExercises = (): void => {
    onClose();
    openSearch(getFeelingFilters(query));
  };

  const openBlockedList = (): void => {
    onClose();
    navigation.navigate('BlockedList');
  };

  return (
    <Sheet isVisible title={t(`home.feeling.title.${feeling}`)} onClose={onClose}>
      {feeling === 'achy' && <Notice tone="caution" messages={[t('home.feeling.seekCare')]} />}
      <View style={styles.matches}>
        {matches.map((match) => (
          <CourseOfferRow key={match.course.id} playableCourse={match} onLeave={onClose}>
            <FeelingReason match={match} query={query} />
          </CourseOfferRow>
        ))}
        {matches.length === 0 && (
          <Notice tone="info" messages={[t(isRefined ? 'home.feeling.noRefinedMatch' : 'home.feeling.allBlocked')]}>
            {!isRefined && (
              <Button
                variant="link"
                size="small"
                label={t('common.blockedList')}
                onPress={openBlockedList}
                style={styles.link}
              />
            )}
          </Notice>
        )}
      </View>
      <OptionalChoice
        label={t(feeling === 'achy' ? 'home.feeling.soreArea' : 'home.feeling.bodyArea')}
        anyLabel={t('home.feeling.anyArea')}
        values={listBodyAreasFor(feeling)}
        getLabel={(areaId) => tags.bodyArea[areaId]}
        selectedValue={bodyAreaId}
        onSelect={setBodyAreaId}
      />
      <OptionalChoice<number>
        label={t('home.feeling.time')}
        anyLabel={t('home.feeling.anyTime')}
        values={TIME_LIMITS_SECONDS}
        getLabel={(seconds) => t('home.feeling.upTo', { duration: format.minutes(seconds) })}
        selectedValue={maxSeconds}
        onSelect={setMaxSeconds}
      />
      <Button variant="secondary" icon="search" label={t('home.feeling.showExercises')} onPress={showExercises} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -10, marginHorizontal: -SPACING.md },
  matches: { gap: SPACING.sm },
});
