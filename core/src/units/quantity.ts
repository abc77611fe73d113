/** A formatted figure with its unit kept apart, so that each can have its own text style. */
export interface Quantity {
  value: string;
  unit: string;
}

export function formatNumber(value: number, fractionDigitCount = 0): string {
  // Adding 0 turns a rounded -0 into 0.
  const roundedValue = Number(value.toFixed(fractionDigitCount)) + 0;
  return roundedValue.toLocaleString('en-US', {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}
