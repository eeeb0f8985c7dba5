import type { QuoteSummary } from '@moftah/api-client';

export function formatQuoteNumber({ number }: Pick<QuoteSummary, 'number'>): string {
  return `Q-${number}`;
}
