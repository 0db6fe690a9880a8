import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { useEasedValue } from './useEasedValue';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 22;
const THUMB_INSET = 3;

/** The picture of a switch. The control around it has the role "switch" and takes the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const translateX = useEasedValue(isOn ? TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET : 0);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
