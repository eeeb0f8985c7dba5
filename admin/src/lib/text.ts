/** Wraps text in Unicode isolates, so that Arabic in it does not reorder adjacent numbers. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

export function joinPhrases(...phrases: string[]): string {
  return phrases.map(isolateText).join(' · ');
}
