import { once } from 'node:events';
import { get } from 'node:http';
import { createParser } from 'eventsource-parser';
import { onTestFinished } from 'vitest';

/** Opens the member's event stream, optionally on another instance, and collects what arrives. */
export async function openEventStream(member, url = member.url) {
  const request = get(`${url}/desks/${member.deskId}/events`, {
    headers: { Authorization: `Bearer ${member.sessionToken}`, 'Accept-Encoding': 'gzip' },
  });
  onTestFinished(() => request.destroy());
  const [response] = await once(request, 'response');

  const stream = { status: response.statusCode, events: [], comments: [], close: () => request.destroy() };
  const parser = createParser({
    onEvent: ({ data }) => stream.events.push(JSON.parse(data)),
    onComment: (comment) => stream.comments.push(comment),
  });
  response.setEncoding('utf8').on('data', (text) => parser.feed(text));
  stream.closed = new Promise((resolve) => response.on('close', resolve));
  return stream;
}
