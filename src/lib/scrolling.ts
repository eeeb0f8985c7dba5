const TARGET_MARGIN = 12;

interface VerticalRange {
  top: number;
  height: number;
}

/** Returns the offset nearest to viewport.top that shows target, or its top if it is too tall. */
export function calculateRevealOffset(target: VerticalRange, viewport: VerticalRange): number {
  const minOffset = target.top + target.height + TARGET_MARGIN - viewport.height;
  const maxOffset = Math.max(target.top - TARGET_MARGIN, 0);
  return Math.min(Math.max(viewport.top, minOffset), maxOffset);
}
