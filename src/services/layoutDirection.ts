import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export interface LayoutDirectionService {
  setRightToLeft(isRightToLeft: boolean): Promise<void>;
}

const PENDING_RELOAD_KEY = 'layoutDirection.pendingReload';

/** React Native fixes the direction at startup, so a change reloads the app. */
export const nativeLayoutDirection: LayoutDirectionService = {
  async setRightToLeft(isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    if (I18nManager.isRTL === isRightToLeft) {
      await AsyncStorage.removeItem(PENDING_RELOAD_KEY);
      return;
    }
    // The key prevents a reload loop in a host that ignores forceRTL.
    if (await AsyncStorage.getItem(PENDING_RELOAD_KEY)) return;
    await AsyncStorage.setItem(PENDING_RELOAD_KEY, 'true');
    await reloadAppAsync('Layout direction changed');
  },
};
