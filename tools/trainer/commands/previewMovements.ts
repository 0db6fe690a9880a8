import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadModels } from '../model/loadModels';
import { getMovement } from '../movements';
import { encodeContactSheet } from '../output/contactSheet';
import { decodeFrames } from '../output/decodeFrames';
import { findVideoAsset } from '../output/manifest';
import { CACHE_DIRECTORY, getClipPath, getOutputPaths } from '../output/paths';
import { writeAtomically } from '../output/writeAtomically';
import { fitShot } from '../rendering/framing';
import { createScene } from '../rendering/scene';
import { sampleFrame } from '../rig/frame';
import type { Movement } from '../rig/movement';
import { parseCount, parseNumber, runCommand } from './commandLine';

const USAGE =
  'Usage: npm run videos:preview -- <id...> [--frames N] [--size PX] [--times a,b] [--azimuth DEGREES] ' +
  '[--from-video] [--output file.png]';

const SUPERSAMPLING = 2;

const OPTIONS = {
  frames: { type: 'string', default: '6' },
  size: { type: 'string', default: '260' },
  times: { type: 'string' },
  azimuth: { type: 'string' },
  'from-video': { type: 'boolean', default: false },
  output: { type: 'string' },
} as const;

async function renderCells(movement: Movement, times: number[], size: number): Promise<Int32Array[]> {
  const renderFrame = await createScene(await loadModels(), movement, {
    shot: fitShot(movement),
    size,
    supersampling: SUPERSAMPLING,
  });
  return times.map((time) => renderFrame(sampleFrame(movement, time)).slice());
}

function findClipPath(id: string): string {
  const paths = getOutputPaths();
  const asset = findVideoAsset(paths, id);
  if (!asset) throw new Error(`No video is rendered for id=${id}. Run: npm run videos:render -- ${id}`);
  return getClipPath(paths, asset);
}

runCommand(async () => {
  const { values, positionals: ids } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (ids.length === 0) throw new Error(USAGE);
  if (values['from-video'] && values.azimuth) throw new Error('--azimuth cannot be combined with --from-video');
  const size = parseCount('size', values.size);
  const frameCount = parseCount('frames', values.frames);
  const requestedTimes = values.times?.split(',').map((text) => parseNumber('times', text));

  const rows: Int32Array[][] = [];
  for (const id of ids) {
    const movement = getMovement(id);
    const { duration, camera } = movement;
    const times =
      requestedTimes?.map((time) => time % duration) ??
      Array.from({ length: frameCount }, (_unused, index) => (duration * index) / frameCount);
    const azimuth = values.azimuth ? parseNumber('azimuth', values.azimuth) : camera.azimuth;
    rows.push(
      values['from-video']
        ? await decodeFrames(findClipPath(id), times, size)
        : await renderCells({ ...movement, camera: { ...camera, azimuth } }, times, size),
    );
    console.log(`Row ${rows.length}: ${id} at ${times.map((time) => time.toFixed(2)).join(', ')} s`);
  }
  const outputPath = path.resolve(values.output ?? path.join(CACHE_DIRECTORY, 'previews', `${ids[0]}.png`));
  writeAtomically(outputPath, await encodeContactSheet(rows, size));
  console.log(outputPath);
});
