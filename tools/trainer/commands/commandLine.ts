import { MOVEMENTS } from '../movements';
import type { Movement } from '../rig/movement';

export function getMovement(id: string): Movement {
  const movement = MOVEMENTS[id];
  if (!movement) throw new Error(`No movement has id=${id}`);
  return movement;
}

export function parseNumber(option: string, text: string): number {
  const value = Number(text);
  if (text.trim() === '' || !Number.isFinite(value)) throw new Error(`--${option} must be a number, not "${text}"`);
  return value;
}

export function parseCount(option: string, text: string): number {
  const value = parseNumber(option, text);
  if (!Number.isInteger(value) || value < 1) throw new Error(`--${option} must be a positive integer, not "${text}"`);
  return value;
}

export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
