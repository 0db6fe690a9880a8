import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useShowToast } from '@/components/ui/toast';
import { getCompletedSeconds, shouldRecordRun } from '@/domain/player/progress';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppStores } from '@/stores/hooks';

import { usePausingOverlay } from './usePausingOverlay';
import { useRunState } from './useRunState';

/** Intercepts every way out of the player, the system's back button included, and ends the run. */
export function LeaveDialog(): ReactElement | null {
  const { t, format } = useTranslation();
  const { player } = useAppStores();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const dialog = usePausingOverlay<NavigationAction>();
  const isInProgress = useRunState((state) => state.phase.kind !== 'complete' && state.pauseReason !== 'cautions');
  const recordedSeconds = useRunState((state) =>
    state.pauseReason !== null && shouldRecordRun(state) ? getCompletedSeconds(state) : null,
  );

  function offerRetryIfUnsaved(): void {
    if (!player.getState().hasSaveFailed) return;
    const retrySave = (): void => {
      player.getState().retrySave();
      offerRetryIfUnsaved();
    };
    showToast({ message: t('player.saveFailed'), action: { label: t('common.retry'), onPress: retrySave } });
  }

  function leavePlayer(action: NavigationAction): void {
    player.getState().endRun();
    offerRetryIfUnsaved();
    navigation.dispatch(action);
  }

  usePreventRemove(true, ({ data }) => (isInProgress ? dialog.open(data.action) : leavePlayer(data.action)));

  const pendingAction = dialog.content;
  if (!pendingAction || !isInProgress) return null;
  return (
    <ConfirmDialog
      isVisible
      title={t('player.leave.title')}
      message={
        recordedSeconds === null
          ? t('player.leave.notRecorded')
          : t('player.leave.recorded', { duration: format.duration(recordedSeconds) })
      }
      confirmLabel={t('player.leave.confirm')}
      cancelLabel={t('player.leave.cancel')}
      onConfirm={() => leavePlayer(pendingAction)}
      onCancel={dialog.close}
    />
  );
}
