import { domainToASCII, domainToUnicode } from 'node:url';
import { parseEmailAddress } from '@waydesk/domain';

/**
 * Returns the address under which the account that `text` names is stored, or would be stored.
 * The result has the same form for an unknown account, so a caller reveals nothing by using it.
 */
export async function resolveAccountEmail(client, text) {
  return (await findStoredEmail(client, text)) ?? readEmailAddress(text) ?? text.trim().toLowerCase();
}

/** As `resolveAccountEmail`, but rejects when `text` is not a valid address and names no existing account. */
export async function requireAccountEmail(client, text) {
  const email = (await findStoredEmail(client, text)) ?? readEmailAddress(text);
  if (!email) throw new Error(`Expected one email address, such as dana@example.com, but got "${text}".`);
  return email;
}

/** An account is stored with the Unicode form of an international domain. */
function readEmailAddress(text) {
  const { address } = parseEmailAddress(text);
  return address && convertDomain(address, domainToUnicode);
}

/** Release 1.0 stored an address as it was typed, so one mailbox can have several accounts. The exact text wins. */
async function findStoredEmail(client, text) {
  const spellings = [text.trim().toLowerCase(), ...listSpellings(parseEmailAddress(text).address)];
  const { rows } = await client.query(
    'SELECT email FROM users WHERE email = ANY($1) ORDER BY array_position($1, email) LIMIT 1',
    [spellings],
  );
  return rows[0]?.email;
}

function listSpellings(address) {
  if (!address) return [];
  return [address, convertDomain(address, domainToUnicode), convertDomain(address, domainToASCII)].flatMap(
    (spelling) => [spelling, spelling.normalize('NFD'), spelling.replaceAll("'", '’')],
  );
}

function convertDomain(address, convert) {
  const [localPart, domain] = address.split('@');
  return `${localPart}@${convert(domain) || domain}`;
}
