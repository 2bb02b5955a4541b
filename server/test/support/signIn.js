import { createClient } from './client.js';

export async function requestCode(server, email) {
  await createClient(server).post('/auth/start', { email });
  const mail = await server.inbox.takeMail(email);
  return mail.subject.match(/^[\d ]+\d/)[0];
}

export function verifyCode(server, email, code) {
  return createClient(server).post('/auth/verify', { email, code });
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}
