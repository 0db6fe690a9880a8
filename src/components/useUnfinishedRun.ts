import { useNavigation } from '@react-navigation/native';

import { findExercise } from '@/catalogue/exercises';
import { calculateTotalSeconds } from '@/domain/course';
import type { Exercise } from '@/domain/exercise';
import { restoreRunProgress } from '@/domain/player/checkpoint';
import { getStep } from '@/domain/player/playerState';
import { getStepNumber, listRemainingSteps, toCourseStep } from '@/domain/player/progress';
import type { RunSource } from '@/domain/session';
import { useAppStores, useBlockRules, usePlayerStore } from '@/stores/hooks';

export interface UnfinishedRun {
  source: RunSource;
  /** The exercise that the run continues with. */
  exercise: Exercise;
  stepNumber: number;
  stepCount: number;
  remainingSeconds: number;
  /** Continues the run and opens the player. */
  continueRun: () => void;
  discardRun: () => Promise<void>;
}

/** The run that a killed process left behind, with the current blocks applied, or null. */
export function useUnfinishedRun(): UnfinishedRun | null {
  const { player } = useAppStores();
  const navigation = useNavigation();
  const checkpoint = usePlayerStore((state) => state.checkpoint);
  const rules = useBlockRules();

  const progress = checkpoint && restoreRunProgress(checkpoint, rules, findExercise);
  if (!checkpoint || !progress) return null;
  return {
    source: checkpoint.identity,
    exercise: getStep(progress).exercise,
    stepNumber: getStepNumber(progress),
    stepCount: progress.steps.length,
    remainingSeconds: calculateTotalSeconds(listRemainingSteps(progress).map(toCourseStep)),
    continueRun: () => {
      if (player.getState().continueRun()) navigation.navigate('Player');
    },
    discardRun: player.getState().discardCheckpoint,
  };
}
