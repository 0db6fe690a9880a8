import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { assertSuccess, PLACEHOLDER_VIDEO_BASE_URL, runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_PLATFORM_BYTES = 11_000_000;
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tools|test|e2e)\/|\/node_modules\/(sql\.js|react-dom|react-native-web)\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'yururi-export-'));
const exportArguments = ['export', '--source-maps', '--output-dir', outputDirectory];

function readOutput(fileName: string): Buffer {
  return readFileSync(path.join(outputDirectory, fileName));
}

function getPlatformFiles(platform: (typeof PLATFORMS)[number]): PlatformFiles {
  const metadata = JSON.parse(readOutput('metadata.json').toString()) as {
    fileMetadata: Record<typeof platform, PlatformFiles>;
  };
  return metadata.fileMetadata[platform];
}

after(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe('a release without a usable video host', () => {
  for (const videoBaseUrl of ['', 'http://videos.invalid']) {
    it(`fails and names the variable for "${videoBaseUrl}"`, () => {
      const { status, stderr } = runExpo(exportArguments, videoBaseUrl);
      assert.notEqual(status, 0);
      assert.match(stderr, /VIDEO_BASE_URL/);
    });
  }
});

describe('the release export', () => {
  before(() => assertSuccess(runExpo(exportArguments, PLACEHOLDER_VIDEO_BASE_URL)));

  for (const platform of PLATFORMS) {
    it(`compiles to Hermes bytecode for ${platform}`, () => {
      const magicNumber = readOutput(getPlatformFiles(platform).bundle).subarray(0, 8);
      assert.equal(magicNumber.toString('hex'), HERMES_BYTECODE_MAGIC);
    });

    it(`contains the app and no development code for ${platform}`, () => {
      const sourceMap = readOutput(`${getPlatformFiles(platform).bundle}.map`).toString();
      const { sources } = JSON.parse(sourceMap) as { sources: string[] };
      assert.ok(sources.includes('/src/App.tsx'));
      assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
      );
    });

    it(`bundles no video or WebAssembly file for ${platform}`, () => {
      assert.deepEqual(
        getPlatformFiles(platform).assets.filter(({ ext }) => ['mp4', 'wasm'].includes(ext)),
        [],
      );
    });

    it(`fits the size budget for ${platform}`, (context) => {
      const { bundle, assets } = getPlatformFiles(platform);
      const totalBytes = [...new Set([bundle, ...assets.map((asset) => asset.path)])]
        .map((fileName) => statSync(path.join(outputDirectory, fileName)).size)
        .reduce((sum, size) => sum + size);
      context.diagnostic(`${platform}: ${totalBytes} bytes of bytecode and assets`);
      assert.ok(totalBytes <= MAX_PLATFORM_BYTES, `${totalBytes} bytes exceeds ${MAX_PLATFORM_BYTES}`);
    });
  }
});
