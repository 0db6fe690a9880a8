import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { assertSuccess, PLACEHOLDER_VIDEO_BASE_URL, runExpo } from './expoCli';
import { MAX_PLATFORM_BYTES, measurePlatformBytes, PLATFORMS, readPlatformFiles } from './releaseExport';

const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tools|test|e2e)\/|\/node_modules\/(sql\.js|react-dom|react-native-web)\//;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'yururi-export-'));
const exportArguments = ['export', '--source-maps', '--output-dir', outputDirectory];

function readOutput(fileName: string): Buffer {
  return readFileSync(path.join(outputDirectory, fileName));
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
      const magicNumber = readOutput(readPlatformFiles(outputDirectory, platform).bundle).subarray(0, 8);
      assert.equal(magicNumber.toString('hex'), HERMES_BYTECODE_MAGIC);
    });

    it(`contains the app and no development code for ${platform}`, () => {
      const sourceMap = readOutput(`${readPlatformFiles(outputDirectory, platform).bundle}.map`).toString();
      const { sources } = JSON.parse(sourceMap) as { sources: string[] };
      assert.ok(sources.includes('/src/App.tsx'));
      assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
      );
    });

    it(`bundles no video or WebAssembly file for ${platform}`, () => {
      assert.deepEqual(
        readPlatformFiles(outputDirectory, platform).assets.filter(({ ext }) => ['mp4', 'wasm'].includes(ext)),
        [],
      );
    });

    it(`fits the size budget for ${platform}`, (context) => {
      const totalBytes = measurePlatformBytes(outputDirectory, platform);
      context.diagnostic(`${platform}: ${totalBytes} bytes of bytecode and assets`);
      assert.ok(totalBytes <= MAX_PLATFORM_BYTES, `${totalBytes} bytes exceeds ${MAX_PLATFORM_BYTES}`);
    });
  }
});
