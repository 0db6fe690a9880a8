import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export const MAX_PLATFORM_BYTES = 11_000_000;

type Platform = (typeof PLATFORMS)[number];

interface PlatformFiles {
  bundle: string;
  assets: { path: string; ext: string }[];
}

/** The paths are relative to `outputDirectory`, which holds the output of `expo export`. */
export function readPlatformFiles(outputDirectory: string, platform: Platform): PlatformFiles {
  const metadataText = readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8');
  return (JSON.parse(metadataText) as { fileMetadata: Record<Platform, PlatformFiles> }).fileMetadata[platform];
}

/** The size of the Hermes bytecode and the bundled assets. */
export function measurePlatformBytes(outputDirectory: string, platform: Platform): number {
  const { bundle, assets } = readPlatformFiles(outputDirectory, platform);
  return [...new Set([bundle, ...assets.map((asset) => asset.path)])]
    .map((fileName) => statSync(path.join(outputDirectory, fileName)).size)
    .reduce((sum, size) => sum + size);
}
