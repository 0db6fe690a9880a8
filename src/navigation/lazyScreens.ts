import type * as BlockedList from '@/screens/blocked/BlockedListScreen';
import type * as CourseDetail from '@/screens/courses/CourseDetailScreen';
import type * as Courses from '@/screens/courses/CoursesScreen';
import type * as ExerciseDetail from '@/screens/exercise/ExerciseDetailScreen';
import type * as MenuEditor from '@/screens/folder/MenuEditorScreen';
import type * as MyFolder from '@/screens/folder/MyFolderScreen';
import type * as History from '@/screens/history/HistoryScreen';
import type * as Player from '@/screens/player/PlayerScreen';
import type * as Search from '@/screens/search/SearchScreen';
import type * as About from '@/screens/settings/AboutScreen';
import type * as Licences from '@/screens/settings/LicencesScreen';
import type * as Settings from '@/screens/settings/SettingsScreen';

/** `getComponent` callbacks: a screen's modules are evaluated when it first opens, not at start-up. */
export const LAZY_SCREENS = {
  Search: () => (require('@/screens/search/SearchScreen') as typeof Search).SearchScreen,
  Courses: () => (require('@/screens/courses/CoursesScreen') as typeof Courses).CoursesScreen,
  MyFolder: () => (require('@/screens/folder/MyFolderScreen') as typeof MyFolder).MyFolderScreen,
  ExerciseDetail: () =>
    (require('@/screens/exercise/ExerciseDetailScreen') as typeof ExerciseDetail).ExerciseDetailScreen,
  CourseDetail: () => (require('@/screens/courses/CourseDetailScreen') as typeof CourseDetail).CourseDetailScreen,
  MenuEditor: () => (require('@/screens/folder/MenuEditorScreen') as typeof MenuEditor).MenuEditorScreen,
  Player: () => (require('@/screens/player/PlayerScreen') as typeof Player).PlayerScreen,
  History: () => (require('@/screens/history/HistoryScreen') as typeof History).HistoryScreen,
  BlockedList: () => (require('@/screens/blocked/BlockedListScreen') as typeof BlockedList).BlockedListScreen,
  Settings: () => (require('@/screens/settings/SettingsScreen') as typeof Settings).SettingsScreen,
  About: () => (require('@/screens/settings/AboutScreen') as typeof About).AboutScreen,
  Licences: () => (require('@/screens/settings/LicencesScreen') as typeof Licences).LicencesScreen,
};
