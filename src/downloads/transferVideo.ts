import type { VideoAsset } from '@/domain/videoAsset';
import type { AppServices } from '@/services/appServices';
import { getPartialFileName, HttpStatusError } from '@/services/videoSource';

import type { DownloadFailure } from './videoStatus';

const STALL_TIMEOUT_MS = 20_000;

export type TransferServices = Pick<AppServices, 'videoSource' | 'videoFileStore' | 'computeSha256'>;

interface TransferRequest {
  asset: VideoAsset;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export type TransferResult = { kind: 'complete' } | { kind: 'aborted' } | DownloadFailure;

/** Settles at once on an abort, a stall or an oversized response, without waiting for the source to stop. */
function fetchPartialFile(
  { videoSource }: TransferServices,
  { asset, signal, onProgress }: TransferRequest,
): Promise<TransferResult> {
  return new Promise((resolve) => {
    const sourceController = new AbortController();
    let lastReceivedBytes = 0;
    let stallTimer = startStallTimer();

    function startStallTimer(): ReturnType<typeof setTimeout> {
      return setTimeout(() => settleTransfer({ kind: 'stall' }), STALL_TIMEOUT_MS);
    }

    function settleTransfer(result: TransferResult): void {
      clearTimeout(stallTimer);
      sourceController.abort();
      resolve(result);
    }

    function handleProgress(receivedBytes: number): void {
      if (sourceController.signal.aborted || receivedBytes === lastReceivedBytes) return;
      if (receivedBytes > asset.bytes) {
        settleTransfer({ kind: 'sizeMismatch', receivedBytes });
        return;
      }
      lastReceivedBytes = receivedBytes;
      clearTimeout(stallTimer);
      stallTimer = startStallTimer();
      onProgress(receivedBytes);
    }

    signal.addEventListener('abort', () => settleTransfer({ kind: 'aborted' }));
    videoSource.fetch(asset.remotePath, handleProgress, sourceController.signal).then(
      () => settleTransfer({ kind: 'complete' }),
      (error: unknown) =>
        settleTransfer(
          error instanceof HttpStatusError
            ? { kind: 'httpStatus', status: error.status }
            : { kind: 'network', message: String(error) },
        ),
    );
  });
}

async function verifyPartialFile(services: TransferServices, asset: VideoAsset): Promise<TransferResult> {
  const partialFileName = getPartialFileName(asset.remotePath);
  const receivedBytes = services.videoFileStore.getFileSize(partialFileName) ?? 0;
  if (receivedBytes !== asset.bytes) return { kind: 'sizeMismatch', receivedBytes };
  const sha256 = await services.computeSha256(await services.videoFileStore.readBytes(partialFileName));
  return sha256 === asset.sha256 ? { kind: 'complete' } : { kind: 'hashMismatch' };
}

/**
 * Makes one attempt. `complete` means that the partial file has the manifest's size and SHA-256.
 * Rejects when a file operation throws.
 */
export async function transferVideo(services: TransferServices, request: TransferRequest): Promise<TransferResult> {
  const { asset } = request;
  const partialBytes = services.videoFileStore.getFileSize(getPartialFileName(asset.remotePath)) ?? 0;
  // An attempt that was interrupted during verification left every byte, and a Range request would return 416.
  if (partialBytes < asset.bytes) {
    const result = await fetchPartialFile(services, request);
    if (result.kind !== 'complete') return result;
  }
  return verifyPartialFile(services, asset);
}
