import type { Checkpoint } from '@/domain/player/checkpoint';
import { SOURCE_TYPES } from '@/domain/session';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const CHECKPOINT_KEY = 'playerCheckpoint';

/** May throw when a nested value is absent. No schema library is used, because this runs before the first screen. */
function isValidCheckpoint({ identity, steps, stepIndex, completedMs, savedAt }: Checkpoint): boolean {
  const texts = [identity.id, identity.sourceId, identity.title, identity.localDate];
  const numbers = [identity.startedAt, stepIndex, completedMs, savedAt, ...steps.map((step) => step.restSeconds)];
  return (
    SOURCE_TYPES.includes(identity.sourceType) &&
    texts.every((text) => typeof text === 'string') &&
    numbers.every((value) => Number.isFinite(value) && value >= 0) &&
    steps.every((step) => Number.isInteger(step.seconds) && step.seconds > 0)
  );
}

/** Resolves to null when the value is absent or damaged: the run's `Session` record does not depend on it. */
export async function readCheckpoint(keyValueStorage: KeyValueStorage): Promise<Checkpoint | null> {
  const text = await keyValueStorage.getItem(CHECKPOINT_KEY);
  if (text === null) return null;
  try {
    const checkpoint = JSON.parse(text) as Checkpoint;
    return isValidCheckpoint(checkpoint) ? checkpoint : null;
  } catch {
    return null;
  }
}

export function writeCheckpoint(keyValueStorage: KeyValueStorage, checkpoint: Checkpoint): Promise<void> {
  return keyValueStorage.setItem(CHECKPOINT_KEY, JSON.stringify(checkpoint));
}

export function deleteCheckpoint(keyValueStorage: KeyValueStorage): Promise<void> {
  return keyValueStorage.removeItem(CHECKPOINT_KEY);
}
