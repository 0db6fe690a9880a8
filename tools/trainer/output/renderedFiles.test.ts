import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { EXERCISES } from '@/catalogue/exercises';
import { THUMBNAILS } from '@/catalogue/thumbnails';
import { MAX_CLIP_BYTES, MAX_TOTAL_THUMBNAIL_BYTES, MAX_TOTAL_VIDEO_BYTES } from './budgets';
import { readManifest } from './manifest';
import { getOutputPaths } from './paths';

const paths = getOutputPaths();
const manifest = readManifest(paths);
const exerciseIds = EXERCISES.map(({ id }) => id).sort();

function describeFile(directory: string, fileName: string) {
  const content = readFileSync(path.join(directory, fileName));
  return { bytes: content.length, sha256: createHash('sha256').update(content).digest('hex') };
}

function sumBytes(files: { bytes: number }[]) {
  return files.reduce((total, { bytes }) => total + bytes, 0);
}

describe('rendered videos', () => {
  test('each exercise with a video has a manifest entry', () => {
    const expectedIds = EXERCISES.filter(({ videoId }) => videoId !== null).map(({ id }) => id);

    expect(manifest.map(({ id }) => id)).toEqual(expectedIds.sort());
  });

  test('each entry matches the size and SHA-256 of its file', () => {
    const actual = manifest.map((asset) => ({ ...asset, ...describeFile(paths.videoDirectory, asset.remotePath) }));

    expect(actual).toEqual(manifest);
  });

  test('no two clips are the same', () => {
    expect(new Set(manifest.map(({ sha256 }) => sha256)).size).toBe(manifest.length);
  });

  test('the directory holds no other file', () => {
    expect(readdirSync(paths.videoDirectory).sort()).toEqual(manifest.map(({ remotePath }) => remotePath).sort());
  });

  test('each clip is within its budget', () => {
    expect(manifest.filter(({ bytes }) => bytes > MAX_CLIP_BYTES)).toEqual([]);
  });

  test('all clips together are within their budget', () => {
    expect(sumBytes(manifest)).toBeLessThanOrEqual(MAX_TOTAL_VIDEO_BYTES);
  });
});

describe('rendered thumbnails', () => {
  const fileNames = readdirSync(paths.thumbnailDirectory);
  const files = fileNames.map((fileName) => describeFile(paths.thumbnailDirectory, fileName));

  test('each exercise has a file, and there is no other', () => {
    expect(fileNames.map((fileName) => path.basename(fileName, '.webp')).sort()).toEqual(exerciseIds);
  });

  test('the app bundles one for each exercise', () => {
    expect(Object.keys(THUMBNAILS).sort()).toEqual(exerciseIds);
  });

  test('no two are the same', () => {
    expect(new Set(files.map(({ sha256 }) => sha256)).size).toBe(files.length);
  });

  test('together they are within their budget', () => {
    expect(sumBytes(files)).toBeLessThanOrEqual(MAX_TOTAL_THUMBNAIL_BYTES);
  });
});
