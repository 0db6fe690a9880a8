import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { safeParse, summarize } from 'valibot';
import { screenshotOptionsSchema } from './screenshotOptions';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    theme: { type: 'string', multiple: true },
    language: { type: 'string', multiple: true },
    viewport: { type: 'string', multiple: true },
    'text-scale': { type: 'string' },
  },
});

const options = safeParse(screenshotOptionsSchema, values);
if (!options.success) {
  console.error(summarize(options.issues));
  process.exit(1);
}

function runNode(args: string[]) {
  const env = { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options.output) };
  const { status } = spawnSync(process.execPath, args, { stdio: 'inherit', env });
  if (status !== 0) process.exit(status ?? 1);
}

if (!process.env.PREVIEW_URL) runNode([String(process.env.npm_execpath), 'run', 'build:preview']);

const filterArguments = positionals.length > 0 ? ['--grep', positionals.join('|')] : [];
runNode([require.resolve('@playwright/test/cli'), 'test', '--project=screenshots', ...filterArguments]);
