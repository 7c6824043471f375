import type { Rounding } from '../../types/records';

/** Exactly `units / scale`, where the scale is a power of ten: 3.7 is 37 / 10. */
export interface Decimal {
  units: bigint;
  scale: bigint;
}

export const ZERO: Decimal = { units: 0n, scale: 1n };
export const ONE: Decimal = { units: 1n, scale: 1n };

function powerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(Math.max(exponent, 0))}`);
}

/** The decimal that a number prints as, rather than the binary fraction that holds it. */
export function decimalOf(value: number): Decimal {
  if (Number.isSafeInteger(value)) return { units: BigInt(value), scale: 1n };
  const [mantissa = '', exponent = '0'] = String(value).split('e');
  const [whole = '', fraction = ''] = mantissa.split('.');
  const places = fraction.length - Number(exponent);
  return { units: BigInt(whole + fraction) * powerOfTen(-places), scale: powerOfTen(places) };
}

export function numberOf({ units, scale }: Decimal): number {
  return Number(units) / Number(scale);
}

export function plus(a: Decimal, b: Decimal): Decimal {
  if (a.scale < b.scale) return plus(b, a);
  return { units: a.units + b.units * (a.scale / b.scale), scale: a.scale };
}

export function exactSum(values: readonly number[]): Decimal {
  return values.map(decimalOf).reduce(plus, ZERO);
}

export function minus(a: Decimal, b: Decimal): Decimal {
  return plus(a, { units: -b.units, scale: b.scale });
}

export function times(a: Decimal, b: Decimal): Decimal {
  return { units: a.units * b.units, scale: a.scale * b.scale };
}

export function isPositive({ units }: Decimal): boolean {
  return units > 0n;
}

/** Divides by a positive divisor, to a fixed number of decimals. No figure reads below zero. */
export function quotientText(
  dividend: Decimal,
  divisor: Decimal,
  { decimals, rounding }: { decimals: number; rounding: Rounding | 'up' },
): string {
  const top = isPositive(dividend) ? dividend.units * divisor.scale * powerOfTen(decimals) : 0n;
  const bottom = divisor.units * dividend.scale;
  const nudge = { truncate: 0n, 'half-up': bottom / 2n, up: bottom - 1n }[rounding];
  const digits = String((top + nudge) / bottom).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}
