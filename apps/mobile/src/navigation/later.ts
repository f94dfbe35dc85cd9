import { lazy, type ComponentType } from 'react';
import { DownloadFailedScreen } from './DownloadFailedScreen';

/**
 * A screen that the console's first load leaves out. They all come in one download, because Metro
 * puts whatever two downloads share back into the first.
 */
export const later = (name: keyof typeof import('./laterScreens')) =>
  lazy<ComponentType>(() =>
    import('./laterScreens').then(
      (screens) => ({ default: screens[name] }),
      () => ({ default: DownloadFailedScreen }),
    ),
  );
