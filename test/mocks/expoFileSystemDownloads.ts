import { Platform } from 'react-native';

/** The parts of expo-file-system that video downloads use, with the behaviour of the current platform's native code. */

interface TaskOptions {
  sessionType?: string;
  onProgress?: (progress: { bytesWritten: number }) => void;
}

const IOS_RESUME_PREFIX = 'opaque:';
const isAndroid = Platform.OS === 'android';

/** File sizes by URI. */
export const fileSizes = new Map<string, number>();
export const downloadTasks: DownloadTask[] = [];

class FileSystemEntry {
  uri: string;

  constructor(...parts: (string | FileSystemEntry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

class Directory extends FileSystemEntry {
  get exists() {
    return [...fileSizes.keys()].some((uri) => uri.startsWith(`${this.uri}/`));
  }

  list() {
    if (!this.exists) throw new Error(`Directory ${this.uri} does not exist`);
    return [...fileSizes.keys()].map((uri) => new File(uri));
  }
}

class File extends FileSystemEntry {
  static createDownloadTask(url: string, file: File, options: TaskOptions) {
    return new DownloadTask(url, file.uri, options);
  }

  get exists() {
    return fileSizes.has(this.uri);
  }

  get size() {
    return fileSizes.get(this.uri) ?? 0;
  }

  delete() {
    if (!fileSizes.delete(this.uri)) throw new Error(`File ${this.uri} does not exist`);
  }

  rename(newName: string) {
    const newUri = this.uri.slice(0, -this.name.length) + newName;
    if (fileSizes.has(newUri)) throw new Error(`File ${newUri} already exists`);
    fileSizes.set(newUri, this.size);
    this.delete();
  }
}

/** A test plays the network through `receiveBytes`, `complete` and `fail`. */
class DownloadTask {
  state = 'idle';
  startByte = 0;
  isReleased = false;
  private receivedBytes = 0;
  private hasNativeTaskStarted = false;
  private resumeData?: string;
  private resolve: (file: File | null) => void = () => {};
  private reject: (error: Error) => void = () => {};

  constructor(
    readonly url: string,
    readonly fileUri: string,
    readonly options: TaskOptions,
  ) {}

  static fromSavable(state: { url: string; fileUri: string; resumeData: string }, options: TaskOptions) {
    const task = new DownloadTask(state.url, state.fileUri, options);
    task.resumeData = state.resumeData;
    return task;
  }

  downloadAsync() {
    this.state = 'active';
    downloadTasks.push(this);
    return new Promise<File | null>((resolve, reject) => Object.assign(this, { resolve, reject }));
  }

  async resumeAsync() {
    const resumeData = this.resumeData ?? '';
    if (resumeData.startsWith(IOS_RESUME_PREFIX) === isAndroid) throw new Error('Invalid resume data');
    this.startByte = this.receivedBytes = Number(resumeData.replace(IOS_RESUME_PREFIX, ''));
    return this.downloadAsync();
  }

  pause() {
    if (this.state !== 'active') throw new Error(`Cannot call pause() in state "${this.state}"`);
    if (!this.hasNativeTaskStarted) return;
    this.resumeData = `${isAndroid ? '' : IOS_RESUME_PREFIX}${this.receivedBytes}`;
    this.state = 'paused';
    this.resolve(null);
  }

  savable() {
    return { resumeData: this.resumeData };
  }

  release() {
    this.isReleased = true;
  }

  /** Android streams into the destination. iOS creates it only on completion. */
  receiveBytes(byteCount: number) {
    this.hasNativeTaskStarted = true;
    this.receivedBytes += byteCount;
    if (isAndroid) fileSizes.set(this.fileUri, this.receivedBytes);
    this.options.onProgress?.({ bytesWritten: this.receivedBytes });
  }

  complete() {
    this.state = 'completed';
    fileSizes.set(this.fileUri, this.receivedBytes);
    this.options.onProgress?.({ bytesWritten: this.receivedBytes });
    this.resolve(new File(this.fileUri));
  }

  fail(httpStatus?: number) {
    const httpMessage = `${isAndroid ? '' : 'server returned '}HTTP ${httpStatus}`;
    this.state = 'error';
    this.reject(new Error(`Unable to download a file: ${httpStatus ? httpMessage : 'The connection was lost'}`));
  }
}

export const expoFileSystemMock = {
  Directory,
  DownloadTask,
  File,
  Paths: { cache: new Directory('file:///cache'), availableDiskSpace: 123_000_000 },
};
