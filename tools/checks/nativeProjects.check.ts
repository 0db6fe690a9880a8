import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { assertSuccess, PLACEHOLDER_VIDEO_BASE_URL, runExpo } from './expoCli';

const PREBUILD_INPUTS = ['package.json', 'app.json', 'app.config.ts', 'assets/brand'];

// Prebuild writes into its project and edits package.json, so it runs on a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'yururi-prebuild-'));

const readProjectFile = (fileName: string) => readFileSync(path.join(projectDirectory, fileName), 'utf8');
const readAndroidManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readProjectFile('ios/Yururi/Info.plist');

describe('the generated native projects', () => {
  before(() => {
    for (const input of PREBUILD_INPUTS) cpSync(input, path.join(projectDirectory, input), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
    assertSuccess(runExpo(['prebuild', '--no-install'], PLACEHOLDER_VIDEO_BASE_URL, projectDirectory));
  });

  after(() => rmSync(projectDirectory, { recursive: true, force: true }));

  it('request only the Android permissions that the app uses', () => {
    const permissions = [...readAndroidManifest().matchAll(/<uses-permission android:name="([^"]+)"[^>]*>/g)]
      .filter(([element]) => !element.includes('tools:node="remove"'))
      .map(([, name]) => name);
    assert.deepEqual(permissions.sort(), [
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  it('turn Android backup off', () => {
    assert.match(readAndroidManifest(), /android:allowBackup="false"/);
  });

  it('request no iOS permission or background mode', () => {
    assert.doesNotMatch(readInfoPlist(), /UsageDescription|UIBackgroundModes/);
  });

  it('keep settings and avoided movements in an iOS device backup', () => {
    assert.match(readInfoPlist(), /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  });

  it('adopt the iOS scene life cycle', () => {
    assert.match(readInfoPlist(), /UIApplicationSceneManifest/);
  });
});
