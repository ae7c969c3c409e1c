import { openSettings, openURL } from 'expo-linking';

export interface SystemLinks {
  /** Opens this app's page in the phone's settings, where a refused permission can be granted. */
  openAppSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<unknown>;
}

export const systemLinks: SystemLinks = { openAppSettings: openSettings, openUrl: openURL };
