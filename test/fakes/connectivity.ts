import { act } from '@testing-library/react-native';

export function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    isOnline: () => isOnline,
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      act(() => listeners.forEach((listener) => listener(value)));
    },
  };
}
