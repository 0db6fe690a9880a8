import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getMaxFontScale, MAX_ICON_FONT_SCALE } from '@/theme/typography';

interface LineMarkerProps {
  /** At the default text size. It grows as a scalable icon does. */
  width: number;
  /** Of the paragraph, at the default text size. */
  lineHeight?: number;
  children: ReactNode;
}

const BODY_LINE_HEIGHT = 22;

/** Centres an icon, bullet or number on the first line of the paragraph beside it, at every system text size. */
export function LineMarker({ width, lineHeight = BODY_LINE_HEIGHT, children }: LineMarkerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const size = {
    minWidth: width * Math.min(fontScale, MAX_ICON_FONT_SCALE),
    minHeight: lineHeight * Math.min(fontScale, getMaxFontScale('body')),
  };
  return <View style={[styles.marker, size]}>{children}</View>;
}

const styles = StyleSheet.create({
  marker: { alignSelf: 'flex-start', alignItems: 'center', justifyContent: 'center' },
});
