import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

export const PLACEHOLDER_VIDEO_BASE_URL = 'https://videos.invalid';

export function runExpo(args: string[], videoBaseUrl: string, projectDirectory = '.'): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', VIDEO_BASE_URL: videoBaseUrl },
  });
}

export function assertSuccess({ status, stdout, stderr }: SpawnSyncReturns<string>): void {
  if (status !== 0) throw new Error(`Expo CLI exited with status ${status}:\n${stdout}\n${stderr}`);
}
