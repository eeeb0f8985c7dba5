import * as Updates from 'expo-updates';

export interface AppUpdateService {
  /** Downloads a newer update or a rollback. Returns whether a restart would apply one. */
  downloadUpdate(): Promise<boolean>;
  restartApp(): Promise<void>;
}

export const expoAppUpdates: AppUpdateService = {
  async downloadUpdate() {
    if (!Updates.isEnabled) return false;
    const { isNew, isRollBackToEmbedded } = await Updates.fetchUpdateAsync();
    return isNew || isRollBackToEmbedded;
  },
  restartApp: () => Updates.reloadAsync(),
};
