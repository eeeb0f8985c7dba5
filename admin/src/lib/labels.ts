import type { Tone } from '../theme';

export interface Label {
  text: string;
  tone?: Tone;
}

export type Labels<Value extends string> = Record<Value, Label>;

export interface Option {
  value: string;
  label: string;
  description?: string;
}

export function listOptions(labels: Labels<string>): Option[] {
  return Object.entries(labels).map(([value, { text }]) => ({ value, label: text }));
}
