import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TrainerPicture } from '@/components/TrainerPicture';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useEasedValue } from '@/components/ui/useEasedValue';
import type { Course } from '@/domain/course';
import { useTranslation } from '@/i18n/useTranslation';
import { COURSE_TINTS, PICTURE_COLORS } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';

interface CourseCoverLayoutProps {
  course: Course;
  title: string;
  onBack: () => void;
  /** Undefined when there is no step to save. */
  onSaveAsMenu: (() => void) | undefined;
  children: ReactNode;
}

const COVER_HEIGHT_RATIO = 0.29;
const MIN_COVER_HEIGHT = 150;
const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

/** A scrolling page under a tinted cover. When the cover has scrolled away, a bar with the title takes its place. */
export function CourseCoverLayout(props: CourseCoverLayoutProps): ReactElement {
  const { course, title, onBack, onSaveAsMenu, children } = props;
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const coverHeight = Math.max(MIN_COVER_HEIGHT, useWindowDimensions().height * COVER_HEIGHT_RATIO);
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const barOpacity = useEasedValue(isCoverHidden ? 1 : 0);
  const tint = { backgroundColor: COURSE_TINTS[course.theme] };

  return (
    <View style={styles.page}>
      {isFocused && <StatusBar style="dark" />}
      <View style={[styles.bar, { paddingTop: top + SPACING.sm }]}>
        <Animated.View style={[styles.barBackground, tint, { opacity: barOpacity }]} />
        <IconButton variant="onPicture" icon="back" label={t('common.back')} onPress={onBack} />
        {isCoverHidden && (
          <Text variant="subheading" color="onPicture" numberOfLines={1} style={styles.barTitle}>
            {title}
          </Text>
        )}
        {onSaveAsMenu && (
          <IconButton variant="onPicture" icon="addToMenu" label={t('common.saveAsMenu')} onPress={onSaveAsMenu} />
        )}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsCoverHidden(nativeEvent.contentOffset.y > coverHeight - BAR_HEIGHT)}
      >
        <View style={[styles.cover, tint, { height: top + coverHeight, paddingTop: top }]}>
          <View style={[styles.halo, { top: top + SPACING.lg, width: coverHeight, height: coverHeight }]} />
          <TrainerPicture exerciseId={course.coverExerciseId} inset={SPACING.xl} style={styles.picture} />
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  barBackground: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  barTitle: { flex: 1 },
  cover: {
    alignItems: 'center',
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  halo: { position: 'absolute', alignSelf: 'center', borderRadius: RADIUS.pill, backgroundColor: PICTURE_COLORS.halo },
  picture: { flex: 1, width: '80%' },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
});
