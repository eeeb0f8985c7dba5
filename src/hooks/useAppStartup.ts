import { httpClient } from '@moftah/api-client';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { restoreLanguage } from '@/lib/language';
import type { AppServices } from '@/services/types';
import { fontAssets } from '@/theme';

/** Returns true once the API's address, the fonts and the language are set. */
export function useAppStartup({ apiUrl, layoutDirection }: AppServices): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    httpClient.defaults.baseURL = apiUrl;
    // If either step fails, the app is still usable with system fonts or in English.
    void Promise.allSettled([loadFonts(fontAssets), restoreLanguage(layoutDirection)]).then(() =>
      setIsReady(true),
    );
  }, [apiUrl, layoutDirection]);

  return isReady;
}
