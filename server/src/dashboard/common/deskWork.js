import { runDeskWrite } from '../../sync/deskWrite.js';

// A page's database work counts towards its desk's load limits, like a phone's.

/** @param {() => Promise<unknown>} work */
export function runPageRead(context, response, work) {
  return context.queues.reads.runWork(response.locals.desk.id, work);
}

/** @param {(write: object) => Promise<unknown>} work as for `runDeskWrite`, with the manager as `write.member` */
export function runPageWrite(context, response, work) {
  const { member } = response.locals;
  return context.queues.writes.runWork(member.deskId, () =>
    runDeskWrite(context, { deskId: member.deskId, member }, work),
  );
}
