// An address of this length fits the narrowest row.
const MAX_UNBROKEN_LENGTH = 16;
const ZERO_WIDTH_SPACE = '\u200b';

/** Returns `email` for display, with a line break allowed before "@" and each dot, so that no word is split. */
export function formatEmail(email) {
  return email.length > MAX_UNBROKEN_LENGTH ? email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`) : email;
}
