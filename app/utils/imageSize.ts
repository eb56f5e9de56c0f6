import type { ImageSize } from '@/platform/types';

/** Scales `size` down to fit `bounds`, keeping its aspect ratio. It never enlarges. */
export function fitWithin(size: ImageSize, bounds: ImageSize): ImageSize {
  const scale = Math.min(1, bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
