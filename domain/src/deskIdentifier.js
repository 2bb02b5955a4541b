import { normalizeTypedIdentifier } from './typedText.js';

/**
 * Finds the desk that `text` names. Unless that leaves two desks, punctuation, accents and spaces are ignored, and so
 * is a label such as "Desk identifier:" that was copied with it.
 * @param {{ identifier: string }[]} desks
 */
export function findDeskByTypedIdentifier(desks, text) {
  const identifier = normalizeTypedIdentifier(text).split(':').pop().trim();
  const similarDesks = desks.filter((desk) => getAlphanumerics(desk.identifier) === getAlphanumerics(identifier));
  return similarDesks.length === 1 ? similarDesks[0] : similarDesks.find((desk) => desk.identifier === identifier);
}

function getAlphanumerics(text) {
  return text.normalize('NFD').replace(/[^a-z0-9]/g, '');
}
