import type { VideoAsset } from '../../../src/domain/videoAsset';

import path from 'node:path';

export const TRAINER_DIRECTORY = path.resolve(__dirname, '..');
const PROJECT_DIRECTORY = path.resolve(TRAINER_DIRECTORY, '../..');

export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/trainer');

export interface OutputPaths {
  videoDirectory: string;
  thumbnailDirectory: string;
  manifest: string;
  thumbnailModule: string;
  renderRecords: string;
  lock: string;
}

export function getOutputPaths(projectDirectory = PROJECT_DIRECTORY): OutputPaths {
  return {
    videoDirectory: path.join(projectDirectory, 'media/videos'),
    thumbnailDirectory: path.join(projectDirectory, 'assets/thumbnails'),
    manifest: path.join(projectDirectory, 'src/catalogue/videoAssets.json'),
    thumbnailModule: path.join(projectDirectory, 'src/catalogue/thumbnails.ts'),
    renderRecords: path.join(projectDirectory, 'media/renderRecords.json'),
    lock: path.join(projectDirectory, '.cache/trainer/output.lock'),
  };
}

export function getClipPath(paths: OutputPaths, { remotePath }: VideoAsset): string {
  return path.join(paths.videoDirectory, remotePath);
}

export function getThumbnailPath(paths: OutputPaths, id: string): string {
  return path.join(paths.thumbnailDirectory, `${id}.webp`);
}
