import { assertMediaExists } from '../media/rules.js';
import { insertEntry } from '../visits/entries.js';
import { COMMENTS } from './sql.js';

export async function createComment(write, { photoKeys = [], ...body }) {
  await assertMediaExists(write, 'photoKeys', photoKeys);
  return insertEntry(write, COMMENTS, { ...body, photoKeys });
}
