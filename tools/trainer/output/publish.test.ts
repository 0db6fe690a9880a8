import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readManifest, readRenderRecords } from './manifest';
import { getOutputPaths, type OutputPaths } from './paths';
import { publishClip, publishThumbnail, removeObsoleteFiles } from './publish';

const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

let projectDirectory: string;
let paths: OutputPaths;

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'yururi-publish-'));
  paths = getOutputPaths(projectDirectory);
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

function createClip(id: string, content = 'abc') {
  return { id, fingerprint: `clip-${content}`, content: Buffer.from(content), duration: 4 };
}

function createThumbnail(id: string) {
  return {
    id,
    fingerprint: 'thumbnail',
    content: Buffer.from(id),
    aspectRatio: 1.5,
    isCutAtBottom: false,
    isClipCutAtTop: false,
  };
}

describe('publishClip', () => {
  test('names the file by its hash and describes it in the manifest', async () => {
    await publishClip(paths, createClip('squat'));

    expect(readManifest(paths)).toEqual([
      { id: 'squat', remotePath: 'squat.ba7816bf.mp4', bytes: 3, sha256: SHA256_OF_ABC, durationMs: 4000 },
    ]);
  });

  test('never places the start of a hold before its keyframe', async () => {
    await publishClip(paths, { ...createClip('plank'), hold: { start: 31 / 30, end: 3 } });

    expect(readManifest(paths)[0]).toMatchObject({ holdStartMs: 1034, holdEndMs: 3000 });
  });

  test('keeps the other entries and sorts by id', async () => {
    await Promise.all(['squat', 'bird-dog', 'plank'].map((id) => publishClip(paths, createClip(id))));

    expect(readManifest(paths).map(({ id }) => id)).toEqual(['bird-dog', 'plank', 'squat']);
  });

  test('removes the file that it supersedes', async () => {
    await publishClip(paths, createClip('squat', 'previous'));
    await publishClip(paths, createClip('squat'));

    expect(readdirSync(paths.videoDirectory)).toEqual(['squat.ba7816bf.mp4']);
  });

  test('keeps the file when the content is unchanged', async () => {
    await publishClip(paths, createClip('squat'));
    await publishClip(paths, createClip('squat'));

    expect(readdirSync(paths.videoDirectory)).toEqual(['squat.ba7816bf.mp4']);
  });
});

describe('publishThumbnail', () => {
  test('imports the picture in the generated module', async () => {
    await publishThumbnail(paths, createThumbnail('bird-dog'));

    expect(readFileSync(paths.thumbnailModule, 'utf8')).toContain(
      "import birdDogPicture from '../../assets/thumbnails/bird-dog.webp';",
    );
  });

  test('keeps the fingerprint of the clip', async () => {
    await publishClip(paths, createClip('squat'));
    await publishThumbnail(paths, createThumbnail('squat'));

    expect(readRenderRecords(paths)[0]?.clipFingerprint).toBe('clip-abc');
  });
});

describe('removeObsoleteFiles', () => {
  test('leaves only the files and entries of current movements', async () => {
    for (const id of ['plank', 'squat']) {
      await publishClip(paths, createClip(id));
      await publishThumbnail(paths, createThumbnail(id));
    }

    await removeObsoleteFiles(paths, { movementIds: ['squat'], clipIds: ['squat'] });

    expect(readManifest(paths).map(({ id }) => id)).toEqual(['squat']);
    expect(readdirSync(paths.videoDirectory)).toEqual(['squat.ba7816bf.mp4']);
    expect(readdirSync(paths.thumbnailDirectory)).toEqual(['squat.webp']);
    expect(readFileSync(paths.thumbnailModule, 'utf8')).not.toContain('plank');
  });
});
