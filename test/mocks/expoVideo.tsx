import { useEffect, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

type Listener = (payload?: unknown) => void;
type Source = string | { uri: string } | null;

/** Has the defaults of the iOS player. It loads and advances only when a test calls `emit`. */
class FakeVideoPlayer {
  readonly uri: string | null;
  playing = false;
  loop = false;
  muted = false;
  audioMixingMode = 'doNotMix';
  currentTime = 0;
  timeUpdateEventInterval = 0;
  status = 'readyToPlay';
  private readonly listeners = new Set<{ eventName: string; listener: Listener }>();

  constructor(source: Source) {
    this.uri = typeof source === 'string' ? source : (source?.uri ?? null);
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  replay() {
    this.currentTime = 0;
  }

  seekBy(seconds: number) {
    this.currentTime += seconds;
  }

  addListener(eventName: string, listener: Listener) {
    const subscription = { eventName, listener };
    this.listeners.add(subscription);
    return { remove: () => void this.listeners.delete(subscription) };
  }

  emit(eventName: string, payload?: unknown) {
    for (const subscription of [...this.listeners]) {
      if (subscription.eventName === eventName) subscription.listener(payload);
    }
  }
}

const configuredPlayers = new WeakSet<FakeVideoPlayer>();
const mountedPlayers = new Set<FakeVideoPlayer>();

export function getVideoPlayers(): FakeVideoPlayer[] {
  return [...mountedPlayers];
}

function useVideoPlayer(source: Source, setUp?: (player: FakeVideoPlayer) => void): FakeVideoPlayer {
  const sourceKey = JSON.stringify(source);
  const player = useMemo(() => new FakeVideoPlayer(JSON.parse(sourceKey)), [sourceKey]);
  if (!configuredPlayers.has(player)) {
    configuredPlayers.add(player);
    setUp?.(player);
  }
  useEffect(() => {
    mountedPlayers.add(player);
    return () => void mountedPlayers.delete(player);
  }, [player]);
  return player;
}

function VideoView(props: ViewProps) {
  return <View testID="video-view" {...props} />;
}

export const expoVideoMock = { useVideoPlayer, VideoView };
