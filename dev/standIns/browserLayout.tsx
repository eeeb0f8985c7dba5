/** Makes the browser preview lay out as a phone does; react-native-web ignores I18nManager. */
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';

import type { LayoutDirectionService } from '@/services/layoutDirection';
import { globalStyles } from '@/theme';

const DIRECTION_KEY = 'preview.direction';
const MIRRORED_ALIGNMENTS: Record<string, string> = { left: 'right', right: 'left' };

function getDirection(): string {
  return localStorage.getItem(DIRECTION_KEY) ?? 'ltr';
}

export const browserLayoutDirection: LayoutDirectionService = {
  async setRightToLeft(isRightToLeft) {
    const direction = isRightToLeft ? 'rtl' : 'ltr';
    if (direction === getDirection()) return;
    localStorage.setItem(DIRECTION_KEY, direction);
    window.location.reload();
  },
};

/** Returns CSS that mirrors the left and right text alignment of StyleSheet styles in Arabic. */
function buildMirroredAlignmentCss(): string {
  return [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSStyleRule)
    .filter((rule) => rule.style.textAlign in MIRRORED_ALIGNMENTS)
    .map(
      ({ selectorText, style }) =>
        `html[dir=rtl] ${selectorText} { text-align: ${MIRRORED_ALIGNMENTS[style.textAlign]} }`,
    )
    .join('\n');
}

export function BrowserFrame({ children }: PropsWithChildren): ReactNode {
  useLayoutEffect(() => {
    const styleElement = document.createElement('style');
    styleElement.textContent = `
      input, textarea { min-width: 0; outline: none }
      ${buildMirroredAlignmentCss()}`;
    document.head.append(styleElement);
    document.dir = getDirection();
    return () => styleElement.remove();
  }, []);

  const webProps = { dir: getDirection() };
  return (
    <View style={globalStyles.fill} {...webProps}>
      {children}
    </View>
  );
}
