import { parseArgs } from 'node:util';
import { checkMovement } from '../checks/checkMovement';
import { describeFrame } from '../checks/describeFrame';
import { checkManifest } from '../checks/manifestCheck';
import { MOVEMENTS, getMovement } from '../movements';
import { findVideoAsset } from '../output/manifest';
import { getOutputPaths } from '../output/paths';
import { sampleFrame } from '../rig/frame';
import { parseNumber, runCommand } from './commandLine';

function printJoints([id = '', ...times]: string[]): void {
  if (times.length === 0) {
    throw new Error('Usage: videos:check -- --print-joints <id> <seconds>...');
  }
  for (const time of times)
    console.log(
      `${id} at ${time} s\n${describeFrame(sampleFrame(getMovement(id), parseNumber('print-joints', time)))}`,
    );
}

function getProblems(id: string, skipManifest: boolean): string[] {
  try {
    const movement = getMovement(id);
    const asset = findVideoAsset(getOutputPaths(), id);
    return [...checkMovement(movement), ...(skipManifest ? [] : checkManifest(movement, asset))].map(
      ({ subject, detail, time }) =>
        `${id}${time === undefined ? '' : ` at ${time.toFixed(2)} s`}: ${subject}: ${detail}`,
    );
  } catch (error) {
    return [`${id}: ${String(error)}`];
  }
}

function checkVideos(ids: string[], skipManifest: boolean): void {
  let passCount = 0;
  for (const id of ids) {
    const problems = getProblems(id, skipManifest);
    if (problems.length === 0) passCount++;
    else console.log(problems.join('\n'));
  }
  console.log(`${passCount} of ${ids.length} movements pass`);
  if (passCount < ids.length) process.exitCode = 1;
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'skip-manifest': { type: 'boolean', default: false },
      'print-joints': { type: 'boolean', default: false },
    },
  });
  if (values['print-joints']) printJoints(positionals);
  else checkVideos(positionals.length > 0 ? positionals : Object.keys(MOVEMENTS), values['skip-manifest']);
});
