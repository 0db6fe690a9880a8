import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { CACHE_DIRECTORY, TRAINER_DIRECTORY } from '../output/paths';
import { writeAtomically } from '../output/writeAtomically';
import { BONES } from '../rig/bones';
import { CHAIR, DESK } from '../rig/props';
import type { Models } from './buildModels';

const SOURCE_DIRECTORIES = ['math', 'sculpting', 'model', 'skinning'];

function hashSources(): string {
  const hash = createHash('sha256').update(JSON.stringify([BONES, CHAIR, DESK]));
  for (const directory of SOURCE_DIRECTORIES.map((name) => path.join(TRAINER_DIRECTORY, name))) {
    const fileNames = readdirSync(directory).filter((name) => !name.endsWith('.test.ts'));
    for (const fileName of fileNames.sort()) hash.update(readFileSync(path.join(directory, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Reads the meshes from the cache, after building them if their sources have changed. */
export async function loadModels(): Promise<Models> {
  const cachePath = path.join(CACHE_DIRECTORY, `models.${hashSources()}.bin`);
  if (!existsSync(cachePath)) {
    console.log('Building the meshes...');
    const { buildModels } = await import('./buildModels');
    writeAtomically(cachePath, serialize(await buildModels()));
  }
  return deserialize(readFileSync(cachePath)) as Models;
}
