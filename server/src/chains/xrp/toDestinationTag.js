const FIRST_TAG_BODY = 1_000_000;

/**
 * Returns the destination tag of `addressIndex`. It ends in two ISO 7064 MOD 97-10 check digits, so
 * a tag with one wrong digit or two swapped digits belongs to nobody, and its deposit is held.
 */
export function toDestinationTag(addressIndex) {
  const shiftedBody = (FIRST_TAG_BODY + addressIndex) * 100;
  return String(shiftedBody + 98 - (shiftedBody % 97));
}
