/** The application submitted from this phone: its status token and its last known state. */
import type { ApplicationReceipt } from '@moftah/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'application';

export async function loadApplication(): Promise<ApplicationReceipt | null> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
}

export async function saveApplication(application: ApplicationReceipt): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(application));
}

/** Deletes the stored application if it was submitted with email. */
export async function deleteApplication(email: string): Promise<void> {
  if ((await loadApplication())?.email === email) await AsyncStorage.removeItem(STORAGE_KEY);
}
