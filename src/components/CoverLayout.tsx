import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n/useTranslation';
import { CONTENT_COLUMN_STYLE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';

import { IconButton } from './ui/IconButton';
import { Text } from './ui/Text';
import { useEasedValue } from './ui/useEasedValue';

interface CoverLayoutProps {
  title: string;
  /** A light picture colour. It also lies behind the status bar, whose content is therefore dark in both schemes. */
  tint: string;
  cover: ReactNode;
  /** Without the top inset. */
  coverHeight: number;
  /** An icon button at the end of the bar. */
  action: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

/** A scrolling page under a cover. When the cover has scrolled away, a bar with the title takes its place. */
export function CoverLayout(props: CoverLayoutProps): ReactElement {
  const { title, tint, cover, coverHeight, action, onBack, children } = props;
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const barOpacity = useEasedValue(isCoverHidden ? 1 : 0);

  return (
    <View style={styles.page}>
      {isFocused && <StatusBar style="dark" />}
      <View style={[styles.bar, { paddingTop: top + SPACING.sm }]}>
        <Animated.View style={[styles.barBackground, { backgroundColor: tint, opacity: barOpacity }]} />
        <IconButton variant="onPicture" icon="back" label={t('common.back')} onPress={onBack} />
        {isCoverHidden && (
          <Text variant="subheading" color="onPicture" numberOfLines={1} style={styles.barTitle}>
            {title}
          </Text>
        )}
        {action}
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsCoverHidden(nativeEvent.contentOffset.y > coverHeight - BAR_HEIGHT)}
      >
        <View style={[styles.cover, { backgroundColor: tint, height: top + coverHeight, paddingTop: top }]}>
          {cover}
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
  cover: { overflow: 'hidden', borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  content: { ...CONTENT_COLUMN_STYLE, gap: SPACING.xl, padding: SPACING.lg },
});
