export type Values = Record<string, string | number | readonly number[] | undefined>;

/** XML has no way to write most control characters, so they become spaces. */
function escaped(text: string): string {
  return text
    .replace(/[<>&"\t\n\r\u00a0\u200b\ufeff“”„″]/g, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/[\u0000-\u001f\ufffe\uffff]/g, ' ');
}

export function startTag(name: string, values: Values, isEmpty = false): string {
  const attributes = Object.entries(values).flatMap(([key, value]) =>
    value === undefined ? [] : ` ${key}="${escaped([value].flat().join(' '))}"`,
  );
  return `<${name}${attributes.join('')}${isEmpty ? '/' : ''}>`;
}
