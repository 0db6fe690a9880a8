import type { VideoAsset } from '@/domain/videoAsset';

import manifest from './videoAssets.json';

/** Written by `npm run videos:render`. A `videoId` without an entry cannot be downloaded. */
export const VIDEO_ASSETS: readonly VideoAsset[] = manifest;

export function findVideoAsset(videoId: string): VideoAsset | undefined {
  return VIDEO_ASSETS.find((asset) => asset.id === videoId);
}
