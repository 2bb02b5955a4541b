/** Each recipient of a stored signature has one delivery, and every delivery has ended. */
export function findReportViolations({ runLog, serverRecords }) {
  const deliveries = serverRecords['report-deliveries'];
  const countViolations = listSignatureRecipients(runLog.listCommittedOperations()).flatMap((request) => {
    const { length } = deliveries.filter((delivery) => isDeliveryOf(request, delivery));
    return length === 1 ? [] : [`signature ${request.signatureId} has ${length} deliveries to ${request.recipient}`];
  });
  const statusViolations = deliveries
    .filter(({ status, failureReason }) => status !== 'sent' && failureReason !== 'interrupted')
    .map(({ id, status, failureReason }) => `report delivery ${id} is ${status} (${failureReason})`);
  return [...countViolations, ...statusViolations];
}

/** @returns {string[]} the ids of the deliveries that the server created for the signatures among `operations` */
export function listSignatureDeliveryIds(operations, deliveries) {
  const requests = listSignatureRecipients(operations);
  return deliveries
    .filter((delivery) => requests.some((request) => isDeliveryOf(request, delivery)))
    .map(({ id }) => id);
}

function listSignatureRecipients(operations) {
  return operations.flatMap(({ recordId, payload }) =>
    (payload?.reportRecipients ?? []).map((recipient) => ({ signatureId: recordId, recipient })),
  );
}

function isDeliveryOf({ signatureId, recipient }, delivery) {
  return delivery.signatureId === signatureId && delivery.recipient === recipient;
}
