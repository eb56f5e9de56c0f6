import * as fc from 'fast-check';

import { cleanSingleLine, cleanText, countCodePoints, getLengthError, truncateText } from '../text';

const anyCodeUnits = fc.string({
  unit: fc
    .oneof(fc.integer({ min: 0, max: 0x7f }), fc.integer({ min: 0xd800, max: 0xdfff }))
    .map((codeUnit) => String.fromCharCode(codeUnit)),
});

describe('cleanText', () => {
  it.each([
    ['a dictation placeholder', 'door bent \uFFFC', 'door bent'],
    ['U+0000', 'door\u0000 bent', 'door bent'],
    ['a lone high surrogate', 'door bent\uD83D', 'door bent'],
    ['a lone low surrogate', '\uDD12door bent', 'door bent'],
    ['carriage returns', 'door\r\nbent\rlatch', 'door\nbent\nlatch'],
    ['text without a visible character', ' \u200B\u00A0\n', ''],
  ])('removes %s', (_name, input, expected) => {
    expect(cleanText(input)).toBe(expected);
  });

  it.each(['🔒 candado dañado', '👨‍🔧 on site', '<script> =1+1 50%', 'one\n\n\ttwo'])(
    'keeps %j',
    (input) => {
      expect(cleanText(input)).toBe(input);
    },
  );

  it('always returns well-formed UTF-16', () => {
    fc.assert(
      fc.property(anyCodeUnits, (input) => cleanText(input).isWellFormed()),
      { seed: 1 },
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(anyCodeUnits, (input) => cleanText(cleanText(input)) === cleanText(input)),
      { seed: 1 },
    );
  });
});

it('cleanSingleLine joins pasted lines with one space', () => {
  expect(cleanSingleLine(' Replace \r\n\tlatch ')).toBe('Replace latch');
});

it('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('a🔒')).toBe(2);
});

it('truncateText does not split a surrogate pair', () => {
  expect(truncateText('🔒🔒🔒🔒', 3)).toBe('🔒🔒…');
});

describe('getLengthError', () => {
  it('accepts 2,000 emoji', () => {
    expect(getLengthError('🔒'.repeat(2000), 2000)).toBeUndefined();
  });

  it('names the excess of 2,001 emoji', () => {
    expect(getLengthError('🔒'.repeat(2001), 2000)).toBe(
      'The limit is 2,000 characters. Remove 1.',
    );
  });
});
