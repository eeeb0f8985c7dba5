import * as Linking from 'expo-linking';

export interface LinkService {
  /** Rejects if no installed app handles url. */
  openUrl(url: string): Promise<unknown>;
  openSettings(): Promise<void>;
}

export const expoLinks: LinkService = {
  openUrl: Linking.openURL,
  openSettings: Linking.openSettings,
};
