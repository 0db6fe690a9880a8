import { DownloadTask, File, type DownloadTaskOptions } from 'expo-file-system';
import { Platform } from 'react-native';

import { VIDEO_ASSETS } from '@/catalogue/videoAssets';

import type { VideoFileStore } from '../videoFileStore';
import { getPartialFileName, HttpStatusError, type VideoSource } from '../videoSource';

/** Both platforms report the status only in the error message. */
const HTTP_STATUS_PATTERN = /HTTP (\d{3})/;

type ResumeData = string | undefined;

interface Transfer {
  url: string;
  fileUri: string;
  resumeData: ResumeData;
  onProgress: (receivedBytes: number) => void;
  signal: AbortSignal;
}

/** Resolves to the resume data when `signal` paused the task, and to undefined when the task completed. */
async function runDownloadTask({ url, fileUri, resumeData, onProgress, signal }: Transfer): Promise<ResumeData> {
  let hasReportedProgress = false;
  const options: DownloadTaskOptions = {
    // An iOS background session keeps transferring on mobile data while the app is suspended and cannot pause it.
    sessionType: 'foreground',
    onProgress: ({ bytesWritten }) => {
      // The native task starts asynchronously and ignores a pause that arrives before it has started.
      if (signal.aborted && !hasReportedProgress) pauseTask();
      hasReportedProgress = true;
      onProgress(bytesWritten);
    },
  };
  const task = resumeData
    ? DownloadTask.fromSavable({ url, fileUri, isDirectory: false, resumeData }, options)
    : File.createDownloadTask(url, new File(fileUri), options);

  // `cancel()` is not used: it discards the iOS resume data, and can leave the Android promise unsettled.
  function pauseTask(): void {
    if (task.state === 'active') task.pause();
  }

  signal.addEventListener('abort', pauseTask);
  try {
    const file = await (resumeData ? task.resumeAsync() : task.downloadAsync());
    return file ? undefined : task.savable().resumeData;
  } finally {
    signal.removeEventListener('abort', pauseTask);
    task.release();
  }
}

export function createDeviceVideoSource(baseUrl: string, fileStore: VideoFileStore): VideoSource {
  /** Per `remotePath`: resolves when its last task has stopped writing, so that two tasks never share a file. */
  const lastResults = new Map<string, Promise<ResumeData>>();

  /**
   * Android streams into the partial file and takes its size as the resume data, which also survives an error or a
   * process kill. iOS streams into a system file and resumes only from the opaque data that a pause returned.
   */
  function selectResumeData(partialFileName: string, pausedResumeData: ResumeData): ResumeData {
    if (Platform.OS !== 'android') return pausedResumeData;
    const partialBytes = fileStore.getFileSize(partialFileName);
    return partialBytes ? String(partialBytes) : undefined;
  }

  return {
    assets: VIDEO_ASSETS,

    async fetch(remotePath, onProgress, signal) {
      const partialFileName = getPartialFileName(remotePath);
      const result = Promise.resolve(lastResults.get(remotePath)).then((pausedResumeData) =>
        signal.aborted
          ? pausedResumeData
          : runDownloadTask({
              url: `${baseUrl.replace(/\/+$/, '')}/${remotePath}`,
              fileUri: fileStore.getUri(partialFileName),
              resumeData: selectResumeData(partialFileName, pausedResumeData),
              onProgress,
              signal,
            }),
      );
      lastResults.set(
        remotePath,
        result.catch(() => undefined),
      );
      try {
        await result;
      } catch (error) {
        const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
        throw status ? new HttpStatusError(remotePath, Number(status)) : error;
      }
    },

    discardPartial(remotePath) {
      const deletePartialFile = (): undefined => {
        fileStore.deleteFile(getPartialFileName(remotePath));
      };
      deletePartialFile();
      // A task that is still stopping can create the file again.
      const lastResult = lastResults.get(remotePath);
      if (lastResult) {
        lastResults.set(
          remotePath,
          lastResult.then(deletePartialFile).catch(() => undefined),
        );
      }
    },
  };
}
