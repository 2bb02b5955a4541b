import Ajv from 'ajv';
import { RESOURCES } from '@waydesk/domain';
import { startTestServer } from '../server/testServer.mjs';
import { API } from './arbitraries.mjs';
import { sendGeneratedWrites, WRITE_OPERATIONS } from './sendGeneratedWrites.mjs';

const SET_UP_TIMEOUT_MS = 180_000;

let server;
let result;

beforeAll(async () => {
  server = await startTestServer();
  result = await sendGeneratedWrites(server, { seed: 20270112, roundCount: 25 });
}, SET_UP_TIMEOUT_MS);
afterAll(() => server.stop());

it('answers no generated request with a server error', () => {
  expect(result.outcomes.filter(({ status }) => status >= 500)).toEqual([]);
});

it('accepts some generated request on every route that needs no secret', () => {
  const acceptedIds = result.outcomes.filter(({ status }) => status === 200).map(({ operationId }) => operationId);

  const otherIds = WRITE_OPERATIONS.map(({ operationId }) => operationId).filter((id) => !acceptedIds.includes(id));

  expect(otherIds).toEqual(['verifySignInCode', 'refreshSession']);
});

it.each(RESOURCES)('lists only %s that match their schema', (resource) => {
  const isReadable = (text) => !Number.isNaN(Date.parse(text));
  const ajv = new Ajv({ strict: false, validateSchema: false, formats: { 'date-time': isReadable, date: isReadable } });
  const { schema } = API.paths[`/desks/{deskId}/${resource}`].get.responses[200].content['application/json'];
  const page = {
    items: result.records[resource],
    deletedIds: [],
    deletedParentIds: [],
    nextUpdatedSince: null,
    hasMore: false,
  };

  ajv.validate({ ...schema, components: API.components }, page);

  expect(ajv.errors).toBeNull();
});
