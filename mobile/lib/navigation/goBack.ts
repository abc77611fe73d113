import { router } from 'expo-router';

/** Leaves the current screen. One opened from a link or notification has the Map behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
