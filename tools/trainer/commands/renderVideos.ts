import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { EXERCISES } from '../../../src/catalogue/exercises';
import { loadModels } from '../model/loadModels';
import { MOVEMENTS, getMovement } from '../movements';
import { readManifest } from '../output/manifest';
import { getOutputPaths } from '../output/paths';
import { removeObsoleteFiles } from '../output/publish';
import type { RenderJob, RenderResult } from '../output/renderWorker';
import { parseCount, runCommand } from './commandLine';

const OPTIONS = {
  'thumbnails-only': { type: 'boolean', default: false },
  jobs: { type: 'string', default: `${availableParallelism()}` },
} as const;

function describeResult({ clipBytes, thumbnailBytes, error }: RenderResult): string {
  if (error) return `FAILED: ${error}`;
  const sizes = Object.entries({ clip: clipBytes, thumbnail: thumbnailBytes }).flatMap(([name, bytes]) =>
    bytes ? [`${name} ${Math.round(bytes / 1000)} kB`] : [],
  );
  return sizes.join(', ') || 'up to date';
}

/** Starts one worker process, which takes jobs from the shared `queue` until it is empty. */
async function drainQueue(
  queue: RenderJob[],
  reportResult: (job: RenderJob, result: RenderResult) => void,
): Promise<void> {
  const worker = fork(require.resolve('../output/renderWorker'));
  const exit = once(worker, 'exit');
  for (let job = queue.shift(); job; job = queue.shift()) {
    worker.send(job);
    const reply = await Promise.race([once(worker, 'message'), exit.then(() => undefined)]);
    if (!reply) throw new Error(`The worker exited with exitCode=${worker.exitCode} while rendering id=${job.id}`);
    reportResult(job, reply[0] as RenderResult);
  }
  worker.disconnect();
  await exit;
}

runCommand(async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const paths = getOutputPaths();
  const movementIds = Object.keys(MOVEMENTS);
  const clipIds = EXERCISES.filter(({ videoId }) => videoId !== null).map(({ id }) => id);
  const ids = positionals.length > 0 ? [...new Set(positionals)] : movementIds;
  const workerCount = Math.min(parseCount('jobs', values.jobs), ids.length);
  ids.forEach(getMovement);
  if (positionals.length === 0) await removeObsoleteFiles(paths, { movementIds, clipIds });

  // Filling the cache first spares each worker from building the meshes.
  await loadModels();
  const queue = ids.map((id) => ({ id, includesClip: !values['thumbnails-only'] && clipIds.includes(id) }));
  const failedIds: string[] = [];
  let finishedCount = 0;
  const reportResult = ({ id }: RenderJob, result: RenderResult) => {
    if (result.error) failedIds.push(id);
    console.log(`[${++finishedCount}/${ids.length}] ${id}: ${describeResult(result)}`);
  };
  await Promise.all(Array.from({ length: workerCount }, () => drainQueue(queue, reportResult)));

  const manifest = readManifest(paths);
  const megabytes = manifest.reduce((total, { bytes }) => total + bytes, 0) / 1e6;
  console.log(`${manifest.length} of ${clipIds.length} clips are rendered, ${megabytes.toFixed(1)} MB in total.`);
  if (failedIds.length > 0) throw new Error(`Rendering failed for: ${failedIds.join(', ')}`);
});
