const DECIMAL = /^[-+]?(\d+(\.\d*)?|\.\d+)$/;

/** A number as a student types it, with a point or a comma. Anything else gives NaN. */
export function parseTypedNumber(text: string): number {
  const plain = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL.test(plain) ? Number(plain) : NaN;
}
