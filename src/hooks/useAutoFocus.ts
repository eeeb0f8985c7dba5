import { type RefObject, useEffect } from 'react';
import { Platform, type TextInput } from 'react-native';

// The window of an Android modal is not focusable while it attaches, and reports no event when it is.
const ANDROID_FOCUS_DELAY_MS = 250;

/** Returns the `autoFocus` prop of inputRef. Android would open no keyboard for it in a modal. */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, isEnabled: boolean): boolean {
  const isDelayed = isEnabled && Platform.OS === 'android';

  useEffect(() => {
    if (!isDelayed) return;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef, isDelayed]);

  return isEnabled && !isDelayed;
}
