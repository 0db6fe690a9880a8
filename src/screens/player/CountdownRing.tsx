import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { resolveColor } from '@/components/ui/colorRole';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { getPhaseColor, PhaseClock } from './PhaseClock';
import { RingArc } from './RingArc';
import { usePlayerLayout } from './usePlayerLayout';
import { useRunState } from './useRunState';

const REGULAR_SIZES = { diameter: 164, strokeWidth: 11, clockFontSize: 80, labelFontSize: 14 };
const COMPACT_SIZES = { diameter: 116, strokeWidth: 8, clockFontSize: 52, labelFontSize: 11 };
const TRACK_OPACITY = 0.16;

/** The clock of a rest or countdown. */
export function CountdownRing(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const phaseKind = useRunState((state) => state.phase.kind);
  const colorRole = useRunState(getPhaseColor);
  const { diameter, strokeWidth, clockFontSize, labelFontSize } = usePlayerLayout().isCompact
    ? COMPACT_SIZES
    : REGULAR_SIZES;

  const centre = diameter / 2;
  const stroke = resolveColor(colorRole, colors);
  const circle = { cx: centre, cy: centre, r: centre - strokeWidth / 2, stroke, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} strokeOpacity={TRACK_OPACITY} />
          <RingArc {...circle} />
        </Svg>
      </View>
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
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    paddingTop: SPACING.sm,
  },
  // An SVG circle starts at three o'clock.
  drawing: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
  label: { lineHeight: 18, letterSpacing: 0.8 },
});
