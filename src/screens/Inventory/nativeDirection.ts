import { I18nManager, type ViewStyle } from 'react-native';

/** Lays out a component in the direction from which it computes its offsets. */
export const nativeDirectionStyle: ViewStyle = { direction: I18nManager.isRTL ? 'rtl' : 'ltr' };
