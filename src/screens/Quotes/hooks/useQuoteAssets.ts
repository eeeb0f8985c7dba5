import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { resolveMediaUrl } from '@/lib/mediaUrl';
import type { ImageEncoding } from '@/services/documents';
import { fontAssets } from '@/theme';

import type { QuoteAssets } from '../document/sections';

// A PDF embeds a JPEG as it is, but expands the server's WebP to a bitmap of several megabytes.
const PHOTO_ENCODING: ImageEncoding = { format: 'jpeg', maxEdgePixels: 1_600 };
const LOGO_ENCODING: ImageEncoding = { format: 'png', maxEdgePixels: 400 };
// Assets are immutable, and a bundled font or a cached image is readable offline.
const ASSET_QUERY_OPTIONS = { staleTime: Infinity, networkMode: 'always', retry: false } as const;

interface QuoteAssetsState {
  /** Undefined until every asset has loaded or failed. */
  assets: QuoteAssets | undefined;
  /** Set if an asset failed to load. */
  retryAssets: (() => void) | undefined;
}

function useFontDataUri(fontName: keyof typeof fontAssets): UseQueryResult<string> {
  const { documents } = useServices();
  return useQuery({
    queryKey: ['documentAssets', fontName],
    queryFn: () => documents.readFont(fontAssets[fontName]),
    ...ASSET_QUERY_OPTIONS,
  });
}

function useImageDataUri(url: string | null, encoding: ImageEncoding): UseQueryResult<string> {
  const { documents } = useServices();
  return useQuery({
    queryKey: ['documentAssets', url, encoding],
    queryFn: url ? () => documents.readImage(resolveMediaUrl(url), encoding) : skipToken,
    ...ASSET_QUERY_OPTIONS,
  });
}

export function useQuoteAssets(photoUrl: string | null, logoUrl: string | null): QuoteAssetsState {
  const regularFont = useFontDataUri('IBMPlexSansArabic_400Regular');
  const boldFont = useFontDataUri('IBMPlexSansArabic_700Bold');
  const photo = useImageDataUri(photoUrl, PHOTO_ENCODING);
  const logo = useImageDataUri(logoUrl, LOGO_ENCODING);
  const assets = useMemo(
    () => ({
      regularFont: regularFont.data,
      boldFont: boldFont.data,
      photo: photo.data,
      logo: logo.data,
    }),
    [regularFont.data, boldFont.data, photo.data, logo.data],
  );
  const queries = [regularFont, boldFont, photo, logo];
  const failedQueries = queries.filter((query) => query.isError);

  function retryAssets(): void {
    for (const query of failedQueries) void query.refetch();
  }

  return {
    assets: queries.some((query) => query.isLoading) ? undefined : assets,
    retryAssets: failedQueries.length > 0 ? retryAssets : undefined,
  };
}
