import { isDeepStrictEqual } from 'node:util';
import { getSignOffDraft } from '@repositories/signatureRepository';
import { getWorkLog } from '@repositories/workLogRepository';
import { describeOperation } from './deliveryInvariants';

const ALL_DAYS = { firstDay: '2000-01-01', lastDay: '2999-12-31', customerId: null };

/** A synced phone's work log and ticket summaries add up to the server's records, whatever it holds as refused. */
export async function findTotalViolations(phone, serverRecords) {
  const workspace = phone.getWorkspace();
  const { userId } = workspace;
  const { 'time-entries': timeEntries, costs, visits, tickets } = serverRecords;
  const comparisons = [];

  const { items } = await getWorkLog(workspace, { ...ALL_DAYS, userId });
  const ownVisits = visits.filter(({ technicianId }) => technicianId === userId);
  const trips = ownVisits.flatMap((visit) => [{ distanceKm: visit.mileageKm }, { distanceKm: visit.returnMileageKm }]);
  const ownEntries = [...timeEntries, ...costs].filter((entry) => entry.userId === userId);
  comparisons.push(['its work log', sumFigures(items), sumFigures([...ownEntries, ...trips])]);

  for (const { id } of tickets) {
    const { workSummary } = await getSignOffDraft(workspace, id);
    const entries = [...timeEntries, ...costs].filter(({ ticketId }) => ticketId === id);
    const shownTotals = { minutes: workSummary.totalMinutes, total: workSummary.costTotal };
    comparisons.push([`ticket ${id}`, sumFigures([shownTotals]), sumFigures(entries)]);
  }
  return comparisons
    .filter(([, shown, expected]) => !isDeepStrictEqual(shown, expected))
    .map(
      ([name, shown, expected]) =>
        `phone ${phone.name} totals ${JSON.stringify(shown)} for ${name}, not ${JSON.stringify(expected)}`,
    );
}

/** A signed summary holds nothing of `heldOperations`, the operations that were refused when it was signed. */
export function findSummaryViolations({ tasks, comments, costs, timeEntries }, heldOperations) {
  const texts = [
    ...tasks.map(({ text }) => text),
    ...comments.map(({ body }) => body),
    ...costs.map(({ description }) => description),
  ];
  const countEntries = (instant) => timeEntries.filter(({ start }) => start === instant).length;

  function isInSummary({ kind, resource, payload = {}, baseRecord }) {
    // The server's own entry of that visit starts at the same instant.
    if (kind === 'complete') return countEntries(baseRecord.arrivedAt) > 1;
    if (resource === 'time-entries') return kind === 'create' && countEntries(payload.start) > 0;
    return (
      ['tasks', 'comments', 'costs'].includes(resource) &&
      texts.includes(payload.text ?? payload.body ?? payload.description)
    );
  }
  return heldOperations
    .filter(isInSummary)
    .map((operation) => `${describeOperation(operation)} was signed for while refused`);
}

function sumFigures(items) {
  const sumField = (field, scale) => items.reduce((sum, item) => sum + Math.round((item[field] ?? 0) * scale), 0);
  return { minutes: sumField('minutes', 1), cents: sumField('total', 100), hectometres: sumField('distanceKm', 10) };
}
