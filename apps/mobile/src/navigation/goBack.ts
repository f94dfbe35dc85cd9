import { router, type Href } from 'expo-router';

/** A page opened from a link has no history, and goes to its parent instead. */
export const goBack = (parent: Href) =>
  router.canGoBack() ? router.back() : router.replace(parent);
