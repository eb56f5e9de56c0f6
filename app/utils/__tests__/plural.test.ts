import { formatCount } from '../plural';

describe('formatCount', () => {
  it.each([
    [0, '0 units'],
    [1, '1 unit'],
    [612, '612 units'],
    [6000, '6,000 units'],
  ])('formats %i as %s', (count, expected) => {
    expect(formatCount(count, 'unit')).toBe(expected);
  });

  it('uses the given plural', () => {
    expect(formatCount(2, 'facility', 'facilities')).toBe('2 facilities');
  });
});
