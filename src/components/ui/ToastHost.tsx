import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyles, DARK_THEME, ThemeContext } from '@/theme/theme';

import { Button } from './Button';
import { Text } from './Text';
import { useToastStore, type Toast } from './toast';
import { useHasLargeText } from './useHasLargeText';

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar and a pinned footer. */
const BOTTOM_OFFSET = 112;
/** A larger toast would cover half of a small screen. */
const MAX_FONT_SCALE = 1.5;

interface ToastHostProps {
  /** Shows the toast at the top of the host's parent, which must be inside the safe area. */
  isAtTop?: boolean;
}

function ToastBar({ toast, isAtTop }: ToastHostProps & { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const hideToast = useToastStore((state) => state.hideToast);
  const { message, action } = toast;
  const isStacked = useHasLargeText() && action !== undefined;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <View style={[styles.container, isAtTop ? styles.atTop : { bottom: bottom + BOTTOM_OFFSET }]}>
      <View style={[styles.bar, isStacked && styles.stackedBar]}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={isStacked ? styles.stackedMessage : styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            size="small"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

export function ToastHost({ isAtTop }: ToastHostProps): ReactElement | null {
  const hostId = useId();
  const addHost = useToastStore((state) => state.addHost);
  const hideToast = useToastStore((state) => state.hideToast);
  const toast = useToastStore((state) => state.toast);
  const isTopmost = useToastStore((state) => state.hostIds.at(-1) === hostId);
  useEffect(() => addHost(hostId), [addHost, hostId]);

  // A covered host keeps its timeout, so opening or closing a sheet does not prolong the toast.
  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, hideToast]);

  if (!toast || !isTopmost) return null;
  return (
    <ThemeContext value={DARK_THEME}>
      <ToastBar toast={toast} isAtTop={isAtTop} />
    </ThemeContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
  atTop: { top: SPACING.xs },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    ...CONTENT_COLUMN_STYLE,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
  },
  stackedBar: { flexDirection: 'column', alignItems: 'flex-end' },
  message: { flex: 1, paddingVertical: 14 },
  stackedMessage: { alignSelf: 'stretch', paddingTop: SPACING.md },
}));
