import type { VideoAsset } from '../../../src/domain/videoAsset';
import type { Movement } from '../rig/movement';
import type { Finding } from './finding';

function describeTiming(...milliseconds: (number | undefined)[]): string {
  return milliseconds.flatMap((value) => (value === undefined ? [] : `${Math.round(value)} ms`)).join(', ');
}

export function checkManifest({ duration, hold, isStill }: Movement, asset: VideoAsset | undefined): Finding[] {
  if (isStill) return [];
  if (!asset) return [{ subject: 'the manifest has no clip', detail: 'run videos:render', severity: 1 }];
  const expected = describeTiming(duration * 1000, hold && hold.start * 1000, hold && hold.end * 1000);
  const actual = describeTiming(asset.durationMs, asset.holdStartMs, asset.holdEndMs);
  if (actual === expected) return [];
  return [
    {
      subject: 'the duration and hold in the manifest are stale',
      detail: `${actual}, expected ${expected}`,
      severity: 1,
    },
  ];
}
