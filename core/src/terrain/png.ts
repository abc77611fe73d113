import { unzlibSync } from 'fflate';

// The PNG libraries on npm need Node's zlib or a Latin-1 TextDecoder, and Hermes has neither.

const SIGNATURE_LENGTH = 8;
const SIGNATURE_START = 0x89504e47;
/** The signature and the IHDR chunk. */
const HEADER_LENGTH = 33;
/** Bit depth 8, color type RGB, compression method 0, filter method 0. */
const RGB_8_BIT_FORMAT = 0x08020000;
const IDAT_CHUNK_TYPE = 0x49444154;
/** The length, type and checksum of a chunk. */
const CHUNK_OVERHEAD_LENGTH = 12;

const FILTER = { none: 0, sub: 1, up: 2, average: 3, paeth: 4 };

export const RGB_CHANNEL_COUNT = 3;

/** Decodes a non-interlaced 8-bit RGB PNG of `size` by `size` pixels, and refuses any other. */
export function decodeRgbPng(png: Uint8Array, size: number): Uint8Array {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  if (!hasExpectedHeader(view, size)) {
    throw new Error(`png must be a non-interlaced 8-bit RGB image of ${size}x${size} pixels`);
  }
  const rowLength = size * RGB_CHANNEL_COUNT;
  const scanlines = unzlibSync(joinImageChunks(png, view));
  if (scanlines.length !== size * (rowLength + 1)) {
    throw new Error(`png image data of ${scanlines.length} bytes does not fill ${size} rows`);
  }
  return reverseFilters(scanlines, rowLength, size);
}

function hasExpectedHeader(view: DataView, size: number): boolean {
  if (view.byteLength < HEADER_LENGTH || view.getUint32(0) !== SIGNATURE_START) return false;
  const width = view.getUint32(16);
  const height = view.getUint32(20);
  const format = view.getUint32(24);
  const isInterlaced = view.getUint8(28) !== 0;
  return width === size && height === size && format === RGB_8_BIT_FORMAT && !isInterlaced;
}

function joinImageChunks(png: Uint8Array, view: DataView): Uint8Array {
  const joined = new Uint8Array(png.length);
  let joinedLength = 0;
  let offset = SIGNATURE_LENGTH;
  while (offset + CHUNK_OVERHEAD_LENGTH <= png.length) {
    const dataLength = view.getUint32(offset);
    if (view.getUint32(offset + 4) === IDAT_CHUNK_TYPE) {
      const data = png.subarray(offset + 8, offset + 8 + dataLength);
      joined.set(data, joinedLength);
      joinedLength += data.length;
    }
    offset += dataLength + CHUNK_OVERHEAD_LENGTH;
  }
  return joined.subarray(0, joinedLength);
}

/** Each scanline is a filter type, then the differences from that filter's predictions. */
function reverseFilters(scanlines: Uint8Array, rowLength: number, rowCount: number): Uint8Array {
  const bytes = new Uint8Array(rowLength * rowCount);
  for (let row = 0; row < rowCount; row++) {
    const filter = scanlines[row * (rowLength + 1)] ?? FILTER.none;
    for (let column = 0; column < rowLength; column++) {
      const index = row * rowLength + column;
      const hasLeft = column >= RGB_CHANNEL_COUNT;
      const left = hasLeft ? (bytes[index - RGB_CHANNEL_COUNT] ?? 0) : 0;
      const up = row > 0 ? (bytes[index - rowLength] ?? 0) : 0;
      const upLeft = hasLeft && row > 0 ? (bytes[index - rowLength - RGB_CHANNEL_COUNT] ?? 0) : 0;
      bytes[index] = (scanlines[index + row + 1] ?? 0) + predictByte(filter, left, up, upLeft);
    }
  }
  return bytes;
}

function predictByte(filter: number, left: number, up: number, upLeft: number): number {
  switch (filter) {
    case FILTER.paeth:
      return predictPaeth(left, up, upLeft);
    case FILTER.up:
      return up;
    case FILTER.sub:
      return left;
    case FILTER.average:
      return (left + up) >> 1;
    case FILTER.none:
      return 0;
    default:
      throw new Error(`png filter type ${filter} is not defined`);
  }
}

function predictPaeth(left: number, up: number, upLeft: number): number {
  const estimate = left + up - upLeft;
  const leftError = Math.abs(estimate - left);
  const upError = Math.abs(estimate - up);
  const upLeftError = Math.abs(estimate - upLeft);
  if (leftError <= upError && leftError <= upLeftError) return left;
  return upError <= upLeftError ? up : upLeft;
}
