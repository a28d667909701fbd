import { router } from 'expo-router';

/** A screen opened from a link has nothing behind it, so it goes Home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
