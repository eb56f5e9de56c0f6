import { fitWithin } from '../imageSize';

it.each([
  [3024, 4032, 1536, 2048],
  [4032, 3024, 2048, 1536],
  [800, 600, 800, 600],
  [2048, 2048, 2048, 2048],
  [20000, 2, 2048, 1],
])('fits %i×%i within 2,048 px as %i×%i', (width, height, expectedWidth, expectedHeight) => {
  expect(fitWithin({ width, height }, { width: 2048, height: 2048 })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
