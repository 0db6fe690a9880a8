import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

import { ActiveRun } from './ActiveRun';
import { CautionsSheet } from './CautionsSheet';
import { Completion } from './Completion';
import { LeaveDialog } from './LeaveDialog';
import { PhaseAnnouncer } from './PhaseAnnouncer';
import { useRunState } from './useRunState';

export function PlayerScreen(): ReactElement {
  const isComplete = useRunState((state) => state.phase.kind === 'complete');
  const isShowingCautions = useRunState((state) => state.pauseReason === 'cautions');

  return (
    <Screen>
      {isComplete ? <Completion /> : <ActiveRun isCovered={isShowingCautions} />}
      {isShowingCautions && <CautionsSheet />}
      <LeaveDialog />
      <PhaseAnnouncer />
    </Screen>
  );
}
