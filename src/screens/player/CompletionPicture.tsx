import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { TrainerPicture } from '@/components/TrainerPicture';
import { Icon } from '@/components/ui/Icon';
import { useEasedValue } from '@/components/ui/useEasedValue';
import { COURSE_TINTS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { usePlayerLayout } from './usePlayerLayout';

/** An upright full-body picture, which suits the round frame whatever was played. */
const PICTURE_EXERCISE_ID = 'arm-circle';
const DIAMETER = { compact: 132, regular: 208 };
const PICTURE_INSET_RATIO = 0.13;
const CHECK_MARK_RATIO = 0.15;

export function CompletionPicture(): ReactElement {
  const styles = useStyles();
  const diameter = usePlayerLayout().isCompact ? DIAMETER.compact : DIAMETER.regular;
  const scale = useEasedValue(1, 0);
  return (
    <View style={[styles.frame, { width: diameter, height: diameter }]}>
      <TrainerPicture exerciseId={PICTURE_EXERCISE_ID} inset={diameter * PICTURE_INSET_RATIO} style={styles.picture} />
      <Animated.View style={[styles.checkMark, { transform: [{ scale }] }]}>
        <Icon name="checkBold" size={Math.round(diameter * CHECK_MARK_RATIO)} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignSelf: 'center' },
  picture: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: COURSE_TINTS['loosening-up'] },
  checkMark: {
    position: 'absolute',
    right: -4,
    bottom: 0,
    width: '32%',
    height: '32%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 5,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
