import { encode } from 'jpeg-js';

export const DOOR_PHOTO_SIZE = { width: 450, height: 600 };

type Color = readonly [red: number, green: number, blue: number];

const SLAT_HEIGHT = 25;

function getPixelColor(x: number, y: number): Color {
  const isInside = (left: number, top: number, right: number, bottom: number): boolean =>
    x >= left && x < right && y >= top && y < bottom;
  if (isInside(312, 345, 345, 377)) return [226, 184, 74];
  if (isInside(280, 310, 380, 345)) return [196, 200, 206];
  if (isInside(60, 115, 390, 515)) return y % SLAT_HEIGHT < 4 ? [178, 84, 20] : [226, 118, 44];
  if (isInside(50, 105, 400, 515)) return [98, 103, 110];
  return y < 515 ? [214, 212, 206] : [130, 133, 138];
}

/** Draws a roll-up door with a latch and a padlock, as a JPEG. */
export function drawDoorPhoto(): Blob {
  const { width, height } = DOOR_PHOTO_SIZE;
  const data = Buffer.alloc(width * height * 4);
  for (let index = 0; index < width * height; index += 1) {
    data.set(getPixelColor(index % width, Math.floor(index / width)), index * 4);
  }
  return new Blob([new Uint8Array(encode({ width, height, data }, 85).data)], {
    type: 'image/jpeg',
  });
}
