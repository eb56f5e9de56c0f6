const WIDTH = 900;
const HEIGHT = 1200;
const DOOR = { left: 120, top: 230, width: 660, height: 800 };
const SLAT_HEIGHT = 50;
const DOOR_HUES = [24, 212, 12, 200];

type Context = CanvasRenderingContext2D;

function fillGradient(context: Context, area: typeof DOOR, colors: string[]): void {
  const gradient = context.createLinearGradient(0, area.top, 0, area.top + area.height);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  context.fillStyle = gradient;
  context.fillRect(area.left, area.top, area.width, area.height);
}

function drawCorridor(context: Context): void {
  const floorTop = DOOR.top + DOOR.height;
  fillGradient(context, { left: 0, top: 0, width: WIDTH, height: floorTop }, [
    '#e7e5e0',
    '#b9b7b2',
  ]);
  fillGradient(context, { left: 0, top: floorTop, width: WIDTH, height: 170 }, [
    '#63666b',
    '#94979b',
  ]);
  const frame = {
    left: DOOR.left - 20,
    top: DOOR.top - 20,
    width: DOOR.width + 40,
    height: DOOR.height + 20,
  };
  fillGradient(context, frame, ['#7b8087', '#4b4f55']);
}

function drawSlats(context: Context, hue: number): void {
  const colors = [56, 49, 47, 46, 33].map((lightness) => `hsl(${hue} 72% ${lightness}%)`);
  for (let top = DOOR.top; top < DOOR.top + DOOR.height; top += SLAT_HEIGHT) {
    fillGradient(context, { ...DOOR, top, height: SLAT_HEIGHT }, colors);
  }
  fillGradient(context, DOOR, ['#0004', '#0000', '#0000', '#0002']);
  fillGradient(context, { ...DOOR, top: DOOR.top + DOOR.height - 22, height: 22 }, [
    '#c9ccd1',
    '#55595e',
  ]);
}

function drawLatch(context: Context, lockColors: string[]): void {
  fillGradient(context, { left: 560, top: 620, width: 200, height: 80 }, ['#f1f2f4', '#9a9ea5']);
  fillGradient(context, { left: 590, top: 648, width: 200, height: 24 }, ['#8b9097', '#53575d']);
  lockColors.forEach((color, index) => {
    const left = 590 + index * 84;
    context.strokeStyle = '#3f4349';
    context.lineWidth = 10;
    context.beginPath();
    context.roundRect(left + 13, 660, 40, 90, 20);
    context.stroke();
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(left, 708, 66, 62, 10);
    context.fill();
  });
}

/** Draws a roll-up door whose color and locks depend on `index`, and returns it as a data URL. */
export function drawSampleImage(index: number): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('The browser provides no 2D canvas context');

  drawCorridor(context);
  drawSlats(context, DOOR_HUES[index % DOOR_HUES.length] ?? 0);
  drawLatch(context, index % 3 === 1 ? ['#e2b84a', '#b91c1c'] : ['#e2b84a']);
  return canvas.toDataURL('image/jpeg');
}
