import { type Href, router } from 'expo-router';

const TABS = ['/', '/peers', '/groups'];

/** The tabs lie beneath every other screen, so one is reached by going back and not by stacking a second set. */
export function openPlace(path: string) {
  if (TABS.includes(path) && router.canDismiss()) router.dismissTo(path as Href);
  else router.navigate(path as Href);
}
