import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** A concurrent reader sees either the previous content or the complete new content. */
export function writeAtomically(filePath: string, content: string | Uint8Array): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
}
