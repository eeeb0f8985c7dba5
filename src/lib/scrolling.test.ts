import { calculateRevealOffset } from './scrolling';

const VIEWPORT = { top: 100, height: 300 };

test.each([
  ['keeps the offset for a visible target', { top: 200, height: 70 }, 100],
  ['scrolls down to a target below the viewport', { top: 500, height: 70 }, 282],
  ['scrolls up to a target above the viewport', { top: 50, height: 70 }, 38],
  ['shows the top of a target taller than the viewport', { top: 500, height: 400 }, 488],
  ['does not scroll past the start of the content', { top: 4, height: 70 }, 0],
])('%s', (_name, target, expectedOffset) => {
  expect(calculateRevealOffset(target, VIEWPORT)).toBe(expectedOffset);
});
