import { existsSync } from 'node:fs';
import { loadModels } from '../model/loadModels';
import { getMovement } from '../movements';
import { fingerprintClip, fingerprintThumbnail } from './fingerprint';
import { findVideoAsset, readRenderRecords } from './manifest';
import { getClipPath, getOutputPaths, getThumbnailPath } from './paths';
import { publishClip, publishThumbnail } from './publish';
import { renderClip } from './renderClip';
import { renderThumbnail } from './renderThumbnail';

export interface RenderJob {
  id: string;
  includesClip: boolean;
}

export interface RenderResult {
  /** Each is absent if the file was up to date. */
  clipBytes?: number;
  thumbnailBytes?: number;
  error?: string;
}

const paths = getOutputPaths();

function hasClipFile(id: string): boolean {
  const asset = findVideoAsset(paths, id);
  return asset !== undefined && existsSync(getClipPath(paths, asset));
}

async function renderChangedFiles({ id, includesClip }: RenderJob): Promise<RenderResult> {
  const movement = getMovement(id);
  const record = readRenderRecords(paths).find((entry) => entry.id === id);
  const result: RenderResult = {};

  const thumbnailFingerprint = fingerprintThumbnail(movement);
  if (thumbnailFingerprint !== record?.thumbnail?.fingerprint || !existsSync(getThumbnailPath(paths, id))) {
    const thumbnail = await renderThumbnail(await loadModels(), movement);
    await publishThumbnail(paths, { id, fingerprint: thumbnailFingerprint, ...thumbnail });
    result.thumbnailBytes = thumbnail.content.length;
  }
  if (!includesClip) return result;

  const fingerprint = fingerprintClip(movement);
  if (fingerprint !== record?.clipFingerprint || !hasClipFile(id)) {
    const content = await renderClip(await loadModels(), movement);
    await publishClip(paths, { id, fingerprint, content, duration: movement.duration, hold: movement.hold });
    result.clipBytes = content.length;
  }
  return result;
}

process.on('message', (job: RenderJob) => {
  void renderChangedFiles(job)
    .catch((error: unknown): RenderResult => ({ error: String(error) }))
    .then((result) => process.send?.(result));
});
