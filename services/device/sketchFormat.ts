export const SKETCH_JPEG_QUALITY = 0.8;
const MAX_SIDE_PIXELS = 1600;

interface Size {
  width: number;
  height: number;
}

/** Scales the size down, never up, so that neither side exceeds MAX_SIDE_PIXELS. */
export function fitSketchSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
