import { memoize } from 'es-toolkit';

/** A formatted figure with its unit kept apart, so that each can have its own text style. */
export interface Quantity {
  value: string;
  unit: string;
}

/** On Hermes, `toLocaleString` builds a native formatter for each call. */
const getNumberFormat = memoize(
  (fractionDigitCount: number) =>
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    }),
);

export function formatNumber(value: number, fractionDigitCount = 0): string {
  // Adding 0 turns a rounded -0 into 0.
  const roundedValue = Number(value.toFixed(fractionDigitCount)) + 0;
  return getNumberFormat(fractionDigitCount).format(roundedValue);
}

/** For example `1 trail` or `1,204 trails`. `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}
