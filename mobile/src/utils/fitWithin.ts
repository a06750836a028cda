export type Size = { width: number; height: number };

/** Bounds the area and not the longer side, which would make a long till receipt unreadable. */
export function fitWithin({ width, height }: Size, maxPixels: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
