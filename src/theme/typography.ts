import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';

/** One family per weight: Android does not select a loaded font file by `fontWeight`. */
export const fontFamilies = {
  regular: 'IBMPlexSansArabic_400Regular',
  medium: 'IBMPlexSansArabic_500Medium',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
} as const;

export const fontAssets = {
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic_600SemiBold,
  IBMPlexSansArabic_700Bold,
};

export const MAX_FONT_SCALE = 1.6;
/** The phone's font scale enlarges no text past this size, at which a price still fits one line. */
export const MAX_FONT_SIZE = 36;

/**
 * Arabic letters reach from 0.46 em below the baseline to 0.93 em above it. Phones clip text to its
 * lines, so at the line heights of `typography` Android would cut off the dots of a final ي.
 */
export const ARABIC_LINE_HEIGHT_RATIO = 1.58;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 42 },
  amount: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 28 },
  header: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 16 },
} as const;

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = keyof typeof typography;
