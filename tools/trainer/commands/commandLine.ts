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
