const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/**
 * Reads a number as people type one: with a decimal point or comma, any dash for a minus, and spaces anywhere.
 * In a field for whole numbers, "8,192" and "8.192" are thousands.
 */
export function parseNumber(text: string, whole = false): number | undefined {
  const compact = text.replace(/\s/g, '').replace(/[−–—]/g, '-');
  const grouped = whole && /^[+-]?[1-9]\d{0,2}([.,]\d{3})+$/.test(compact);
  const plain = grouped ? compact.replace(/[.,]/g, '') : compact.replace(',', '.');
  const value = Number(plain);
  return NUMBER.test(plain) && Number.isFinite(value) ? value : undefined;
}

/** Short enough for a field: about five digits, without trailing zeros. */
export function formatNumber(value: number): string {
  const size = Math.abs(value);
  // What is left of a zero after a rotation.
  if (size < 1e-12) return '0';
  if (size < 1e-4 || size >= 1e10) return Number(value.toPrecision(2)).toExponential();
  return String(Number(size < 1 ? value.toFixed(4) : size < 1e4 ? value.toPrecision(5) : value.toFixed(0)));
}

/** The nearest multiple of `step`, without binary noise such as 0.30000000000000004. */
export const roundToStep = (value: number, step: number): number =>
  Number((Math.round(value / step) * step).toPrecision(12));

/** "1 layer", "3 layers". */
export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;
