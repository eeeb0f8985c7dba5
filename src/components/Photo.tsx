import { Image } from 'expo-image';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { resolveMediaUrl } from '@/lib/mediaUrl';
import { colors, radius } from '@/theme';

import { Icon } from './Icon';

interface PhotoProps extends PropsWithChildren {
  url: string | null | undefined;
  style: StyleProp<ViewStyle>;
}

/** A project photo over a placeholder, which shows while the photo loads or if there is none. */
export function Photo({ url, style, children }: PhotoProps): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Icon icon={BuildingComplex} size={26} color={colors.primary.soft} />
      </View>
      {url ? <Image source={resolveMediaUrl(url)} style={StyleSheet.absoluteFill} /> : null}
      {children}
    </View>
  );
}

export function Thumbnail({ url, size = 52 }: { url: string | null; size?: number }): ReactNode {
  return <Photo url={url} style={{ width: size, height: size, borderRadius: radius.thumbnail }} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.primary.light },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
