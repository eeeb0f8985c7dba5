/**
 * Spaces out the presentation and dismissal of native modals.
 *
 * iOS finishes both asynchronously, even without an animation, and drops a request that overlaps
 * another. React Native does not retry it: a modal never opens, or an empty one blocks every touch.
 * An unmounted Modal reports no onDismiss, so the end of a transition is estimated.
 */
import { Platform } from 'react-native';

const TRANSITION_DURATION_MS = Platform.OS === 'ios' ? 100 : 0;

let transitionEndTime = 0;

/** Records a transition that starts now. */
export function recordModalTransition(): void {
  transitionEndTime = performance.now() + TRANSITION_DURATION_MS;
}

/** Calls callback as soon as no transition is in progress. Returns a function that cancels it. */
export function runAfterModalTransition(callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runWhenIdle(): void {
    const remainingMs = transitionEndTime - performance.now();
    if (remainingMs > 0) timer = setTimeout(runWhenIdle, remainingMs);
    else callback();
  }

  runWhenIdle();
  return () => clearTimeout(timer);
}
