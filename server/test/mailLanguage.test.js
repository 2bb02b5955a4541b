import { describe, expect } from 'vitest';
import { addMember } from '../src/admin/members.js';
import { updateDeskSettings } from '../src/desk-settings/rules.js';
import { buildInvitationMail, buildLongCodeMail } from '../src/mail/messages.js';
import { createClient } from './support/client.js';
import { createTeamTest } from './support/teamTest.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const it = createTeamTest(server);

async function requestCodeMail({ email }) {
  await createClient(server).post('/auth/start', { email });
  return server.inbox.takeMail(email);
}

describe('a sign-in code', () => {
  it("is in the desk's language, also before the member has linked the desk", async ({ desk, technician }) => {
    await updateDeskSettings(server, { deskId: desk.id }, { language: 'es' });

    const mail = await requestCodeMail(technician);

    expect(mail.subject).toMatch(/^\d{6} es tu código de acceso a Waydesk$/);
    expect(mail.text).toContain('Hola, Dana Ruiz:');
    expect(mail.html).toContain('<html lang="es">');
  });

  it("is in the linked desk's language for a member of two desks", async ({ desk, technician }) => {
    await updateDeskSettings(server, { deskId: desk.id }, { language: 'es' });
    await technician.post('/desks/verify', { deskIdentifier: desk.identifier });
    server.clock.advance({ minutes: 1 });
    const englishTeam = await createTeam(server);
    await addMember(server, englishTeam.desk.id, { email: technician.email, name: 'Dana', role: 'technician' });

    expect((await requestCodeMail(technician)).subject).toContain('es tu código');
  });

  it('explains its length in Spanish when it is long', () => {
    const mail = buildLongCodeMail({ user: { displayName: 'Dana' }, code: '1'.repeat(20), language: 'es' });

    expect(mail.text).toContain('Es más largo de lo habitual');
  });
});

describe('an invitation', () => {
  function buildInvitation({ role = 'technician', deskName = 'Northside IT', ...options }) {
    const member = { displayName: 'Dana', email: 'dana@example.com', role };
    return buildInvitationMail({ member, desk: { name: deskName, identifier: 'northside' }, ...options });
  }

  it("is in the desk's language, and starts its steps with the install link", () => {
    const mail = buildInvitation({ settings: { language: 'es', installUrl: 'https://example.com/app?a=1&b=2' } });

    expect(mail.subject).toBe('Te añadieron a Northside IT en Waydesk');
    expect(mail.text).toContain('1. Instala la app de Waydesk en tu teléfono: https://example.com/app?a=1&b=2\n');
    expect(mail.html).toContain('href="https://example.com/app?a=1&amp;b=2"');
  });

  it('says whom to ask for the app when there is no install link', () => {
    const mail = buildInvitation({ settings: { language: 'en', installUrl: null } });

    expect(mail.text).toContain('1. Open the Waydesk app');
    expect(mail.text).toContain("Don't have the app yet");
  });

  it.each([
    ['manager', true],
    ['technician', false],
  ])('links a %s to the dashboard: %s', (role, isLinked) => {
    const mail = buildInvitation({ role, settings: { language: 'en' }, dashboardUrl: 'https://example.com/dashboard' });

    expect(mail.html.includes('href="https://example.com/dashboard"')).toBe(isLinked);
  });

  it("prints the desk's name literally", () => {
    const mail = buildInvitation({ deskName: '<b>A&B</b> $t(greeting) {{desk}}', settings: { language: 'en' } });

    expect(mail.subject).toBe("You've been added to <b>A&B</b> $t(greeting) {{desk}} on Waydesk");
    expect(mail.html).not.toContain('<b>');
  });
});
