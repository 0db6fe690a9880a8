import { existsSync, readFileSync } from 'node:fs';
import type { VideoAsset } from '../../../src/domain/videoAsset';
import type { OutputPaths } from './paths';

/** What a movement's files were rendered from, and the thumbnail's layout. */
export interface RenderRecord {
  id: string;
  clipFingerprint?: string;
  thumbnail?: { fingerprint: string; aspectRatio: number; isCutAtBottom: boolean; isClipCutAtTop: boolean };
}

function readEntries<Entry>(filePath: string): Entry[] {
  return existsSync(filePath) ? (JSON.parse(readFileSync(filePath, 'utf8')) as Entry[]) : [];
}

export function readManifest(paths: OutputPaths): VideoAsset[] {
  return readEntries(paths.manifest);
}

export function findVideoAsset(paths: OutputPaths, id: string): VideoAsset | undefined {
  return readManifest(paths).find((asset) => asset.id === id);
}

export function readRenderRecords(paths: OutputPaths): RenderRecord[] {
  return readEntries(paths.renderRecords);
}

/** Adds `entry`, or replaces the entry with its id, and sorts by id. */
export function mergeEntry<Entry extends { id: string }>(entries: Entry[], entry: Entry): Entry[] {
  return [...entries.filter(({ id }) => id !== entry.id), entry].sort((first, second) =>
    first.id < second.id ? -1 : 1,
  );
}
