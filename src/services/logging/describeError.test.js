import { AxiosError } from 'axios';
import { ApiError } from '../api/apiError';
import { StorageError } from '../storage/storageError';
import { describeError } from './describeError';

function buildErrorWithStack(frameLine) {
  return Object.assign(new TypeError('x is null'), { stack: `TypeError: x is null\n${frameLine}` });
}

it('keeps the name, code and status of an error and its cause', () => {
  const cause = new ApiError({ code: 'ticket_closed', status: 409, message: 'ticket is closed' });

  expect(describeError(new StorageError('write failed', cause))).toMatchObject({
    name: 'StorageError',
    code: 'storage_failed',
    cause: { name: 'ApiError', code: 'ticket_closed', status: 409 },
  });
});

it.each([
  ['its message', new Error('contact Secret has no phone')],
  ['a message line that looks like a stack frame', new Error('invalid body:\n    at Secret (Secret.js:10:30)')],
  ['its cause', new Error('failed', { cause: new Error('Secret') })],
  ['a cause that is a string', new Error('failed', { cause: 'Secret' })],
  ['a thrown string', 'Secret'],
  ['a code that is not an identifier', { code: 'Secret Bakery' }],
  ['the details of a refusal', new ApiError({ code: 'invalid', message: 'Secret', details: { title: 'Secret' } })],
  [
    'the URL, headers and body of a request',
    new AxiosError('failed', 'ERR_NETWORK', { url: '/Secret', headers: { Authorization: 'Secret' }, data: 'Secret' }),
  ],
  ['the URL of a script', buildErrorWithStack('    at save (http://Secret.test/index.bundle?token=Secret:1:2)')],
])('leaks no text through %s', (_source, error) => {
  expect(JSON.stringify(describeError(error))).not.toContain('Secret');
});

it.each([
  ['    at saveVisit (address at index.android.bundle:1:48213)', 'saveVisit index.android.bundle:1:48213'],
  ['    at saveVisit (address at /var/Waydesk.app/main.jsbundle:1:907)', 'saveVisit main.jsbundle:1:907'],
  ['    at saveVisit (http://10.0.2.2:8081/index.bundle//&platform=ios:77:4)', 'saveVisit index.bundle:77:4'],
  ['    at /app/src/sync/workspace.js:12:3', 'anonymous workspace.js:12:3'],
])('reduces the stack frame "%s" to its function and position', (frameLine, expectedFrame) => {
  expect(describeError(buildErrorWithStack(frameLine)).frames).toEqual([expectedFrame]);
});

it('ends a circular chain of causes', () => {
  const error = { name: 'LoopError' };
  error.cause = error;

  expect(describeError(error).cause.cause).toEqual({ name: 'LoopError' });
});
