import { createMemoryStore } from '../fakes/createMemoryStore';
import { createAppProcess } from './appProcess';

const HOUR_MS = 3_600_000;

/** One member's phone. Each draws its own clock skew, and its own rates of faults per request and per written key. */
export function createSimulatedPhone({ name, member, random, context }) {
  const { server, desk, runLog } = context;
  const faultRates = {
    network: random.drawItem([0.05, 0.15, 0.35]),
    storage: random.drawItem([0, 0.01, 0.04]),
    termination: random.drawItem([0.002, 0.01, 0.02]),
  };
  const phone = {
    name,
    member,
    stores: { values: createMemoryStore(), tokens: createMemoryStore(), files: createMemoryStore() },
    clockSkewMs: random.drawItem([-9, -3, 0, 2, 11]) * HOUR_MS,
    isOnline: true,
    areFaultsEnabled: false,
    process: null,
    getWorkspace: () => phone.process.session.getState().workspace,
    drawFault,
    openApp,
    setOnline,
    waitUntilIdle,
  };

  function drawFault(kind, faults) {
    if (!phone.areFaultsEnabled || !random.drawChance(faultRates[kind])) return null;
    const fault = random.drawItem(faults);
    runLog.recordEvent(name, `fault:${fault}`);
    return fault;
  }

  async function startProcess() {
    const appProcess = createAppProcess(phone, context);
    phone.process = appProcess;
    appProcess.session.subscribe(() => runLog.watchQueue(appProcess.session.getState().workspace));
    await appProcess.session.commands.restoreSession();
  }

  /** A user who is locked out finds a connection and tries until it works, so this runs without faults. */
  async function runWithoutFaults(step) {
    const { areFaultsEnabled } = phone;
    phone.areFaultsEnabled = false;
    setOnline(true);
    await step(phone.process.session.commands);
    await waitUntilIdle();
    runLog.recordEvent(name, step.name);
    phone.areFaultsEnabled = areFaultsEnabled;
  }

  async function signIn(commands) {
    const { email } = member;
    await server.resetRateLimits();
    const code = await server.mailReceiver.captureSignInCode(email, () => commands.requestSignInCode(email));
    await commands.verifySignInCode({ email, code });
  }

  /** A removed member is added again, and their unsent work follows. */
  async function rejoinDesk(commands) {
    await desk.setRole(member, member === desk.manager ? 'manager' : 'technician');
    try {
      await commands.connectDesk(desk.identifier);
      commands.enterDesk();
    } catch (error) {
      if (error.code !== 'unauthenticated') throw error;
    }
  }

  /** Starts the app if it is not running, and signs in and connects the desk if it asks. */
  async function openApp() {
    while (getStatus() !== 'ready') {
      const step = { signedOut: signIn, needsDesk: rejoinDesk }[getStatus()];
      await (step ? runWithoutFaults(step) : startProcess());
    }
  }

  function getStatus() {
    return phone.process && !phone.process.isTerminated() ? phone.process.session.getState().status : 'stopped';
  }

  function setOnline(isOnline) {
    phone.isOnline = isOnline;
    phone.process.services.connectivityService.setOnline(isOnline);
  }

  async function waitUntilIdle() {
    await phone.getWorkspace()?.sync.waitUntilIdle();
  }

  return phone;
}
