import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isEmailAddress, parseEmailAddress } from '../src/emailAddress.js';

describe('parseEmailAddress', () => {
  for (const text of [
    ' Ana@Example.COM\n',
    'Ana Pérez <ana@example.com>',
    '"Pérez, Ana" <ana@example.com>;',
    '“Pérez, Ana (IT)” < ana@example.com >',
    'Ana Pérez [mailto:ana@example.com]',
    'Ana Pérez (ana@example.com)',
    'ana@example.com (Ana Pérez)',
    'ana@example.com<mailto:ana@example.com>',
    "'ana@example.com'",
    '“ana@example.com”,',
    'mailto:ana%40example.com?subject=Hello&cc=sam@example.com',
    'Email: ana@example.com.',
    '\u202aana@example.com\u200b\u00a0',
    'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    'ana @ example. com',
    'Ana at example dot com',
    'ana arroba example punto com',
  ]) {
    it(`reads ${JSON.stringify(text)}`, () => {
      assert.deepEqual(parseEmailAddress(text), { address: 'ana@example.com' });
    });
  }

  for (const [text, expectedAddress] of [
    ['info@Müller.example', 'info@müller.example'],
    ['info@xn—mller-kva.example', 'info@xn--mller-kva.example'],
    ['jose\u0301@example.com', 'josé@example.com'],
    ['o’brien@example.com', "o'brien@example.com"],
    ['‘o’brien@example.com’', "o'brien@example.com"],
    ['ana+desk@north\u2011wind.example', 'ana+desk@north-wind.example'],
    ['mailto:100%@example.com', '100%@example.com'],
  ]) {
    it(`reads ${JSON.stringify(text)} as ${expectedAddress}`, () => {
      assert.deepEqual(parseEmailAddress(text), { address: expectedAddress });
    });
  }

  for (const [text, expectedProblem] of [
    ['', 'invalid'],
    ['a@b', 'invalid'],
    ['ask Ana', 'invalid'],
    ['ana@@example.com', 'invalid'],
    ['ana@example..com', 'invalid'],
    ['ana,perez@example.com', 'invalid'],
    ['ana@example.com,uy', 'invalid'],
    [`${'a'.repeat(250)}@example.com`, 'invalid'],
    ['ana perez@example.com', 'space'],
    ['ana@example.com. Thanks', 'space'],
    ['ana@example.com; sam@example.com', 'severalAddresses'],
    ['Ana <ana@example.com>, sam@example.com', 'severalAddresses'],
  ]) {
    it(`reports ${expectedProblem} for ${JSON.stringify(text.slice(0, 50))}`, () => {
      assert.deepEqual(parseEmailAddress(text), { problem: expectedProblem });
    });
  }
});

describe('isEmailAddress', () => {
  for (const text of ['Ana <ana@example.com>', '"ana"@example.com', 'ana\u3000@example.com', '\ud83d@example.com']) {
    it(`refuses ${JSON.stringify(text)}`, () => {
      assert.equal(isEmailAddress(text), false);
    });
  }
});
