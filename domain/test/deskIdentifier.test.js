import assert from 'node:assert/strict';
import { it } from 'node:test';
import { findDeskByTypedIdentifier } from '../src/deskIdentifier.js';

const DESK = { identifier: 'norte-tecnica-2' };

for (const text of [
  ' Norte-Tecnica-2 ',
  'norte–tecnica\u20112',
  'Norte técnica 2.',
  '“norte-tecnica-２”\u200b',
  'Desk identifier: norte-tecnica-2',
]) {
  it(`finds the desk for ${JSON.stringify(text)}`, () => {
    assert.equal(findDeskByTypedIdentifier([{ identifier: 'norte-tecnica' }, DESK], text), DESK);
  });
}

it('finds no desk for a part of its identifier', () => {
  assert.equal(findDeskByTypedIdentifier([DESK], 'norte'), undefined);
});

it('tells apart two desks that differ only in hyphens', () => {
  assert.equal(findDeskByTypedIdentifier([{ identifier: 'nortetecnica2' }, DESK], 'norte-tecnica-2'), DESK);
});

it('finds no desk when the text could name two', () => {
  assert.equal(findDeskByTypedIdentifier([{ identifier: 'nortetecnica2' }, DESK], 'norte tecnica 2'), undefined);
});
