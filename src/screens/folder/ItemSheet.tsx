import { useState, type ReactElement } from 'react';

import { FormSheet } from '@/components/menus/FormSheet';
import { attemptMenuWrite } from '@/components/menus/menuWrite';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useExerciseName } from '@/components/useExerciseName';
import { ITEM_SECONDS_RANGE, parseSeconds, REST_SECONDS_RANGE, type MenuItem } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { useMenuStore } from '@/stores/hooks';

import type { ListPosition } from './listPosition';
import { MoveButtons } from './MoveButtons';
import { SecondsField } from './SecondsField';
import { useMenuActions } from './useMenuActions';

interface ItemSheetProps {
  menuId: string;
  item: MenuItem;
  position: ListPosition;
  onClose: () => void;
}

export function ItemSheet({ menuId, item, position, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const name = getExerciseName(item.exerciseId);
  const updateItem = useMenuStore((state) => state.updateItem);
  const { removeItem } = useMenuActions();
  const [secondsText, setSecondsText] = useState(String(item.seconds));
  const [restText, setRestText] = useState(String(item.restSeconds));
  const [isValidated, setIsValidated] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();
  const seconds = parseSeconds(secondsText, ITEM_SECONDS_RANGE);
  const restSeconds = parseSeconds(restText, REST_SECONDS_RANGE);

  function saveTimes(): void {
    setIsValidated(true);
    if (seconds === null || restSeconds === null) return;
    const outcome = attemptMenuWrite(() => updateItem(menuId, item.id, { seconds, restSeconds }), t);
    if (outcome.isOk) onClose();
    else setFailureMessage(outcome.message);
  }

  return (
    <FormSheet
      title={name}
      hasUnsavedInput={seconds !== item.seconds || restSeconds !== item.restSeconds}
      onClose={onClose}
      footer={
        <>
          {failureMessage !== undefined && <Notice tone="error" messages={[failureMessage]} />}
          <Button size="large" label={t('common.save')} onPress={saveTimes} />
        </>
      }
    >
      <SecondsField
        label={t('folder.secondsLabel')}
        text={secondsText}
        range={ITEM_SECONDS_RANGE}
        isValidated={isValidated}
        onChangeText={setSecondsText}
        onSubmit={saveTimes}
      />
      <SecondsField
        label={t('folder.restLabel')}
        text={restText}
        range={REST_SECONDS_RANGE}
        isValidated={isValidated}
        onChangeText={setRestText}
        onSubmit={saveTimes}
      />
      {position.count > 1 && <MoveButtons position={position} />}
      <Button
        variant="dangerTonal"
        size="small"
        icon="delete"
        label={t('folder.removeItem')}
        onPress={() => {
          if (removeItem(menuId, item.id, name)) onClose();
        }}
      />
    </FormSheet>
  );
}
