import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveColor } from '@/components/ui/colorRole';
import { Text } from '@/components/ui/Text';
import { FIRST_PHASE_ID } from '@/domain/player/playerState';
import { useTranslation } from '@/i18n/useTranslation';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { getPhaseColor, PhaseClock } from './PhaseClock';
import { RingArc } from './RingArc';
import { usePlayerLayout } from './usePlayerLayout';
import { useRunState } from './useRunState';

const REGULAR_SIZES = { diameter: 164, strokeWidth: 11, clockFontSize: 80, labelFontSize: 14 };
const COMPACT_SIZES = { diameter: 116, strokeWidth: 8, clockFontSize: 52, labelFontSize: 11 };

/** Mounting the first arc of a run is slow, and must not hold up the screen's opening or the first video. */
const FIRST_ARC_DELAY_MS = 400;

function useIsArcMounted(): boolean {
  const isFirstPhase = useRunState((state) => state.phase.id === FIRST_PHASE_ID);
  const [isMounted, setIsMounted] = useState(!isFirstPhase);
  useEffect(() => {
    const timer = setTimeout(() => setIsMounted(true), FIRST_ARC_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  // Deferred, so that a later arc does not delay the first frame of its phase either.
  return useDeferredValue(isMounted, false);
}

/** The clock of a rest or countdown. */
export function CountdownRing(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const phaseKind = useRunState((state) => state.phase.kind);
  const colorRole = useRunState(getPhaseColor);
  const { isRingCompact, ringPosition } = usePlayerLayout();
  const { diameter, strokeWidth, clockFontSize, labelFontSize } = isRingCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const color = resolveColor(colorRole, colors);
  const isArcMounted = useIsArcMounted();

  return (
    <View style={[styles.ring, positionStyles[ringPosition], { width: diameter, height: diameter }]}>
      <View style={[styles.track, { borderWidth: strokeWidth, borderColor: color }]} />
      {isArcMounted && <RingArc diameter={diameter} strokeWidth={strokeWidth} color={color} />}
      <Text
        variant="overline"
        color={colorRole}
        maxFontSizeMultiplier={1}
        style={[styles.label, { fontSize: labelFontSize }]}
      >
        {t(`player.phase.${phaseKind}`)}
      </Text>
      <PhaseClock fontSize={clockFontSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.sm,
  },
  track: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.pill, opacity: 0.16 },
  label: { lineHeight: 18, letterSpacing: 0.8 },
});

const positionStyles = StyleSheet.create({
  aboveVideo: { alignSelf: 'center', marginBottom: SPACING.md },
  besideTitles: { alignSelf: 'center' },
  // Lower in the panel, a toast would cover the clock.
  besideDetails: { alignSelf: 'flex-start' },
});
