import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useSyncExternalStore } from 'react';

import type { ReadyVideo } from '@/downloads/videoStatus';
import { useDownloadStore, useServices } from '@/stores/hooks';

export interface PlaybackOptions {
  isPlaying: boolean;
  /** Repeats the clip's hold range, so that the trainer stays in the pose. A clip without one loops whole. */
  shouldHold?: boolean;
  /** The clip starts again when this value changes. */
  restartKey?: string | number;
}

/** Short enough that the release, which eases in, is not visible before the seek. */
const HOLD_CHECK_INTERVAL_MS = 50;
const MS_PER_SECOND = 1000;

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // The iOS default is `doNotMix`, with which even a muted clip stops the user's music.
  player.audioMixingMode = 'mixWithOthers';
  player.showNowPlayingNotification = false;
  player.allowsExternalPlayback = false;
  // Only a run keeps the screen awake, not a clip that loops on a detail screen.
  player.keepScreenOnWhilePlaying = false;
}

function seekPlayer(player: VideoPlayer, positionMs: number): void {
  player.currentTime = positionMs / MS_PER_SECOND;
}

export function useClipPlayer({ asset, uri }: ReadyVideo, options: PlaybackOptions): VideoPlayer {
  const player = useVideoPlayer(uri, configurePlayer);
  const reportPlaybackFailure = useDownloadStore((state) => state.reportPlaybackFailure);
  const { appLifecycle } = useServices();
  // The native player pauses itself in the background and must be told to play again.
  const isAppActive = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isActive);
  const isPlaying = options.isPlaying && isAppActive;
  const { shouldHold, restartKey } = options;

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') reportPlaybackFailure(asset.id);
    });
    if (player.status === 'error') reportPlaybackFailure(asset.id);
    return () => subscription.remove();
  }, [player, asset.id, reportPlaybackFailure]);

  useEffect(() => {
    if (player.currentTime > 0) seekPlayer(player, 0);
  }, [player, restartKey]);

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  useEffect(() => {
    const { holdStartMs, holdEndMs } = asset;
    if (!isPlaying || !shouldHold || holdStartMs === undefined || holdEndMs === undefined) return;
    const interval = setInterval(() => {
      if (player.currentTime * MS_PER_SECOND >= holdEndMs) seekPlayer(player, holdStartMs);
    }, HOLD_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [player, asset, isPlaying, shouldHold]);

  return player;
}
