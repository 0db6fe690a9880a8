import { useEffect, type ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

import { ActiveRun } from './ActiveRun';
import { Completion } from './Completion';
import { LeaveDialog } from './LeaveDialog';
import { usePhaseAnnouncements } from './usePhaseAnnouncements';
import { useDispatch, useRunState } from './useRunState';

export function PlayerScreen(): ReactElement {
  const isComplete = useRunState((state) => state.phase.kind === 'complete');
  const dispatch = useDispatch();
  usePhaseAnnouncements();
  // The error boundary can remove this screen without a navigation event, and the run must not go on unseen.
  useEffect(() => () => dispatch({ type: 'pause', reason: 'interruption' }), [dispatch]);

  return (
    <Screen>
      {isComplete ? <Completion /> : <ActiveRun />}
      <LeaveDialog />
    </Screen>
  );
}
