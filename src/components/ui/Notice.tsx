import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';

import type { ControlVariant } from './controlColors';
import { Icon } from './Icon';
import type { IconName } from './iconGlyphs';
import { LineMarker } from './LineMarker';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useControlColors } from './useControlColors';

const TONES = {
  caution: { variant: 'warning', icon: 'caution' },
  info: { variant: 'secondary', icon: 'info' },
  tip: { variant: 'tonal', icon: 'tip' },
  error: { variant: 'dangerTonal', icon: 'error' },
} as const satisfies Record<string, { variant: ControlVariant; icon: IconName }>;

interface NoticeProps {
  tone: keyof typeof TONES;
  /** One paragraph each. */
  messages: readonly string[];
  title?: string;
  icon?: IconName;
  /** Actions below the text. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const ICON_SIZE = 20;
const LINE_HEIGHT = 20;

export function Notice({ tone, messages, title, icon, children, style }: NoticeProps): ReactElement {
  const { fillStyle, contentColor } = useControlColors(TONES[tone].variant);
  useAnnouncement(tone === 'error' ? messages.join(' ') : undefined);
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.notice, fillStyle, style]}>
      <LineMarker width={ICON_SIZE} lineHeight={LINE_HEIGHT}>
        <Icon isScalable name={icon ?? TONES[tone].icon} size={ICON_SIZE} color={contentColor} />
      </LineMarker>
      <View style={styles.content}>
        {title !== undefined && (
          <Text isHeading variant="bodyStrong" color={contentColor} style={styles.text}>
            {title}
          </Text>
        )}
        {messages.map((message) => (
          <Text key={message} style={styles.text}>
            {message}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: RADIUS.tile },
  content: { flex: 1, gap: 6 },
  text: { fontSize: 14, lineHeight: LINE_HEIGHT },
});
