/** Markup that the html tag inserts without escaping. */
export class SafeHtml {
  constructor(readonly source: string) {}
}

type HtmlValue = SafeHtml | string | number | null | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return String(value ?? '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, in text and in quoted attributes. */
export function html(fragments: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(String.raw({ raw: fragments }, ...values.map(serializeValue)));
}
