// Joins drizzle-kit's output into one JSON file, because Metro cannot import .sql files.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

interface Journal {
  entries: { idx: number; tag: string }[];
}

const MIGRATIONS_DIRECTORY = 'src/db/migrations';

function readMigrationFile(relativePath: string): string {
  return readFileSync(path.join(MIGRATIONS_DIRECTORY, relativePath), 'utf8');
}

const journal = JSON.parse(readMigrationFile('meta/_journal.json')) as Journal;
const migrations = Object.fromEntries(
  journal.entries.map(({ idx, tag }) => [`m${String(idx).padStart(4, '0')}`, readMigrationFile(`${tag}.sql`)]),
);
writeFileSync(path.join(MIGRATIONS_DIRECTORY, 'bundle.json'), `${JSON.stringify({ journal, migrations }, null, 2)}\n`);
