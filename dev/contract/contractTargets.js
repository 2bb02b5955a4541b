import axios from 'axios';
import { startTestServer } from '../server/testServer.mjs';
import { createTestBackend } from '../testing/createTestBackend';
import { buildMember, MANAGER, TECHNICIAN } from '../testing/recordFactories';
import { createContractClient, sendRequest } from './contractClient';

// Each target is one desk with a signed-in `manager`, `technician` and `removedMember`.

export async function startServerTarget() {
  const server = await startTestServer();
  const desk = await server.createDesk();
  const removedMember = await desk.addMember({ displayName: 'Lena Fischer' });
  const target = await connectTarget({
    transport: axios.create({ baseURL: server.apiUrl, proxy: false }),
    desk,
    members: { manager: desk.manager, technician: desk.technician, removedMember },
    captureSignInCode: server.mailReceiver.captureSignInCode,
  });
  await desk.removeMember(removedMember);
  return { ...target, stop: server.stop };
}

export async function startInMemoryTarget() {
  const removedMember = buildMember();
  const backend = createTestBackend({ records: { members: [removedMember] }, clock: { now: Date.now } });
  const target = await connectTarget({
    transport: axios.create({ adapter: backend.adapter }),
    desk: backend.desk,
    members: { manager: MANAGER, technician: TECHNICIAN, removedMember },
    async captureSignInCode(email, requestCode) {
      await requestCode();
      return backend.getSignInCode(email);
    },
  });
  backend.removeMember(removedMember);
  return { ...target, async stop() {} };
}

async function connectTarget({ transport, desk, members, captureSignInCode }) {
  const post = (url, data) => sendRequest(transport, { method: 'POST', url, data });
  const requestSignInCode = (email) => captureSignInCode(email, () => post('/auth/start', { email }));
  const createClient = (signInResult) => createContractClient(transport, { deskId: desk.id, ...signInResult });

  async function signIn({ email }) {
    return (await post('/auth/verify', { email, code: await requestSignInCode(email) })).data;
  }

  const clients = {};
  for (const [name, member] of Object.entries(members)) clients[name] = createClient(await signIn(member));
  return { ...clients, desk, post, requestSignInCode, signIn, createClient };
}
