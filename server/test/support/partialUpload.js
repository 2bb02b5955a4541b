import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';

const CHUNKS_PER_SECOND = 10;

/** Sends an upload's headers. The caller then sends `body` to `request` at its own pace. */
export async function startUpload({ url, sessionToken, deskId }, file) {
  const form = new FormData();
  form.set('deskId', deskId);
  form.set('id', randomUUID());
  form.set('file', new Blob([file]), 'photo.jpg');
  const encodedForm = new Response(form);
  const body = Buffer.from(await encodedForm.arrayBuffer());

  const request = createRequest(`${url}/media`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${sessionToken}`,
      'Content-Type': encodedForm.headers.get('Content-Type'),
      'Content-Length': body.length,
      Connection: 'keep-alive',
    },
  });
  request.flushHeaders();
  /** @type {Promise<{ status?: number, errorCode?: string }>} */
  const outcome = once(request, 'response').then(
    ([response]) => ({ status: response.resume().statusCode }),
    (error) => ({ errorCode: error.code }),
  );
  return { request, body, outcome };
}

/** Sends the body of an upload from `startUpload`, and resolves to its outcome. */
export async function sendAtRate({ request, body, outcome }, bytesPerSecond) {
  let offset = 0;
  const interval = setInterval(() => {
    const chunk = body.subarray(offset, offset + bytesPerSecond / CHUNKS_PER_SECOND);
    offset += chunk.length;
    request.write(chunk);
  }, 1000 / CHUNKS_PER_SECOND);
  return outcome.finally(() => clearInterval(interval));
}
