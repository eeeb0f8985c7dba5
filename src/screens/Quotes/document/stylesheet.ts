import { colors } from '@/theme/colors';

// A4 at 96 pixels per inch. iOS prints at another density, and scales this width to the paper.
const PAGE_WIDTH = 793;
// Less than A4's 1,122, so that rounding never adds an empty page.
const PAGE_HEIGHT = 1_116;
const PREVIEW_MARGIN = 32;

export const VIEWPORT_WIDTH = PAGE_WIDTH + 2 * PREVIEW_MARGIN;

export function buildFontFace(dataUri: string | undefined, weight: number): string {
  return dataUri
    ? `@font-face { font-family: Plex; font-weight: ${weight}; font-display: swap; src: url("${dataUri}"); }`
    : '';
}

export const STYLESHEET = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 12px/18px Plex, sans-serif; color: ${colors.text.primary}; overflow-wrap: anywhere; }
h1 { font-size: 26px; line-height: 34px; }
h2 { font-size: 16px; line-height: 22px; }
.secondary { color: ${colors.text.secondary}; }
.overline { font-size: 11px; font-weight: 700; }
[dir=ltr] .overline { font-size: 10px; text-transform: uppercase; letter-spacing: 0.6px; }
.row { display: flex; align-items: center; justify-content: space-between; gap: 24px; }

.page {
  display: flex; flex-direction: column; gap: 10px; padding: 36px 44px 26px;
  width: ${PAGE_WIDTH}px; min-height: ${PAGE_HEIGHT}px; background: ${colors.background.surface};
}
.page + .page { page-break-before: always; }
@media screen {
  html { background: ${colors.background.track}; }
  .page { margin: ${PREVIEW_MARGIN}px auto; border-radius: 12px; }
}

header { margin-bottom: 6px; }
header.compact h2, header.compact p { font-size: 11px; line-height: 14px; }
.brand { display: flex; flex: 1 1 auto; align-items: center; gap: 12px; min-width: 40%; }
.logo { flex: none; height: 52px; max-width: 130px; object-fit: contain; }
.initials {
  flex: none; width: 48px; border-radius: 10px; text-align: center;
  font-size: 17px; font-weight: 700; line-height: 48px;
  color: ${colors.text.inverse}; background: ${colors.background.inverse};
}
.phone { white-space: nowrap; }
.recipient { flex: 1 1 auto; min-width: 30%; text-align: end; }

.hero {
  position: relative; display: flex; flex: 1; align-items: flex-end; overflow: hidden;
  max-height: 640px; padding: 14px; border-radius: 14px; background: ${colors.background.inverse};
}
.hero img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: cover; }
.hero figcaption {
  position: relative; padding: 6px 14px 10px; border-radius: 10px;
  color: ${colors.text.inverse}; background: ${colors.background.inverse};
}
.hero.without-photo { flex: none; padding-top: 40px; }

.facts { display: flex; gap: 8px; }
.fact {
  flex: 1; padding: 9px 6px 7px; border: 1px solid ${colors.border.default}; border-radius: 10px;
  text-align: center; background: ${colors.background.screen};
}
.fact svg {
  display: block; width: 18px; height: 18px; margin: 0 auto 3px; fill: none;
  stroke: ${colors.primary.default}; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
}
.fact strong, .details strong { display: block; font-size: 13px; }

.amounts {
  display: flex; gap: 16px; padding: 13px 20px; border-radius: 12px;
  color: ${colors.text.inverseSecondary}; background: ${colors.primary.default};
}
.amounts div { flex: 1; }
.amounts strong { font-size: 23px; line-height: 32px; white-space: nowrap; color: ${colors.text.inverse}; }
.details { display: grid; grid-template-columns: repeat(4, 1fr); gap: 8px 16px; padding: 2px 20px; }

.schedule-title { margin-top: 4px; }
.tables { display: flex; align-items: flex-start; gap: 24px; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; white-space: nowrap; }
th, td { height: 23px; padding: 0 10px; text-align: start; }
th { color: ${colors.text.onTint}; background: ${colors.background.subtle}; }
td { border-bottom: 1px solid ${colors.border.light}; }
th:first-child { width: 36%; }
th:last-child, td:last-child { text-align: end; }
.instalment td:first-child { color: ${colors.text.secondary}; }
.highlighted { font-weight: 700; color: ${colors.text.brand}; background: ${colors.primary.tint}; }
.total { padding: 5px 10px 0; border-top: 2px solid ${colors.text.primary}; font-size: 13px; font-weight: 700; }

footer { margin-top: auto; padding-top: 4px; font-size: 10.5px; line-height: 15px; }
footer p:last-child { flex: none; }
`;
