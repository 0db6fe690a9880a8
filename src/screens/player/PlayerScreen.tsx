import { useEffect, type ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

import { ActiveRun } from './ActiveRun';
import { Completion } from './Completion';
import { LeaveDialog } from './LeaveDialog';
import { PhaseAnnouncer } from './PhaseAnnouncer';
import { useDispatch, useRunState } from './useRunState';

export function PlayerScreen(): ReactElement {
  const isComplete = useRunState((state) => state.phase.kind === 'complete');
  const dispatch = useDispatch();
  // The error boundary can remove this screen without a navigation event, and the run must not go on unseen.
  useEffect(() => () => dispatch({ type: 'pause', reason: 'interruption' }), [dispatch]);

  return (
    <Screen>
      {isComplete ? <Completion /> : <ActiveRun />}
      <LeaveDialog />
      <PhaseAnnouncer />
    </Screen>
  );
}
