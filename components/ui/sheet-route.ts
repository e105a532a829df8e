import type { NativeStackNavigationOptions } from 'expo-router';

/** The options of a route that draws a `Sheet`. */
export const SHEET_ROUTE: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 200,
  headerShown: false,
  contentStyle: { backgroundColor: 'transparent' },
};
