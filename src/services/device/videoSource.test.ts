import { Platform } from 'react-native';
import { downloadTasks, fileSizes } from '../../../test/mocks/expoFileSystemDownloads';
import { HttpStatusError, type VideoSource } from '../videoSource';
import { createDeviceVideoFileStore } from './videoFileStore';
import { createDeviceVideoSource } from './videoSource';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../../test/mocks/expoFileSystemDownloads').expoFileSystemMock,
);

const REMOTE_PATH = 'squat.0123abcd.mp4';
const PARTIAL_URI = `file:///cache/videos/${REMOTE_PATH}.part`;

const createSource = (baseUrl = 'https://videos.invalid') =>
  createDeviceVideoSource(baseUrl, createDeviceVideoFileStore());
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function startFetch(source: VideoSource) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const error = source.fetch(REMOTE_PATH, onProgress, controller.signal).catch((reason: unknown) => reason);
  await flushPromises();
  return { controller, onProgress, error, task: downloadTasks.at(-1)! };
}

beforeEach(() => {
  fileSizes.clear();
  downloadTasks.length = 0;
});

test.each(['https://videos.invalid/v1', 'https://videos.invalid/v1/'])('%s resolves to one URL', async (baseUrl) => {
  const { task } = await startFetch(createSource(baseUrl));
  expect(task.url).toBe(`https://videos.invalid/v1/${REMOTE_PATH}`);
});

test('the bytes go to the partial file in a foreground session', async () => {
  const { task } = await startFetch(createSource());
  expect(task).toMatchObject({ fileUri: PARTIAL_URI, options: { sessionType: 'foreground' } });
});

test('a completed task is released', async () => {
  const { task, error } = await startFetch(createSource());
  task.complete();
  expect(await error).toBeUndefined();
  expect(task.isReleased).toBe(true);
});

test('an HTTP error rejects with its status', async () => {
  const { task, error } = await startFetch(createSource());
  task.fail(404);
  expect(await error).toBeInstanceOf(HttpStatusError);
  expect(await error).toMatchObject({ status: 404 });
});

test('a paused transfer resumes, and its progress includes the earlier bytes', async () => {
  const source = createSource();
  const paused = await startFetch(source);
  paused.task.receiveBytes(100);
  paused.controller.abort();
  const resumed = await startFetch(source);
  resumed.task.receiveBytes(50);
  expect(resumed.onProgress).toHaveBeenLastCalledWith(150);
});

test('after a lost connection Android resumes and iOS restarts', async () => {
  const source = createSource();
  const { task } = await startFetch(source);
  task.receiveBytes(100);
  task.fail();
  expect((await startFetch(source)).task.startByte).toBe(Platform.OS === 'android' ? 100 : 0);
});

test('a partial file from an earlier process resumes on Android and restarts on iOS', async () => {
  fileSizes.set(PARTIAL_URI, 100);
  expect((await startFetch(createSource())).task.startByte).toBe(Platform.OS === 'android' ? 100 : 0);
});

test('an abort before the native task has started still pauses it', async () => {
  const { task, controller } = await startFetch(createSource());
  controller.abort();
  task.receiveBytes(100);
  expect(task.state).toBe('paused');
});

test('a second task for the same file waits until the first has stopped', async () => {
  const source = createSource();
  (await startFetch(source)).controller.abort();
  await startFetch(source);
  expect(downloadTasks).toHaveLength(1);
});

test('a discarded transfer starts again at byte 0', async () => {
  const source = createSource();
  const { task, controller } = await startFetch(source);
  task.receiveBytes(100);
  controller.abort();
  source.discardPartial(REMOTE_PATH);
  const restarted = await startFetch(source);
  expect(restarted.task).not.toBe(task);
  expect(restarted.task.startByte).toBe(0);
});

test('a task that completes after it was discarded leaves no file', async () => {
  const source = createSource();
  const { task, controller } = await startFetch(source);
  controller.abort();
  source.discardPartial(REMOTE_PATH);
  task.complete();
  await flushPromises();
  expect(fileSizes.size).toBe(0);
});
