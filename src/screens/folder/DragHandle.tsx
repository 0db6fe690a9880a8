import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import type { ColorRole } from '@/components/ui/colorRole';
import { Icon } from '@/components/ui/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { listMoveActions, type ListPosition } from './listPosition';

interface DragHandleProps {
  name: string;
  position: ListPosition;
  color: ColorRole;
  onDragStart: () => void;
  onTouchEnd: () => void;
  /** A screen reader's double tap. It opens the sheet that has the move buttons. */
  onActivate: () => void;
}

/** Starts the drag on touch down, which a `Pressable` would delay. Screen readers get the moves as actions. */
export function DragHandle({
  name,
  position,
  color,
  onDragStart,
  onTouchEnd,
  onActivate,
}: DragHandleProps): ReactElement {
  const { t } = useTranslation();
  const moveActions = listMoveActions(position).filter((action) => action.isEnabled);

  function runAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'activate') onActivate();
    else moveActions.find((action) => action.name === actionName)?.run();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t('folder.reorder', { name })}
      accessibilityHint={t('folder.position', { number: position.index + 1, total: position.count })}
      accessibilityActions={[
        { name: 'activate' },
        ...moveActions.map((action) => ({ name: action.name, label: t(`folder.${action.name}`) })),
      ]}
      onAccessibilityAction={runAction}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => onDragStart()}
      onResponderRelease={() => onTouchEnd()}
      onResponderTerminate={() => onTouchEnd()}
      style={styles.handle}
    >
      <Icon name="drag" size={24} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
