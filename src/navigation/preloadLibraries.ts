/** The libraries that Home does not need and that take longest to evaluate, in the order of likely use. */
const LIBRARY_LOADERS: readonly (() => unknown)[] = [
  (): unknown => require('expo-video'),
  (): unknown => require('@shopify/flash-list'),
  (): unknown => require('react-native-reanimated'),
  (): unknown => require('react-native-svg'),
  (): unknown => require('react-native-gesture-handler'),
  (): unknown => require('react-native-draggable-flatlist'),
];

/** Evaluates one library in each idle period, so that no screen waits for it. Returns the function that stops it. */
export function preloadLibraries(): () => void {
  const pendingLoaders = [...LIBRARY_LOADERS];
  let requestId = requestIdleCallback(loadNextLibrary);

  function loadNextLibrary(): void {
    pendingLoaders.shift()?.();
    if (pendingLoaders.length > 0) requestId = requestIdleCallback(loadNextLibrary);
  }

  return () => cancelIdleCallback(requestId);
}
