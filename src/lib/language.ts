import { type Language, type MemberProfile, updateLanguage } from '@moftah/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosRequestConfig } from 'axios';
import { getLocales } from 'expo-localization';

import { i18n, isRightToLeft } from '@/i18n';
import type { LayoutDirectionService } from '@/services/layoutDirection';

const STORAGE_KEY = 'language';

/** Each name is in its own language, so that it is readable whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ar: 'العربية' };

export function getAppLanguage(): Language {
  return i18n.language === 'ar' ? 'ar' : 'en';
}

/** Applies the language chosen on this phone, or else the phone's own. */
export async function restoreLanguage(layoutDirection: LayoutDirectionService): Promise<void> {
  const languageCode = (await AsyncStorage.getItem(STORAGE_KEY)) ?? getLocales()[0].languageCode;
  await i18n.changeLanguage(languageCode === 'ar' ? 'ar' : 'en');
  await layoutDirection.setRightToLeft(isRightToLeft());
}

/** Stores and applies language. A change of direction restarts the app. */
export async function switchLanguage(
  language: Language,
  layoutDirection: LayoutDirectionService,
): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, language);
  await restoreLanguage(layoutDirection);
}

/** Makes the app's language that of the member's mail and notifications. */
export async function reportAppLanguage(
  member: MemberProfile,
  requestOptions: AxiosRequestConfig,
): Promise<MemberProfile> {
  const language = getAppLanguage();
  return member.language === language ? member : updateLanguage({ language }, requestOptions);
}
