import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide } from 'expo-splash-screen';

export interface Display {
  hideSplashScreen: () => void;
  /** The screen stays on until every acquired `tag` is released. */
  acquireWakeLock: (tag: string) => void;
  releaseWakeLock: (tag: string) => void;
}

export const display: Display = {
  hideSplashScreen: hide,
  // Both calls reject on Android when the activity has been destroyed.
  acquireWakeLock: (tag) => void activateKeepAwakeAsync(tag).catch(console.warn),
  releaseWakeLock: (tag) => void deactivateKeepAwake(tag).catch(console.warn),
};
