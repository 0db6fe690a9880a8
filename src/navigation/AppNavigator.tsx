import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement } from 'react';

import { HomeScreen } from '@/screens/home/HomeScreen';
import { useReducedMotion } from '@/theme/reducedMotion';
import { useTheme, type Theme } from '@/theme/theme';

import { LAZY_SCREENS } from './lazyScreens';
import { preloadScreens } from './preloadScreens';
import type { RootStackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" getComponent={LAZY_SCREENS.Search} />
      <Tab.Screen name="Courses" getComponent={LAZY_SCREENS.Courses} />
      <Tab.Screen name="MyFolder" getComponent={LAZY_SCREENS.MyFolder} />
    </Tab.Navigator>
  );
}

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function AppNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isReducedMotion = useReducedMotion();
  useEffect(() => preloadScreens(), []);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: isReducedMotion ? 'none' : 'default' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ExerciseDetail" getComponent={LAZY_SCREENS.ExerciseDetail} />
        <Stack.Screen name="CourseDetail" getComponent={LAZY_SCREENS.CourseDetail} />
        <Stack.Screen name="MenuEditor" getComponent={LAZY_SCREENS.MenuEditor} />
        <Stack.Screen
          name="Player"
          getComponent={LAZY_SCREENS.Player}
          options={{ gestureEnabled: false, animation: isReducedMotion ? 'none' : 'fade' }}
        />
        <Stack.Screen name="History" getComponent={LAZY_SCREENS.History} />
        <Stack.Screen name="BlockedList" getComponent={LAZY_SCREENS.BlockedList} />
        <Stack.Screen name="Settings" getComponent={LAZY_SCREENS.Settings} />
        <Stack.Screen name="About" getComponent={LAZY_SCREENS.About} />
        <Stack.Screen name="Licences" getComponent={LAZY_SCREENS.Licences} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
