import { getDataView } from './wav';

const SIZE_PIXELS = 96;
const HEADER_BYTES = 26;

/** Returns red, green and blue for coordinates from 0 to 1: hills under an evening sky. */
function getPixelColor(x: number, y: number): number[] {
  if (y > 0.8 + 0.05 * Math.sin(5 * x + 3)) return [34, 36, 62];
  if (y > 0.66 + 0.06 * Math.sin(6 * x)) return [68, 58, 98];
  if (Math.hypot(x - 0.64, y - 0.5) < 0.11) return [255, 228, 170];
  return [70 + 260 * y, 84 + 110 * y, 150 - 40 * y].map((value) => Math.min(value, 255));
}

/** Returns a BMP file. Browsers identify an image by its content, whatever the extension. */
export function createFakeThumbnail(): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + SIZE_PIXELS * SIZE_PIXELS * 3);
  const view = getDataView(bytes);
  bytes.set([0x42, 0x4d]);
  view.setUint32(2, bytes.length, true);
  view.setUint32(10, HEADER_BYTES, true);
  // BITMAPCOREHEADER: its size, width, height, plane count and bits per pixel.
  view.setUint32(14, 12, true);
  view.setUint16(18, SIZE_PIXELS, true);
  view.setUint16(20, SIZE_PIXELS, true);
  view.setUint16(22, 1, true);
  view.setUint16(24, 24, true);
  // Rows run from the bottom up, and pixels are blue, green, red.
  for (let index = 0; index < SIZE_PIXELS * SIZE_PIXELS; index++) {
    const x = (index % SIZE_PIXELS) / SIZE_PIXELS;
    const y = 1 - Math.floor(index / SIZE_PIXELS) / SIZE_PIXELS;
    bytes.set(getPixelColor(x, y).reverse(), HEADER_BYTES + index * 3);
  }
  return bytes;
}
