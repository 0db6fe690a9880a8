import { createHash } from 'node:crypto';
import { rmSync } from 'node:fs';
import type { VideoAsset } from '../../../src/domain/videoAsset';
import type { Movement } from '../rig/movement';
import { mergeEntry, readManifest, readRenderRecords, type RenderRecord } from './manifest';
import { getClipPath, getThumbnailPath, type OutputPaths } from './paths';
import type { RenderedThumbnail } from './renderThumbnail';
import { generateThumbnailModule } from './thumbnailModule';
import { withLock } from './withLock';
import { writeAtomically } from './writeAtomically';

const FILE_NAME_HASH_LENGTH = 8;
/** Keeps floating-point error from rounding a whole millisecond up. */
const ROUNDING_TOLERANCE_MS = 1e-6;

interface PublishedFile {
  id: string;
  fingerprint: string;
}

type PublishedClip = PublishedFile & Pick<Movement, 'duration' | 'hold'> & { content: Uint8Array };

function writeJson(filePath: string, value: unknown): void {
  writeAtomically(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

function describeClip({ id, content, duration, hold }: PublishedClip): VideoAsset {
  const sha256 = createHash('sha256').update(content).digest('hex');
  return {
    id,
    remotePath: `${id}.${sha256.slice(0, FILE_NAME_HASH_LENGTH)}.mp4`,
    bytes: content.length,
    sha256,
    durationMs: Math.round(duration * 1000),
    // Rounded up, because a seek to just before the keyframe decodes from the start of the clip.
    ...(hold && {
      holdStartMs: Math.ceil(hold.start * 1000 - ROUNDING_TOLERANCE_MS),
      holdEndMs: Math.round(hold.end * 1000),
    }),
  };
}

function updateRecord(paths: OutputPaths, change: RenderRecord): RenderRecord[] {
  const records = readRenderRecords(paths);
  const merged = mergeEntry(records, { ...records.find(({ id }) => id === change.id), ...change });
  writeJson(paths.renderRecords, merged);
  return merged;
}

/** Writes the clip, then points the manifest at it, then removes the clip that it replaces. */
export function publishClip(paths: OutputPaths, clip: PublishedClip): Promise<void> {
  const asset = describeClip(clip);
  return withLock(paths.lock, () => {
    const manifest = readManifest(paths);
    const previous = manifest.find(({ id }) => id === asset.id);
    writeAtomically(getClipPath(paths, asset), clip.content);
    writeJson(paths.manifest, mergeEntry(manifest, asset));
    updateRecord(paths, { id: clip.id, clipFingerprint: clip.fingerprint });
    if (previous && previous.remotePath !== asset.remotePath) {
      rmSync(getClipPath(paths, previous), { force: true });
    }
  });
}

export function publishThumbnail(
  paths: OutputPaths,
  { id, content, ...thumbnail }: PublishedFile & RenderedThumbnail,
): Promise<void> {
  return withLock(paths.lock, () => {
    writeAtomically(getThumbnailPath(paths, id), content);
    writeAtomically(paths.thumbnailModule, generateThumbnailModule(updateRecord(paths, { id, thumbnail })));
  });
}

/** Removes the files and entries of movements and clips that no longer exist. */
export function removeObsoleteFiles(
  paths: OutputPaths,
  current: { movementIds: string[]; clipIds: string[] },
): Promise<void> {
  return withLock(paths.lock, () => {
    const manifest = readManifest(paths);
    const records = readRenderRecords(paths);
    const keptAssets = manifest.filter(({ id }) => current.clipIds.includes(id));
    const keptRecords = records.filter(({ id }) => current.movementIds.includes(id));
    const obsoletePaths = [
      ...manifest.filter((asset) => !keptAssets.includes(asset)).map((asset) => getClipPath(paths, asset)),
      ...records.filter((record) => !keptRecords.includes(record)).map(({ id }) => getThumbnailPath(paths, id)),
    ];
    if (obsoletePaths.length === 0) return;
    writeJson(paths.manifest, keptAssets);
    writeJson(paths.renderRecords, keptRecords);
    writeAtomically(paths.thumbnailModule, generateThumbnailModule(keptRecords));
    for (const obsoletePath of obsoletePaths) rmSync(obsoletePath, { force: true });
  });
}
