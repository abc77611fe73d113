import { formatNumber, formatQuantity, type Quantity } from './quantity';

/** Decimal, as in the storage settings of both phones. */
export const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

/** Below this many megabytes or gigabytes, a whole number is too coarse. */
const MIN_WHOLE_NUMBER_SIZE = 10;
const MIN_DISPLAYED_SIZE = 0.1;

/** Megabytes or gigabytes. Only an empty size reads as zero. */
export function toDataSizeQuantity(sizeBytes: number): Quantity {
  if (sizeBytes === 0) return { value: '0', unit: 'MB' };
  const isLarge = sizeBytes >= BYTES_PER_GIGABYTE;
  const size = sizeBytes / (isLarge ? BYTES_PER_GIGABYTE : BYTES_PER_MEGABYTE);
  return {
    value: formatNumber(Math.max(size, MIN_DISPLAYED_SIZE), size < MIN_WHOLE_NUMBER_SIZE ? 1 : 0),
    unit: isLarge ? 'GB' : 'MB',
  };
}

export function formatDataSize(sizeBytes: number): string {
  return formatQuantity(toDataSizeQuantity(sizeBytes));
}
