import type { ReactElement, ReactNode } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n/useTranslation';
import { CONTENT_COLUMN_STYLE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useEasedValue } from './useEasedValue';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned below the scrolling body. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Keeps the height constant while the content changes. By default, true for a list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

const ENTRY_DISTANCE = 80;

/** The scrim and the panel, which fill their parent. */
export function SheetPanel(props: Omit<SheetProps, 'isVisible'>): ReactElement {
  const { title, onClose, footer, isScrollable = true, isFullHeight = !isScrollable, children } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const progress = useEasedValue(1, 0);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [ENTRY_DISTANCE, 0] });
  const layout = { marginTop: top + SPACING.xxl, paddingBottom: Math.max(bottom, SPACING.md) };

  return (
    <>
      <Animated.View aria-hidden style={[styles.scrim, { opacity: progress }]}>
        <Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <View style={[styles.panelArea, { paddingLeft: left, paddingRight: right }]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, layout, isFullHeight && styles.fullHeight, { transform: [{ translateY }] }]}
        >
          <View style={styles.header}>
            <Text isHeading variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" size={40} label={t('common.close')} onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={[styles.footer, isFullHeight && styles.footerDivider]}>{footer}</View>}
        </Animated.View>
      </View>
    </>
  );
}

/** A bottom sheet. `children` is mounted only while it is visible. */
export function Sheet(props: SheetProps): ReactElement | null {
  if (!props.isVisible) return null;
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  panelArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    ...CONTENT_COLUMN_STYLE,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.sm },
  footerDivider: { borderTopWidth: 1, borderColor: colors.border },
}));
