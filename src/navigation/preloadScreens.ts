import { LAZY_SCREENS } from './lazyScreens';

/** In the order of likely use. A heavy library has its own turn before the screen that needs it. */
const MODULE_LOADERS: readonly (() => unknown)[] = [
  (): unknown => require('expo-video'),
  (): unknown => require('react-native-reanimated'),
  (): unknown => require('react-native-svg'),
  (): unknown => require('uuid'),
  LAZY_SCREENS.Player,
  (): unknown => require('@shopify/flash-list'),
  LAZY_SCREENS.CourseDetail,
  LAZY_SCREENS.Search,
  LAZY_SCREENS.Courses,
  LAZY_SCREENS.ExerciseDetail,
  (): unknown => require('react-native-gesture-handler'),
  (): unknown => require('react-native-draggable-flatlist'),
  LAZY_SCREENS.MyFolder,
  LAZY_SCREENS.MenuEditor,
  LAZY_SCREENS.History,
  LAZY_SCREENS.Settings,
  LAZY_SCREENS.BlockedList,
];

/** Evaluates one module in each idle period, so that no screen waits for it. Returns the function that stops it. */
export function preloadScreens(): () => void {
  const pendingLoaders = [...MODULE_LOADERS];
  let requestId = requestIdleCallback(loadNextModule);

  function loadNextModule(): void {
    pendingLoaders.shift()?.();
    if (pendingLoaders.length > 0) requestId = requestIdleCallback(loadNextModule);
  }

  return () => cancelIdleCallback(requestId);
}
