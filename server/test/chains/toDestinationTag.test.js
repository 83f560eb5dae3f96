import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toDestinationTag } from '../../src/chains/xrp/toDestinationTag.js';

const ISSUED_TAGS = Array.from({ length: 100_000 }, (_, addressIndex) =>
  toDestinationTag(addressIndex),
);

test('a tag with one wrong digit is not the tag of another index', () => {
  const issuedTagSet = new Set(ISSUED_TAGS);
  const property = fc.property(
    fc.nat(ISSUED_TAGS.length - 1),
    fc.nat(8),
    fc.integer({ min: 1, max: 9 }),
    (addressIndex, digitIndex, offset) => {
      const digits = [...ISSUED_TAGS[addressIndex]];
      const mistypedTag = digits
        .with(digitIndex, (Number(digits[digitIndex]) + offset) % 10)
        .join('');
      expect(issuedTagSet.has(mistypedTag)).toBe(false);
    },
  );
  fc.assert(property, { seed: 7064, numRuns: 1000 });
});
