import { useRunSource } from '@/components/useRunSource';
import type { Exercise } from '@/domain/exercise';
import { getStep, type PlayerEvent, type PlayerState } from '@/domain/player/playerState';
import { usePlayerStore } from '@/stores/hooks';
import type { Run } from '@/stores/player/runController';

export function useRun<Selection>(selector: (run: Run) => Selection): Selection {
  return usePlayerStore(({ run }) => {
    if (!run) throw new Error('The Player route was opened before a run was started');
    return selector(run);
  });
}

/** The state changes every second, so `selector` must return a value that changes only when the caller needs it. */
export function useRunState<Selection>(selector: (state: PlayerState) => Selection): Selection {
  return useRun((run) => selector(run.state));
}

export function useCurrentExercise(): Exercise {
  return useRunState((state) => getStep(state).exercise);
}

export function useIsPaused(): boolean {
  return useRunState((state) => state.pauseReason !== null);
}

export function useIsSingleExercise(): boolean {
  return useRun((run) => run.identity.sourceType === 'exercise');
}

/** In the current language, which can differ from that of a continued run's record. */
export function useRunTitle(): string {
  const identity = useRun((run) => run.identity);
  return useRunSource(identity)?.title ?? identity.title;
}

export function useDispatch(): (event: PlayerEvent) => void {
  return usePlayerStore((state) => state.dispatch);
}
