import { mkdirSync, rmdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_INTERVAL_MS = 50;
const MAX_ATTEMPTS = 400;

function tryAcquireLock(lockPath: string): boolean {
  try {
    mkdirSync(lockPath);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') return false;
    throw error;
  }
}

/** Runs `update` while no other process holds `lockPath`. */
export async function withLock(lockPath: string, update: () => void): Promise<void> {
  mkdirSync(path.dirname(lockPath), { recursive: true });
  for (let attempt = 1; !tryAcquireLock(lockPath); attempt++) {
    if (attempt === MAX_ATTEMPTS)
      throw new Error(`Timed out on lockPath=${lockPath}. If no render is running, delete it.`);
    await sleep(RETRY_INTERVAL_MS);
  }
  try {
    update();
  } finally {
    rmdirSync(lockPath);
  }
}
