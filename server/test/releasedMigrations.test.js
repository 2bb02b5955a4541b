import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';

const MIGRATIONS_DIRECTORY = new URL('../migrations/', import.meta.url);

// A database that has run a migration never runs it again, so a change belongs in a new file.
// With each release, add the output of `sha256sum` for its migrations.
const RELEASED_CHECKSUMS = {
  // 1.0
  '1799590000000_accounts-and-desks.sql': '4a512155d21c5054d0cd476d436adf56f32ba4de5cdc7173a1315b49469e9b77',
  '1799590100000_desk-records.sql': '3382f7aa52b1055ddab2a5b924c45772edd31f055b05fa0360e7c606fde37e0c',
};

it.each(Object.entries(RELEASED_CHECKSUMS))('has not changed the released %s', async (fileName, expectedChecksum) => {
  const text = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
  // Git can check the file out with CRLF line endings.
  const checksum = createHash('sha256').update(text.replaceAll('\r\n', '\n')).digest('hex');

  expect(checksum).toBe(expectedChecksum);
});

it('orders every new migration after the released ones', async () => {
  const releasedNames = Object.keys(RELEASED_CHECKSUMS);
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).sort();

  expect(fileNames.slice(0, releasedNames.length)).toEqual(releasedNames);
});
