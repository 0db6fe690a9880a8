import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface DeferredContentProps {
  itemId: string;
  /** Must return a memoized component, or nothing is deferred. */
  renderContent: (itemId: string) => ReactElement;
  /** A hidden control is also closed to touches and screen readers. */
  hasControl?: boolean;
  style: StyleProp<ViewStyle>;
}

/**
 * A part of a card or row that follows its text in an interruptible render, so that typing and opening a screen do not
 * wait for it. Until then, a recycled cell hides the content of its previous item.
 */
export function DeferredContent({
  itemId,
  renderContent,
  hasControl = false,
  style,
}: DeferredContentProps): ReactElement {
  const deferredItemId = useDeferredValue<string | null>(itemId, null);
  const isStale = deferredItemId !== itemId;
  const isDisabled = isStale && hasControl;
  return (
    // A collapsable view would exist only while it is hidden, and its native children would move on each change.
    <View
      collapsable={false}
      aria-hidden={isDisabled}
      style={[style, isStale && styles.hidden, isDisabled && styles.disabled]}
    >
      {deferredItemId !== null && renderContent(deferredItemId)}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  disabled: { pointerEvents: 'none' },
});
